import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { roundQuantity } from '@domain/amount/amount';
import type { LocalDate } from '@domain/calendar/local-date';
import { isStaple, type FoodMatcher } from '@domain/food/match-food';
import { isExpired } from '@domain/inventory/freshness';
import type { InventoryItem } from '@domain/inventory/inventory-item';
import type { RecipeIngredient } from '@domain/recipe/recipe';
import { convertToItemUnit } from './convert-to-item-unit';

export interface DeductionProposal {
  item: InventoryItem;
  /** The ingredients that are taken from `item`. */
  ingredients: RecipeIngredient[];
  /** In the unit of `item`, and at most its quantity. Null when the amounts cannot be compared. */
  quantity: number | null;
}

interface DeductionContext {
  matcher: FoodMatcher<InventoryItem>;
  today: LocalDate;
}

/** Unexpired items first, then comparable ones, then by best-before date with undated items last. */
function rankItems(ingredient: RecipeIngredient, { matcher, today }: DeductionContext): InventoryItem[] {
  return sortBy(matcher.findMatches(ingredient.name), [
    (item) => isExpired(item, today),
    (item) => convertToItemUnit(ingredient, item) === null,
    (item) => item.bestBefore,
  ]);
}

/** Allocates `ingredient` from `items` in order, updating `proposals`. An incomparable item is assumed to suffice. */
function allocateIngredient(
  ingredient: RecipeIngredient,
  items: readonly InventoryItem[],
  proposals: Map<InventoryItem, DeductionProposal>,
): void {
  let unallocatedRatio = 1;
  for (const item of items) {
    const proposal = proposals.get(item) ?? { item, ingredients: [], quantity: null };
    const allocatedQuantity = proposal.quantity ?? 0;
    if (allocatedQuantity === item.quantity) continue;

    const ingredients = [...proposal.ingredients, ingredient];
    const remainder = ingredient.quantity === null ? null : ingredient.quantity * unallocatedRatio;
    const requiredQuantity = convertToItemUnit({ quantity: remainder, unit: ingredient.unit }, item);
    if (requiredQuantity === null || item.quantity === null) {
      proposals.set(item, { ...proposal, ingredients });
      return;
    }

    const deductedQuantity = Math.min(requiredQuantity, roundQuantity(item.quantity - allocatedQuantity));
    proposals.set(item, { item, ingredients, quantity: roundQuantity(allocatedQuantity + deductedQuantity) });
    if (deductedQuantity === requiredQuantity) return;
    unallocatedRatio *= 1 - deductedQuantity / requiredQuantity;
  }
}

function allocateIngredients(
  ingredients: readonly RecipeIngredient[],
  context: DeductionContext,
): DeductionProposal[] {
  const demands = ingredients.map((ingredient) => ({ ingredient, items: rankItems(ingredient, context) }));
  const proposals = new Map<InventoryItem, DeductionProposal>();
  // Fewest matches first, so that "cheese" does not exhaust the only item that matches "cheddar".
  for (const { ingredient, items } of sortBy(demands, (demand) => demand.items.length)) {
    allocateIngredient(ingredient, items, proposals);
  }
  return [...proposals.values()];
}

/**
 * Proposes at most one deduction per kitchen item. `ingredients` must be scaled to the servings cooked.
 * Staples are skipped, and an optional ingredient never increases the deduction of a required one.
 */
export function proposeDeductions(
  ingredients: readonly RecipeIngredient[],
  context: DeductionContext,
): DeductionProposal[] {
  const nonStaples = ingredients.filter(({ name }) => !isStaple(name));
  const [optional, required] = partition(nonStaples, 'optional');
  return uniqBy(
    [...allocateIngredients(required, context), ...allocateIngredients(optional, context)],
    'item',
  );
}
