import type { ProfileSettings } from '@domain/profile/profile';
import type { Recipe } from '@domain/recipe/recipe';
import { createDishSource } from '../compose-candidates';
import { ALL_DISHES } from '../dishes/all-dishes';
import type { KitchenItem } from '../food-safety';
import { createKitchen } from '../kitchen';
import type { MealRequest } from '../meal-request';

type RequestOverrides = Partial<Omit<MealRequest, 'profile' | 'inventory'> & ProfileSettings>;

export const YESTERDAY = '2030-05-09';
const TODAY = '2030-05-10';
export const TOMORROW = '2030-05-11';

export function buildRequest(
  items: readonly (string | KitchenItem)[],
  overrides: RequestOverrides = {},
): MealRequest {
  const { householdSize = 2, diets = [], appliances = ['stovetop', 'oven'], ...requestOverrides } = overrides;
  return {
    profile: { householdSize, diets, appliances },
    inventory: items.map((item) => (typeof item === 'string' ? { name: item, bestBefore: null } : item)),
    ownRecipes: [],
    mealType: 'dinner',
    time: null,
    today: TODAY,
    excludedIds: [],
    ...requestOverrides,
  };
}

/** Returns the first variant of the dish named `dishName`. */
export function composeDish(
  dishName: string,
  items: readonly (string | KitchenItem)[],
  overrides: RequestOverrides = {},
): Recipe | undefined {
  const request = buildRequest(items, overrides);
  const kitchen = createKitchen(request.inventory, request.profile, request.today);
  return ALL_DISHES.filter(({ name }) => name === dishName).flatMap(
    (dish) => createDishSource(dish, kitchen, request)?.listCandidates() ?? [],
  )[0]?.recipe;
}
