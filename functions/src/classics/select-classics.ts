import type { LocalDate } from '@domain/calendar/local-date';
import { findFood } from '@domain/food/find-food';
import type { FoodCategory } from '@domain/food/food';
import { createFoodMatcher, isStaple, type FoodMatcher } from '@domain/food/match-food';
import type { ProfileSettings } from '@domain/profile/profile';
import { compareByCoverage } from '@domain/recipe/compare-recipes';
import { computeCoverage } from '@domain/recipe/coverage';
import { findClassicsExclusion } from '@domain/recipe/meal-query';
import { MAX_SUGGESTION_COUNT } from '@domain/recipe/meal-suggester';
import type { MealSlot, Recipe } from '@domain/recipe/recipe';
import { scaleRecipe } from '@domain/recipe/scale-recipe';
import { areAllUnsafeToEat, type KitchenItem } from '../meals/food-safety';
import { buildClassicRecipe } from './build-classic-recipe';
import { CLASSIC_DISHES } from './classic-dishes';

interface ClassicsRequest {
  profile: ProfileSettings;
  inventory: readonly KitchenItem[];
  mealType: MealSlot;
  time: number | null;
  today: LocalDate;
}

const SEASONINGS: readonly FoodCategory[] = ['spice', 'oil', 'sweetener'];

function isInCategories(name: string, categories: readonly FoodCategory[]): boolean {
  return categories.some((category) => category === findFood(name)?.category);
}

/** Returns the matching items of each required ingredient that has any, staples and seasonings excluded. */
function listMainMatches(recipe: Recipe, matcher: FoodMatcher<KitchenItem>): KitchenItem[][] {
  return recipe.ingredients
    .filter(({ name, optional }) => !optional && !isStaple(name) && !isInCategories(name, SEASONINGS))
    .map(({ name }) => matcher.findMatches(name))
    .filter((items) => items.length > 0);
}

/** Returns the classics that use the kitchen's food, best coverage first. A time limit excludes them all. */
export function selectClassics({ profile, inventory, mealType, time, today }: ClassicsRequest): Recipe[] {
  const { appliances, diets, householdSize } = profile;
  if (findClassicsExclusion({ appliances, time }) !== null) return [];

  const matcher = createFoodMatcher(inventory, diets);
  return CLASSIC_DISHES.filter((dish) => dish.mealSlots.includes(mealType))
    .filter((dish) => dish.appliances.every((appliance) => appliances.includes(appliance)))
    .flatMap((dish) => buildClassicRecipe(dish, { diets, matcher, mealType }) ?? [])
    .map((recipe) => ({
      recipe,
      minutes: recipe.minutes,
      coverage: computeCoverage(recipe.ingredients, matcher),
      matches: listMainMatches(recipe, matcher),
    }))
    .filter(({ matches }) => matches.length > 0 && !matches.some((items) => areAllUnsafeToEat(items, today)))
    .sort((a, b) => compareByCoverage(a, b) || b.matches.length - a.matches.length)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ recipe }) => scaleRecipe(recipe, householdSize));
}
