import { compareByCoverage } from '@domain/recipe/compare-recipes';
import { computeCoverage } from '@domain/recipe/coverage';
import type { Recipe } from '@domain/recipe/recipe';
import { createDishSource } from './compose-candidates';
import { ALL_DISHES } from './dishes/all-dishes';
import { createKitchen } from './kitchen';
import type { MealRequest } from './meal-request';
import { listOwnSources } from './own-recipes';
import { selectCandidates } from './select-candidates';

/** Returns up to eight composed and own recipes, sorted by coverage and then by minutes. */
export function composeMeals(request: MealRequest): Recipe[] {
  const kitchen = createKitchen(request.inventory, request.profile, request.today);
  const sources = [
    ...listOwnSources(kitchen, request),
    ...ALL_DISHES.flatMap((dish) => createDishSource(dish, kitchen, request) ?? []),
  ];
  return selectCandidates(sources, request)
    .map(({ recipe }) => ({
      recipe,
      coverage: computeCoverage(recipe.ingredients, kitchen.matcher),
      minutes: recipe.minutes,
    }))
    .sort(compareByCoverage)
    .map(({ recipe }) => recipe);
}
