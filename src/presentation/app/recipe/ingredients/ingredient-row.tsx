import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatShortAmount } from '@domain/amount/format-amount';
import { formatFoodName, formatInlineFoodName } from '@domain/food/inflect-name';
import { isStaple } from '@domain/food/match-food';
import type { IngredientStatus } from '@domain/recipe/ingredient-status';
import { Badge } from '@presentation/base/widgets/badge';
import { FoodRow } from '@presentation/base/widgets/food-row';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';
import { PurchaseActions } from './purchase-actions';
import type { Purchase } from './use-ingredient-list';
import type { NeedActions } from './use-need-actions';

/** Names the item that counts and its location, or else a substitute. */
function formatCaption({ ingredient, item, substitute }: IngredientStatus): string | null {
  if (item) {
    const location = strings.terms.locations[item.location];
    const isSameFood = item.normalizedName === ingredient.normalizedName;
    return isSameFood ? location : strings.recipe.describeItem(formatInlineFoodName(item.name), location);
  }
  if (substitute) return strings.recipe.describeSubstitute(formatInlineFoodName(substitute.name));
  return ingredient.optional && !isStaple(ingredient.name) ? strings.recipe.notInKitchen : null;
}

interface IngredientRowProps {
  status: IngredientStatus;
  purchase: Purchase | null;
  actions: NeedActions;
}

export function IngredientRow({ status, purchase, actions }: IngredientRowProps): ReactElement {
  const { ingredient, item, shortfall, isPastBestBefore } = status;
  const caption = formatCaption(status);
  const listStatus = purchase?.listStatus;

  return (
    <View role="group" aria-label={formatFoodName(ingredient.name)}>
      <FoodRow
        name={ingredient.name}
        amount={formatShortAmount(ingredient)}
        details={
          <>
            {caption !== null && (
              <Text variant="caption" color="muted">
                {caption}
              </Text>
            )}
            {item && shortfall && (
              <Badge tone="caution" label={strings.recipe.describeLowStock(formatShortAmount(item))} />
            )}
            {isPastBestBefore && <Badge tone="danger" label={strings.recipe.pastBestBefore} />}
            {(listStatus === 'amount-differs' || listStatus === 'unrelated') && (
              <Badge tone="info" label={strings.recipe.listStatuses[listStatus]} />
            )}
          </>
        }
      />
      {purchase && <PurchaseActions {...purchase} isInKitchen={item !== null} actions={actions} />}
    </View>
  );
}
