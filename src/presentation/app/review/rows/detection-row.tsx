import { memo, useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatFoodName } from '@domain/food/inflect-name';
import { getConfidenceLevel, type ConfidenceLevel } from '@domain/scan/detection';
import { isUnsureRow, type ReviewRow } from '@domain/scan/scan-session';
import { useLayout } from '@presentation/base/hooks/use-layout';
import type { Tone } from '@presentation/base/theme/colors';
import { createStylesHook } from '@presentation/base/theme/theme';
import { SIZE, SPACE } from '@presentation/base/theme/tokens';
import { AmountStepper } from '@presentation/base/widgets/amount-stepper';
import { Badge } from '@presentation/base/widgets/badge';
import { Checkbox } from '@presentation/base/widgets/checkbox';
import { ChipRow } from '@presentation/base/widgets/chip';
import { FoodRow } from '@presentation/base/widgets/food-row';
import { SwipeToDelete } from '@presentation/base/widgets/swipe-to-delete';
import { Text } from '@presentation/base/widgets/text';
import { formatDate } from '@presentation/i18n/format-date';
import { strings } from '@presentation/i18n/strings';
import type { ReviewActions } from '../use-review-actions';
import type { RowPreview } from '../use-row-previews';
import { AlternativeChips } from './alternative-chips';
import { RowActions } from './row-actions';

const CONFIDENCE_TONES: Record<ConfidenceLevel, Tone> = {
  sure: 'primary',
  likely: 'info',
  unsure: 'caution',
};

function getRowBadge({ confidence, isNamedByUser }: ReviewRow): { label: string; tone: Tone } {
  if (confidence === null || isNamedByUser) return { label: strings.review.namedByUser, tone: 'neutral' };
  const level = getConfidenceLevel(confidence);
  return { label: strings.review.confidence[level], tone: CONFIDENCE_TONES[level] };
}

function formatCaption({ location, bestBefore }: ReviewRow, mergeText: string): string {
  const locationText = location && strings.terms.locations[location];
  const dateText = bestBefore && strings.kitchen.describeBestBefore(formatDate(bestBefore, 'short'));
  return [mergeText, locationText, dateText].filter(Boolean).join(' · ');
}

interface DetectionRowProps extends RowPreview {
  isSelected: boolean;
  actions: ReviewActions;
}

export const DetectionRow = memo(function DetectionRow({
  row,
  mergeText,
  mergedUnit,
  isOverflowing,
  isSelected,
  actions,
}: DetectionRowProps): ReactElement {
  const styles = useStyles();
  const { isNarrow } = useLayout();
  const name = formatFoodName(row.name);
  const badge = getRowBadge(row);
  const caption = formatCaption(row, mergeText);
  const hasAlternatives = (isUnsureRow(row) && !row.kept) || (isSelected && row.alternatives.length > 0);
  const removeRow = useCallback(() => actions.removeRow(row), [actions, row]);
  const stepper = (
    <AmountStepper
      label={name}
      quantity={row.quantity}
      unit={mergedUnit}
      onChange={(quantity) => actions.editRow(row.id, { quantity, unit: mergedUnit, kept: true })}
    />
  );

  return (
    <SwipeToDelete onDelete={removeRow}>
      {isSelected && <View style={styles.selectionBar} />}
      <FoodRow
        name={row.name}
        leading={
          <Checkbox
            label={strings.review.describeKeep(name)}
            isChecked={row.kept}
            onChange={(kept) => actions.editRow(row.id, { kept })}
          />
        }
        details={
          <>
            <Badge {...badge} />
            <Text variant="caption" color={isOverflowing ? 'danger' : 'muted'} style={styles.caption}>
              {caption}
            </Text>
          </>
        }
        trailing={!isNarrow && stepper}
        action={{
          label: [name, badge.label, caption].join(', '),
          onPress: () => actions.selectRow(isSelected ? null : row),
        }}
      />
      {(isNarrow || hasAlternatives || isSelected) && (
        <View style={styles.controls}>
          {isNarrow && <ChipRow>{stepper}</ChipRow>}
          {hasAlternatives && <AlternativeChips row={row} actions={actions} />}
          {isSelected && (
            <RowActions
              name={name}
              onEdit={() => actions.openSheet({ type: 'edit', row, unit: mergedUnit })}
              onRemove={removeRow}
            />
          )}
        </View>
      )}
    </SwipeToDelete>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  selectionBar: {
    position: 'absolute',
    left: 0,
    top: 0,
    bottom: 0,
    width: SPACE.xs,
    backgroundColor: colors.primary,
  },
  caption: { flexShrink: 1 },
  controls: { marginTop: -SPACE.xs, paddingLeft: SIZE.touchTarget, paddingRight: SPACE.sm, paddingBottom: 6 },
}));
