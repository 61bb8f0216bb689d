import * as z from 'zod';
import type { RequestFailure } from '@core/request-failure';
import type { Result } from '@core/result';
import { idSchema, localDateSchema } from '@domain/validation/field-schemas';
import { LIMITS } from '@domain/validation/limits';
import { MEAL_SLOTS, recipeSchema } from './recipe';

export const MAX_SUGGESTION_COUNT = 8;
export const MAX_EXCLUDED_ID_COUNT = 200;

export const suggestionRequestSchema = z.object({
  time: z.number().int().min(1).max(LIMITS.minutes).nullish(),
  mealType: z.enum(MEAL_SLOTS),
  /** The device's date, against which best-before dates are compared. Defaults to the UTC date. */
  today: localDateSchema.nullish(),
  /** Ids of the recipes that were already shown. */
  excludedIds: z.array(idSchema).max(MAX_EXCLUDED_ID_COUNT).nullish(),
});
export type SuggestionRequest = z.infer<typeof suggestionRequestSchema>;

export const suggestionsSchema = z.object({
  recipes: z.array(recipeSchema).max(MAX_SUGGESTION_COUNT),
  classics: z.array(recipeSchema),
});
export type Suggestions = z.infer<typeof suggestionsSchema>;

export interface MealSuggester {
  suggestMeals(request: SuggestionRequest): Promise<Result<Suggestions, RequestFailure>>;
}
