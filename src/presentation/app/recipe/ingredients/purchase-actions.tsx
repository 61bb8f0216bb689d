import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { roundUpCount } from '@domain/amount/amount';
import { formatFoodName } from '@domain/food/inflect-name';
import { formatAmounts } from '@domain/shopping/format-shopping-list';
import { useLayout } from '@presentation/base/hooks/use-layout';
import { useSingleFlight } from '@presentation/base/hooks/use-single-flight';
import { createStylesHook } from '@presentation/base/theme/theme';
import { RADIUS, SPACE } from '@presentation/base/theme/tokens';
import { Chip, ChipRow } from '@presentation/base/widgets/chip';
import { Icon } from '@presentation/base/widgets/icon';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';
import type { Purchase } from './use-ingredient-list';
import type { NeedActions } from './use-need-actions';

/** The row stays this long after "I have this", so that a double tap cannot hit the row that replaces it. */
const CONFIRMATION_DURATION_MS = 350;

interface PurchaseActionsProps extends Purchase {
  isInKitchen: boolean;
  actions: NeedActions;
}

export function PurchaseActions({
  need,
  listStatus,
  isInKitchen,
  actions,
}: PurchaseActionsProps): ReactElement {
  const styles = useStyles();
  const { isNarrow } = useLayout();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = formatFoodName(need.name);
  // For food that is in the kitchen, the amount to buy can be less than the amount that the row shows.
  const amountText = isInKitchen ? formatAmounts(need.amounts.map(roundUpCount)) : '';
  const listLabel =
    listStatus === 'amount-differs'
      ? strings.recipe.updateList
      : strings.recipe.describeAddToList(amountText);

  const markAsOwned = useSingleFlight(async () => {
    setIsConfirming(true);
    await new Promise((resolve) => setTimeout(resolve, CONFIRMATION_DURATION_MS));
    await actions.markAsOwned(need);
    setIsConfirming(false);
  });

  return (
    <View style={[styles.actions, !isNarrow && styles.indented]}>
      <ChipRow>
        {listStatus === 'listed' || listStatus === 'checked' ? (
          <View style={styles.listStatus}>
            <Icon name={listStatus === 'listed' ? 'cart' : 'checkmark-done'} size={16} color="info" />
            <Text variant="captionStrong" color="info">
              {strings.recipe.listStatuses[listStatus]}
            </Text>
          </View>
        ) : (
          <Chip
            label={listLabel}
            accessibilityLabel={strings.recipe.describeRowAction(listLabel, name)}
            icon="cart-outline"
            onPress={() => actions.addToList([need])}
          />
        )}
        {!isInKitchen && (
          <Chip
            label={strings.recipe.haveThis}
            accessibilityLabel={strings.recipe.describeRowAction(strings.recipe.haveThis, name)}
            icon={isConfirming ? 'checkmark' : 'home-outline'}
            isSelected={isConfirming}
            onPress={markAsOwned}
          />
        )}
      </ChipRow>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  actions: { marginTop: -SPACE.sm, paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
  // Aligns the chips with the name in the FoodRow above.
  indented: { paddingLeft: 64 },
  listStatus: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.infoFill,
  },
}));
