import { memo, type ReactElement } from 'react';
import type { IngredientRowValues } from '@application/recipe-form/form-values';
import { formatShortAmount } from '@domain/amount/format-amount';
import { formatFoodName } from '@domain/food/inflect-name';
import { useLayout } from '@presentation/base/hooks/use-layout';
import { Badge } from '@presentation/base/widgets/badge';
import { FoodRow } from '@presentation/base/widgets/food-row';
import { IconButton } from '@presentation/base/widgets/icon-button';
import { strings } from '@presentation/i18n/strings';

interface IngredientRowProps extends IngredientRowValues {
  index: number;
  onEdit: (index: number) => void;
  onRemove: (index: number) => void;
}

export const IngredientRow = memo(function IngredientRow({
  name,
  quantity,
  unit,
  optional,
  index,
  onEdit,
  onRemove,
}: IngredientRowProps): ReactElement {
  const displayName = formatFoodName(name);
  const amount = formatShortAmount({ quantity, unit });
  const isAmountBelowName = useLayout().isNarrow && amount !== '';
  const description = [displayName, amount, optional && strings.recipeForm.optional]
    .filter(Boolean)
    .join(', ');

  return (
    <FoodRow
      name={name}
      amount={isAmountBelowName ? '' : amount}
      details={
        (isAmountBelowName || optional) && (
          <>
            {isAmountBelowName && <Badge label={amount} />}
            {optional && <Badge label={strings.recipeForm.optional} tone="neutral" />}
          </>
        )
      }
      action={{ label: strings.common.describeEdit(description), onPress: () => onEdit(index) }}
      trailing={
        <IconButton
          label={strings.recipeForm.describeRemove(displayName)}
          icon="close"
          variant="plain"
          color="muted"
          onPress={() => onRemove(index)}
        />
      }
    />
  );
});
