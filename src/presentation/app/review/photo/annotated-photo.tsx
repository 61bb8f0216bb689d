import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatFoodName } from '@domain/food/inflect-name';
import type { Photo } from '@domain/scan/photo-source';
import { isUnsureRow, type Region, type ReviewRow } from '@domain/scan/scan-session';
import { createStylesHook } from '@presentation/base/theme/theme';
import { RADIUS, SPACE } from '@presentation/base/theme/tokens';
import { PhotoImage } from '@presentation/base/widgets/photo-image';
import { Pressable } from '@presentation/base/widgets/pressable';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';
import { createPointBox, toRect, type Size } from './photo-geometry';
import { MAX_LABEL_WIDTH, positionLabels } from './position-labels';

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
  const styles = useStyles();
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
        // Keyboards and screen readers reach a row's boxes through its one label.
        <Pressable
          key={`${row.id}/${index}`}
          label={text}
          aria-hidden
          tabIndex={-1}
          onPress={() => onSelectRow(row)}
          style={[
            styles.box,
            !row.kept && styles.uncheckedBox,
            row.id === selectedRowId && styles.selectedBox,
            boxRect,
          ]}
        />
      ))}
      {labels.map(({ row, text, labelRect: { left, top } }) => {
        const isSelected = row.id === selectedRowId;
        return (
          <Pressable
            key={row.id}
            label={strings.review.describeBox(text)}
            aria-current={isSelected}
            hitSlop={SPACE.sm}
            onPress={() => onSelectRow(row)}
            style={[styles.label, isSelected && styles.selectedLabel, { left, top }]}
          >
            <Text
              variant="badge"
              color={isSelected ? 'onPrimary' : 'media'}
              numberOfLines={1}
              allowFontScaling={false}
            >
              {text}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    position: 'absolute',
    borderRadius: RADIUS.sm,
    borderWidth: 2,
    borderColor: colors.onMedia,
    boxShadow: `0 0 2px 1px ${colors.scrim}`,
  },
  uncheckedBox: { borderStyle: 'dashed', borderWidth: 1.5 },
  selectedBox: {
    borderStyle: 'solid',
    borderWidth: 3,
    borderColor: colors.primary,
    boxShadow: `0 0 0 2px ${colors.onMedia}`,
  },
  label: {
    position: 'absolute',
    maxWidth: MAX_LABEL_WIDTH,
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onMedia,
    boxShadow: `0 0 3px ${colors.scrim}`,
  },
  selectedLabel: { zIndex: 1, backgroundColor: colors.primary },
}));
