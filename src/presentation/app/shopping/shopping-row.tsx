import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatFoodName } from '@domain/food/inflect-name';
import { formatAmounts } from '@domain/shopping/format-shopping-list';
import type { ShoppingItem } from '@domain/shopping/shopping-item';
import { listPurchaseAmounts, listSourceTitles } from '@domain/shopping/shopping-list';
import { useLayout } from '@presentation/base/hooks/use-layout';
import { SPACE } from '@presentation/base/theme/tokens';
import { Badge } from '@presentation/base/widgets/badge';
import { Checkbox } from '@presentation/base/widgets/checkbox';
import { Chip } from '@presentation/base/widgets/chip';
import { FoodRow } from '@presentation/base/widgets/food-row';
import { SwipeToDelete } from '@presentation/base/widgets/swipe-to-delete';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';

/** The smallest window width, divided by the font scale, at which the full label fits beside a name. */
const MIN_FULL_LABEL_WIDTH = 390;

interface ShoppingRowProps {
  item: ShoppingItem;
  /** The layout follows this and not `item.checked`, so a row keeps its height until it is regrouped. */
  isInCheckedGroup: boolean;
  onToggle: (item: ShoppingItem, isChecked: boolean) => void;
  onEdit: (item: ShoppingItem) => void;
  onDelete: (item: ShoppingItem) => void;
  onMoveToKitchen: (item: ShoppingItem) => void;
}

export const ShoppingRow = memo(function ShoppingRow({
  item,
  isInCheckedGroup,
  onToggle,
  onEdit,
  onDelete,
  onMoveToKitchen,
}: ShoppingRowProps): ReactElement {
  const { isNarrow } = useLayout();
  const { width, fontScale } = useWindowDimensions();
  const deleteItem = useCallback(() => onDelete(item), [item, onDelete]);

  const name = formatFoodName(item.name);
  const amount = formatAmounts(listPurchaseAmounts(item));
  const recipeTitles = listSourceTitles(item).join(', ');
  const hasInlineButton = isInCheckedGroup && !isNarrow;
  const hasShortLabel = hasInlineButton && width / fontScale < MIN_FULL_LABEL_WIDTH;
  const hasAmountBadge = amount !== '' && (isInCheckedGroup || isNarrow);
  // The accessible name lists the texts in their visible order.
  const detailTexts = hasAmountBadge ? [amount, recipeTitles] : [recipeTitles, amount];
  const moveButton = (
    <Chip
      label={hasShortLabel ? strings.shopping.moveToKitchenShort : strings.shopping.moveToKitchen}
      accessibilityLabel={strings.shopping.describeMoveToKitchen(name)}
      disabled={!item.checked}
      onPress={() => onMoveToKitchen(item)}
    />
  );

  return (
    <SwipeToDelete onDelete={deleteItem}>
      <FoodRow
        name={item.name}
        amount={hasAmountBadge ? '' : amount}
        hasStrikethrough={item.checked}
        details={
          (hasAmountBadge || recipeTitles !== '') && (
            <>
              {hasAmountBadge && <Badge label={amount} />}
              {recipeTitles !== '' && (
                <Text variant="caption" color="muted" numberOfLines={isInCheckedGroup ? 1 : 2}>
                  {recipeTitles}
                </Text>
              )}
            </>
          )
        }
        leading={
          <Checkbox
            label={name}
            isChecked={item.checked}
            onChange={(isChecked) => onToggle(item, isChecked)}
          />
        }
        trailing={hasInlineButton && moveButton}
        action={{
          label: [strings.common.describeEdit(name), ...detailTexts].filter(Boolean).join(', '),
          onPress: () => onEdit(item),
        }}
      />
      {isInCheckedGroup && isNarrow && <View style={styles.stackedButton}>{moveButton}</View>}
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  stackedButton: { alignItems: 'flex-end', paddingHorizontal: SPACE.md, paddingBottom: SPACE.xs },
});
