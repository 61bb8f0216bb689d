import sortBy from 'lodash/sortBy';
import { roundQuantity, type Amount } from '@domain/amount/amount';
import { convertFoodQuantity } from '@domain/food/convert-food-quantity';
import { isStaple, type FoodMatcher } from '@domain/food/match-food';
import { isPieceSizeAmbiguous } from '@domain/food/portions';
import type { InventoryItem } from '@domain/inventory/inventory-item';
import type { RecipeIngredient } from './recipe';

/** A smaller share of an ingredient's quantity is rounding error, not a shortfall. */
const MIN_SHORTFALL_RATIO = 0.01;

/**
 * Allocates the ingredient's quantity from `items` and returns the part that they do not cover. Updates
 * `unallocatedRatios`. An item whose quantity is unknown, ambiguous or not convertible is assumed to suffice.
 */
function allocateQuantity(
  { quantity, unit }: RecipeIngredient,
  items: readonly InventoryItem[],
  unallocatedRatios: Map<InventoryItem, number>,
): number {
  let remainder = quantity ?? 0;
  for (const item of items) {
    const stock =
      item.quantity === null ? null : convertFoodQuantity(item.name, item.quantity, item.unit, unit);
    if (stock === null || isPieceSizeAmbiguous(item)) return 0;
    const available = stock * (unallocatedRatios.get(item) ?? 1);
    const allocated = Math.min(available, remainder);
    if (allocated > 0) unallocatedRatios.set(item, (available - allocated) / stock);
    remainder -= allocated;
  }
  return roundQuantity(remainder);
}

/**
 * Returns the amount lacking for each required ingredient that the kitchen has too little of. Ingredients
 * that match the same item share its quantity. Each element of `ingredients` must be a distinct object.
 */
export function computeShortfalls<Ingredient extends RecipeIngredient>(
  ingredients: readonly Ingredient[],
  matcher: FoodMatcher<InventoryItem>,
): Map<Ingredient, Amount> {
  const demands = ingredients
    .filter(({ name, optional }) => !optional && !isStaple(name))
    .map((ingredient) => ({ ingredient, items: matcher.findMatches(ingredient.name) }))
    .filter(({ items }) => items.length > 0);
  const unallocatedRatios = new Map<InventoryItem, number>();
  const shortfalls = new Map<Ingredient, Amount>();

  // Fewest matches first, so that "cheese" does not take the only item that serves "cheddar".
  for (const { ingredient, items } of sortBy(demands, (demand) => demand.items.length)) {
    const quantity = allocateQuantity(ingredient, items, unallocatedRatios);
    if (quantity > (ingredient.quantity ?? 0) * MIN_SHORTFALL_RATIO) {
      shortfalls.set(ingredient, { quantity, unit: ingredient.unit });
    }
  }
  return shortfalls;
}
