import { isStaple } from '@domain/food/match-food';
import { fitsTimeAndAppliances } from '@domain/recipe/meal-query';
import type { Recipe } from '@domain/recipe/recipe';
import { checkRecipeDiets } from '@domain/recipe/recipe-diets';
import { scaleRecipe } from '@domain/recipe/scale-recipe';
import type { CandidateSource, MealFeatures } from './candidate';
import { areAllUnsafeToEat } from './food-safety';
import type { Kitchen } from './kitchen';
import type { MealRequest } from './meal-request';

function meetsConstraints(
  recipe: Recipe,
  { matcher }: Kitchen,
  { profile, mealType, time }: MealRequest,
): boolean {
  if (recipe.mealType !== 'any' && recipe.mealType !== mealType) return false;
  if (!fitsTimeAndAppliances(recipe, time, profile.appliances)) return false;
  const { conflicts, unknownIngredients } = checkRecipeDiets(recipe.ingredients, profile.diets, matcher);
  return conflicts.length === 0 && unknownIngredients.length === 0;
}

function createOwnSource(
  recipe: Recipe,
  { matcher, useSoonItems }: Kitchen,
  { profile, today }: MealRequest,
): CandidateSource | null {
  const requiredFoods = recipe.ingredients
    .filter(({ name, optional }) => !optional && !isStaple(name))
    .map(({ name, normalizedName }) => ({ group: normalizedName, items: matcher.findMatches(name) }));
  if (requiredFoods.some(({ items }) => areAllUnsafeToEat(items, today))) return null;

  const [mainFood] = requiredFoods;
  const missingCount = requiredFoods.filter(({ items }) => items.length === 0).length;
  const features: MealFeatures = {
    family: recipe.dishFamily,
    isOwn: true,
    mainGroup: mainFood?.group ?? recipe.id,
    isMainMissing: mainFood?.items.length === 0,
    missingCount,
    kitchenFoodCount: requiredFoods.length - missingCount,
    featuredGroups: [],
    useSoonGroups: requiredFoods
      .filter(({ items }) => items.some((item) => useSoonItems.has(item)))
      .map(({ group }) => group),
    // The household wrote the recipe, so it counts as a full meal whatever it contains.
    hasProtein: true,
    usesPerishableProtein: false,
  };
  return {
    dishName: recipe.id,
    previews: [features],
    listCandidates: () => [{ recipe: scaleRecipe(recipe, profile.householdSize), features }],
  };
}

/** Returns the household's own recipes that meet the constraints, scaled to the household. */
export function listOwnSources(kitchen: Kitchen, request: MealRequest): CandidateSource[] {
  return request.ownRecipes
    .filter((recipe) => meetsConstraints(recipe, kitchen, request))
    .flatMap((recipe) => createOwnSource(recipe, kitchen, request) ?? []);
}
