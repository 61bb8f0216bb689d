import uniqBy from 'lodash/uniqBy';
import type { LocalDate } from '@domain/calendar/local-date';
import { isStaple, type FoodMatcher } from '@domain/food/match-food';
import { listUseSoonItems } from '@domain/inventory/freshness';
import type { InventoryItem } from '@domain/inventory/inventory-item';
import { computeShortfalls } from './compute-shortfalls';
import { computeCoverage, type Coverage } from './coverage';
import { findRecipe } from './find-recipe';
import { fitsTimeAndAppliances, type MealQuery } from './meal-query';
import type { Recipe } from './recipe';
import { checkRecipeDiets } from './recipe-diets';
import { scaleRecipe } from './scale-recipe';

export interface MealSummary {
  recipe: Recipe;
  minutes: number | null;
  coverage: Coverage;
  /** The names of the ingredients that the kitchen has too little of. */
  shortNames: string[];
  /** The items that the recipe requires and that expire soon, the most urgent first. */
  useSoonItems: InventoryItem[];
}

interface SummaryContext {
  query: MealQuery;
  storedRecipes: readonly Recipe[];
  matcher: FoodMatcher<InventoryItem>;
  today: LocalDate;
}

function meetsConstraints(recipe: Recipe, { query, matcher }: SummaryContext): boolean {
  return (
    fitsTimeAndAppliances(recipe, query.time, query.appliances) &&
    checkRecipeDiets(recipe.ingredients, query.diets, matcher).conflicts.length === 0
  );
}

function summarizeMeal(recipe: Recipe, { query, matcher, today }: SummaryContext): MealSummary {
  const usedItems = recipe.ingredients
    .filter(({ name, optional }) => !optional && !isStaple(name))
    .flatMap(({ name }) => matcher.findMatches(name));
  const shortfalls = computeShortfalls(scaleRecipe(recipe, query.householdSize).ingredients, matcher);
  return {
    recipe,
    minutes: recipe.minutes,
    coverage: computeCoverage(recipe.ingredients, matcher),
    shortNames: uniqBy([...shortfalls.keys()], 'normalizedName').map(({ name }) => name),
    useSoonItems: uniqBy(listUseSoonItems(usedItems, today), 'normalizedName'),
  };
}

/**
 * Summarizes suggestions against the device's current rows. The constraints are checked again, because an
 * own recipe can be edited after the response, and the server may not have received a profile edit in time.
 */
export function summarizeMeals(suggestions: readonly Recipe[], context: SummaryContext): MealSummary[] {
  return suggestions
    .flatMap(({ id }) => findRecipe(id, context.storedRecipes, suggestions) ?? [])
    .filter((recipe) => meetsConstraints(recipe, context))
    .map((recipe) => summarizeMeal(recipe, context));
}
