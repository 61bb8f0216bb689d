import { memo, type ReactElement } from 'react';
import type { ReviewRow } from '@domain/scan/scan-session';
import { createStylesHook } from '@presentation/base/theme/theme';
import { RADIUS, SPACE } from '@presentation/base/theme/tokens';
import { Pressable } from '@presentation/base/widgets/pressable';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';
import type { Rect } from './photo-geometry';
import { MAX_LABEL_WIDTH } from './position-labels';

/** The rectangle is passed as four numbers, which `memo` can compare. */
interface MarkerProps extends Rect {
  row: ReviewRow;
  text: string;
  isSelected: boolean;
  onSelect: (row: ReviewRow) => void;
}

/** Keyboards and screen readers skip a row's boxes, and reach its one BoxLabel. */
export const DetectionBox = memo(function DetectionBox({
  row,
  text,
  isSelected,
  onSelect,
  ...rect
}: MarkerProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      label={text}
      aria-hidden
      tabIndex={-1}
      onPress={() => onSelect(row)}
      style={[styles.box, !row.kept && styles.uncheckedBox, isSelected && styles.selectedBox, rect]}
    />
  );
});

export const BoxLabel = memo(function BoxLabel({
  row,
  text,
  isSelected,
  onSelect,
  left,
  top,
}: MarkerProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      label={strings.review.describeBox(text)}
      aria-current={isSelected}
      hitSlop={SPACE.sm}
      onPress={() => onSelect(row)}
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
});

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
