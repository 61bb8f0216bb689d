import { onCall } from 'firebase-functions/v2/https';
import { suggestionRequestSchema } from '@domain/recipe/meal-suggester';
import type { Recipe } from '@domain/recipe/recipe';
import { requireActiveUser } from '../account/require-active-user';
import { parseRequest } from '../callable/parse-request';
import { selectClassics } from '../classics/select-classics';
import { composeMeals } from './compose-meals';
import type { MealRequest } from './meal-request';
import { readHousehold } from './read-household';

type ResponseRecipe = Recipe & { userId: string | null };

function toResponseRecipe(recipe: Recipe, userId: string, now: Date): ResponseRecipe {
  return recipe.origin === 'own'
    ? { ...recipe, userId }
    : { ...recipe, userId: null, createdAt: now.getTime() };
}

export const suggestMeals = onCall(async (request) => {
  const userId = await requireActiveUser(request);
  const { time, mealType, today, excludedIds } = parseRequest(suggestionRequestSchema, request.data);
  const now = new Date();
  const mealRequest: MealRequest = {
    ...(await readHousehold(userId)),
    mealType,
    time: time ?? null,
    today: today ?? now.toISOString().slice(0, 'YYYY-MM-DD'.length),
    excludedIds: excludedIds ?? [],
  };
  return {
    recipes: composeMeals(mealRequest).map((recipe) => toResponseRecipe(recipe, userId, now)),
    classics: selectClassics(mealRequest).map((recipe) => toResponseRecipe(recipe, userId, now)),
  };
});
