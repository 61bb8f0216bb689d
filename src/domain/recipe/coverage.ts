import { isStaple, type FoodMatcher } from '@domain/food/match-food';
import type { RecipeIngredient } from './recipe';

/** "You have `haveCount` of `requiredCount`". */
export interface Coverage {
  haveCount: number;
  requiredCount: number;
  missing: RecipeIngredient[];
}

/** Optional ingredients are not counted, staples always count as had, and quantities are ignored. */
export function computeCoverage<Item>(
  ingredients: readonly RecipeIngredient[],
  matcher: FoodMatcher<Item>,
): Coverage {
  const required = ingredients.filter(({ optional }) => !optional);
  const missing = required.filter(({ name }) => !isStaple(name) && matcher.findMatches(name).length === 0);
  return { haveCount: required.length - missing.length, requiredCount: required.length, missing };
}
