import { compareByCoverage } from '@domain/recipe/compare-recipes';
import type { Recipe } from '@domain/recipe/recipe';
import { composeCandidates } from './compose-candidates';
import { ALL_DISHES } from './dishes/all-dishes';
import { createKitchen } from './kitchen';
import type { MealRequest } from './meal-request';
import { listOwnCandidates } from './own-recipes';
import { selectCandidates } from './select-candidates';

/** Returns up to eight composed and own recipes, sorted by coverage and then by minutes. */
export function composeMeals(request: MealRequest): Recipe[] {
  const kitchen = createKitchen(request.inventory, request.profile, request.today);
  const candidates = [
    ...listOwnCandidates(kitchen, request),
    ...ALL_DISHES.flatMap((dish) => composeCandidates(dish, kitchen, request)),
  ];
  return selectCandidates(candidates, request.excludedIds)
    .map(({ recipe, coverage }) => ({ recipe, coverage, minutes: recipe.minutes }))
    .sort(compareByCoverage)
    .map(({ recipe }) => recipe);
}
