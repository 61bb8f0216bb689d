import { isStaple } from '@domain/food/match-food';
import type { RowChange } from '@domain/household/row-change';
import {
  areNeedsListed,
  createRecipeNeeds,
  type RecipeNeed,
  type ShoppingRows,
} from '@domain/shopping/add-recipe-needs';
import type { ShoppingItem } from '@domain/shopping/shopping-item';
import { diffShoppingLists, hasContributions, setContributions } from '@domain/shopping/shopping-list';
import type { IngredientGroups, IngredientStatus } from './ingredient-status';
import type { Recipe, RecipeIngredient } from './recipe';

/**
 * "listed" and "checked" cover the need. "amount-differs" is this recipe's row with another amount, and
 * "unrelated" is an unchecked row of the same food that was typed or added for another meal.
 */
export type ListStatus = 'listed' | 'checked' | 'amount-differs' | 'unrelated' | 'absent';

/** Returns the ingredient with the amount that has to be bought, or null if the kitchen covers it. */
function getPurchase({
  ingredient,
  item,
  shortfall,
  isPastBestBefore,
}: IngredientStatus): RecipeIngredient | null {
  if (isStaple(ingredient.name)) return null;
  if (!item || isPastBestBefore) return ingredient;
  return shortfall ? { ...ingredient, ...shortfall } : null;
}

/** Maps the index of each absent, expired or short ingredient of the scaled `recipe` to its need. */
export function createNeedsByIndex(
  recipe: Recipe,
  groups: IngredientGroups,
  planEntryId: string | null,
): Map<number, RecipeNeed> {
  const purchases = Object.values(groups)
    .flat()
    .flatMap((status) => {
      const ingredient = getPurchase(status);
      return ingredient ? [{ index: status.index, ingredient }] : [];
    });
  const purchaseRecipe = { ...recipe, ingredients: purchases.map(({ ingredient }) => ingredient) };

  const needsByIndex = new Map<number, RecipeNeed>();
  for (const { index, ingredient } of purchases) {
    const [need] = createRecipeNeeds(purchaseRecipe, [ingredient], planEntryId);
    if (need) needsByIndex.set(index, need);
  }
  return needsByIndex;
}

function listRecipeItems(items: readonly ShoppingItem[], need: RecipeNeed): ShoppingItem[] {
  return items.filter(
    ({ normalizedName, sources }) =>
      normalizedName === need.normalizedName &&
      sources.some(({ recipeId }) => recipeId === need.link.recipeId),
  );
}

export function getListStatus(rows: ShoppingRows, need: RecipeNeed): ListStatus {
  const recipeItems = listRecipeItems(rows.shopping, need);
  if (areNeedsListed(rows, [need])) return recipeItems.every((item) => item.checked) ? 'checked' : 'listed';

  const hasSameLink = recipeItems
    .flatMap((item) => item.sources)
    .some(
      ({ recipeId, planEntryId }) =>
        recipeId === need.link.recipeId && [null, need.link.planEntryId].includes(planEntryId),
    );
  if (hasSameLink) return 'amount-differs';

  const hasUncheckedRow = rows.shopping.some(
    (item) => item.normalizedName === need.normalizedName && !item.checked,
  );
  return hasUncheckedRow ? 'unrelated' : 'absent';
}

/** Removes the recipe's share of the food from unchecked rows. Typed amounts and other recipes' shares stay. */
export function removeNeed(items: readonly ShoppingItem[], need: RecipeNeed): RowChange[] {
  const affectedItems = listRecipeItems(items, need).filter((item) => !item.checked);
  const updatedItems = items.flatMap((item) => {
    if (!affectedItems.includes(item)) return [item];
    const sources = item.sources.filter(({ recipeId }) => recipeId !== need.link.recipeId);
    return [setContributions(item, { sources })].filter(hasContributions);
  });
  return diffShoppingLists(items, updatedItems);
}
