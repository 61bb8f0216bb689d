import * as z from 'zod';
import { toLocalDate } from '@domain/calendar/local-date';
import { createFoodMatcher } from '@domain/food/match-food';
import { profileSchema } from '@domain/profile/profile';
import { computeCoverage } from '@domain/recipe/coverage';
import { suggestionRequestSchema } from '@domain/recipe/meal-suggester';
import type { Recipe } from '@domain/recipe/recipe';
import { localDateSchema } from '@domain/validation/field-schemas';
import { selectClassics } from '../../functions/src/classics/select-classics';
import { composeMeals } from '../../functions/src/meals/compose-meals';
import type { MealRequest } from '../../functions/src/meals/meal-request';

/** An item is a name, or an object with a name and a best-before date. */
const itemSchema = z.union([
  z.string().transform((name) => ({ name, bestBefore: null })),
  z.object({ name: z.string(), bestBefore: localDateSchema.nullable().default(null) }),
]);
const casesSchema = z.array(
  suggestionRequestSchema.extend({
    inventory: z.array(itemSchema),
    profile: profileSchema.pick({ householdSize: true, diets: true, appliances: true }),
  }),
);

function answerRequest(request: MealRequest): unknown {
  const matcher = createFoodMatcher(request.inventory, request.profile.diets);

  function addCoverage(recipe: Recipe): unknown {
    const { haveCount, requiredCount } = computeCoverage(recipe.ingredients, matcher);
    return { ...recipe, userId: null, have: haveCount, need: requiredCount };
  }

  return {
    recipes: composeMeals(request).map(addCoverage),
    classics: selectClassics(request).map(addCoverage),
  };
}

export async function answerCases(cases: unknown[]): Promise<unknown[]> {
  return casesSchema.parse(cases).map(({ time, today, excludedIds, ...household }) =>
    answerRequest({
      ...household,
      time: time ?? null,
      today: today ?? toLocalDate(new Date()),
      excludedIds: excludedIds ?? [],
      ownRecipes: [],
    }),
  );
}
