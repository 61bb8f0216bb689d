import type { Functions } from 'firebase/functions';
import { type MealSuggester, suggestionsSchema } from '@domain/recipe/meal-suggester';
import { callFunction } from './call-function';

export function createMealSuggester(functions: Functions): MealSuggester {
  return {
    suggestMeals: (request) =>
      callFunction(functions, { name: 'suggestMeals', request, responseSchema: suggestionsSchema }),
  };
}
