import { isStaple } from '@domain/food/match-food';
import { listUseSoonItems } from '@domain/inventory/freshness';
import { computeCoverage } from '@domain/recipe/coverage';
import type { Recipe } from '@domain/recipe/recipe';
import { checkRecipeDiets } from '@domain/recipe/recipe-diets';
import { scaleRecipe } from '@domain/recipe/scale-recipe';
import type { Candidate } from './candidate';
import { areAllUnsafeToEat } from './food-safety';
import type { Kitchen } from './kitchen';
import type { MealRequest } from './meal-request';

function meetsConstraints(
  recipe: Recipe,
  { matcher }: Kitchen,
  { profile, mealType, time }: MealRequest,
): boolean {
  if (recipe.mealType !== 'any' && recipe.mealType !== mealType) return false;
  if (time !== null && (recipe.minutes ?? Infinity) > time) return false;
  if (!recipe.appliances.every((appliance) => profile.appliances.includes(appliance))) return false;
  const { conflicts, unknownIngredients } = checkRecipeDiets(recipe.ingredients, profile.diets, matcher);
  return conflicts.length === 0 && unknownIngredients.length === 0;
}

function toCandidate(
  recipe: Recipe,
  { matcher }: Kitchen,
  { profile, today }: MealRequest,
): Candidate | null {
  const requiredFoods = recipe.ingredients
    .filter(({ name, optional }) => !optional && !isStaple(name))
    .map(({ name, normalizedName }) => ({ group: normalizedName, items: matcher.findMatches(name) }));
  if (requiredFoods.some(({ items }) => areAllUnsafeToEat(items, today))) return null;

  const [mainFood] = requiredFoods;
  return {
    recipe: scaleRecipe(recipe, profile.householdSize),
    coverage: computeCoverage(recipe.ingredients, matcher),
    dishName: recipe.id,
    mainGroup: mainFood?.group ?? recipe.id,
    isMainMissing: mainFood?.items.length === 0,
    titleGroups: [],
    useSoonGroups: requiredFoods
      .filter(({ items }) => listUseSoonItems(items, today).length > 0)
      .map(({ group }) => group),
    kitchenFoodCount: requiredFoods.filter(({ items }) => items.length > 0).length,
    // The household wrote the recipe, so it counts as a full meal whatever it contains.
    hasProtein: true,
  };
}

/** Returns the household's own recipes that meet the constraints, scaled to the household. */
export function listOwnCandidates(kitchen: Kitchen, request: MealRequest): Candidate[] {
  return request.ownRecipes
    .filter((recipe) => meetsConstraints(recipe, kitchen, request))
    .flatMap((recipe) => toCandidate(recipe, kitchen, request) ?? []);
}
