import sortBy from 'lodash/sortBy';
import type { Amount } from '@domain/amount/amount';
import type { LocalDate } from '@domain/calendar/local-date';
import { isStaple, type FoodMatcher } from '@domain/food/match-food';
import { isExpired } from '@domain/inventory/freshness';
import type { InventoryItem } from '@domain/inventory/inventory-item';
import type { Diet } from '@domain/profile/profile';
import { computeShortfalls } from './compute-shortfalls';
import type { RecipeIngredient } from './recipe';
import { isSafeForDiets } from './recipe-diets';

export interface IngredientStatus {
  ingredient: RecipeIngredient;
  /** The ingredient's index in the recipe. */
  index: number;
  /** The kitchen item that counts for the ingredient. */
  item: InventoryItem | null;
  /** The amount by which the kitchen's stock falls short of the ingredient. */
  shortfall: Amount | null;
  isPastBestBefore: boolean;
  /** An unexpired kitchen item that could replace an ingredient that has no `item`. */
  substitute: InventoryItem | null;
}

export type IngredientGroups = Record<'missing' | 'have' | 'staples' | 'optional', IngredientStatus[]>;

interface KitchenContext {
  matcher: FoodMatcher<InventoryItem>;
  diets: readonly Diet[];
  today: LocalDate;
}

/** Prefers a diet-safe item, then an unexpired one, then the matcher's order. */
function selectItem(name: string, { matcher, diets, today }: KitchenContext): InventoryItem | null {
  const rankedItems = sortBy(matcher.findMatches(name), [
    (item) => !isSafeForDiets(item.name, diets),
    (item) => isExpired(item, today),
  ]);
  return rankedItems[0] ?? null;
}

function selectSubstitute(name: string, { matcher, today }: KitchenContext): InventoryItem | null {
  return matcher.findSubstitutes(name).find((item) => !isExpired(item, today)) ?? null;
}

function getGroupName(ingredient: RecipeIngredient, item: InventoryItem | null): keyof IngredientGroups {
  if (ingredient.optional) return 'optional';
  if (isStaple(ingredient.name)) return 'staples';
  return item ? 'have' : 'missing';
}

/** `ingredients` must already be scaled to the servings that will be cooked. */
export function groupIngredients(
  ingredients: readonly RecipeIngredient[],
  context: KitchenContext,
): IngredientGroups {
  const shortfalls = computeShortfalls(ingredients, context.matcher);
  const groups: IngredientGroups = { missing: [], have: [], staples: [], optional: [] };
  ingredients.forEach((ingredient, index) => {
    const item = selectItem(ingredient.name, context);
    groups[getGroupName(ingredient, item)].push({
      ingredient,
      index,
      item,
      shortfall: shortfalls.get(ingredient) ?? null,
      isPastBestBefore: item !== null && isExpired(item, context.today),
      substitute: item || isStaple(ingredient.name) ? null : selectSubstitute(ingredient.name, context),
    });
  });
  return groups;
}
