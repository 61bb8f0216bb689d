import uniqBy from 'lodash/uniqBy';
import { checkDiets, listCompatibleDiets } from '@domain/food/food-diets';
import type { FoodMatcher } from '@domain/food/match-food';
import type { Diet } from '@domain/profile/profile';
import type { RecipeIngredient } from './recipe';

export interface RecipeDietCheck {
  conflicts: { ingredient: RecipeIngredient; brokenDiets: Diet[] }[];
  /** Ingredients that are not in the catalog, and therefore cannot be called safe. */
  unknownIngredients: RecipeIngredient[];
}

/** An unknown name is safe only when `diets` is empty. */
export function isSafeForDiets(name: string, diets: readonly Diet[]): boolean {
  return diets.every((diet) => listCompatibleDiets(name).includes(diet));
}

/** Includes optional ingredients. A generic one, such as "stock", passes when a safe item counts for it. */
export function checkRecipeDiets(
  ingredients: readonly RecipeIngredient[],
  diets: readonly Diet[],
  matcher: FoodMatcher<{ name: string }>,
): RecipeDietCheck {
  const failures = uniqBy(ingredients, 'name')
    .filter(({ name }) => !isSafeForDiets(name, diets))
    .filter(({ name }) => !matcher.findMatches(name).some((item) => isSafeForDiets(item.name, diets)))
    .map((ingredient) => ({ ingredient, brokenDiets: checkDiets(ingredient.name, diets).brokenDiets }));
  return {
    conflicts: failures.filter(({ brokenDiets }) => brokenDiets.length > 0),
    unknownIngredients: failures
      .filter(({ brokenDiets }) => brokenDiets.length === 0)
      .map(({ ingredient }) => ingredient),
  };
}
