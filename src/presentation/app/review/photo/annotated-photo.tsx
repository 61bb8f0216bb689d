import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatFoodName } from '@domain/food/inflect-name';
import type { Photo } from '@domain/scan/photo-source';
import { isUnsureRow, type Region, type ReviewRow } from '@domain/scan/scan-session';
import { PhotoImage } from '@presentation/base/widgets/photo-image';
import { strings } from '@presentation/i18n/strings';
import { createPointBox, toRect, type Size } from './photo-geometry';
import { BoxLabel, DetectionBox } from './photo-markers';
import { positionLabels } from './position-labels';

export interface PhotoAnnotations {
  rows: readonly ReviewRow[];
  selectedRowId: string | null;
  onSelectRow: (row: ReviewRow) => void;
  /** Called for a tap outside every box. */
  onSelectPoint: (region: Region) => void;
}

function formatLabel(row: ReviewRow): string {
  const name = formatFoodName(row.name);
  return isUnsureRow(row) && !row.kept ? strings.review.describeUnsure(name) : name;
}

export function AnnotatedPhoto({
  photo,
  size,
  rows,
  selectedRowId,
  onSelectRow,
  onSelectPoint,
}: PhotoAnnotations & { photo: Photo; size: Size }): ReactElement {
  const boxes = rows.flatMap((row) =>
    row.regions
      .filter((region) => region.photoId === photo.id)
      .map((region, index) => ({ row, index, text: formatLabel(row), boxRect: toRect(region.box, size) })),
  );
  // Small boxes go on top, so that one inside another can still be tapped.
  const stackedBoxes = sortBy(boxes, ({ boxRect }) => -boxRect.width * boxRect.height);
  const labels = positionLabels(
    boxes.filter(({ index }) => index === 0),
    size,
  );

  return (
    <View style={size}>
      <PhotoImage photo={photo} accessibilityLabel={strings.review.photo} style={StyleSheet.absoluteFill} />
      <View
        testID="photo-surface"
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) =>
          onSelectPoint({
            photoId: photo.id,
            box: createPointBox(nativeEvent.locationX, nativeEvent.locationY, size),
          })
        }
      />
      {stackedBoxes.map(({ row, index, text, boxRect }) => (
        <DetectionBox
          key={`${row.id}/${index}`}
          {...boxRect}
          row={row}
          text={text}
          isSelected={row.id === selectedRowId}
          onSelect={onSelectRow}
        />
      ))}
      {labels.map(({ row, text, labelRect }) => (
        <BoxLabel
          key={row.id}
          {...labelRect}
          row={row}
          text={text}
          isSelected={row.id === selectedRowId}
          onSelect={onSelectRow}
        />
      ))}
    </View>
  );
}
