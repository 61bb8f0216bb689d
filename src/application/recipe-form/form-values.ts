import * as z from 'zod';
import { recipeIngredientSchema, recipeSchema, type Recipe } from '@domain/recipe/recipe';

export const ingredientRowSchema = recipeIngredientSchema.omit({ normalizedName: true });
export type IngredientRowValues = z.infer<typeof ingredientRowSchema>;

/** The shape of the form's unvalidated values, which is also that of a stored draft. */
export const formValuesSchema = recipeSchema.pick({ mealType: true, appliances: true }).extend({
  title: z.string(),
  minutes: z.string(),
  servings: z.string(),
  ingredients: z.array(ingredientRowSchema),
  /** The text in the ingredients' add field, which is not a row yet. */
  pendingIngredients: z.string(),
  steps: z.array(z.object({ text: z.string() })),
  /** The text in the steps' add field, which is not a row yet. */
  pendingSteps: z.string(),
});
export type RecipeFormValues = z.infer<typeof formValuesSchema>;

export function createBlankValues(servings: number): RecipeFormValues {
  return {
    title: '',
    mealType: 'any',
    minutes: '',
    servings: String(servings),
    appliances: [],
    ingredients: [],
    pendingIngredients: '',
    steps: [],
    pendingSteps: '',
  };
}

export function toFormValues(recipe: Recipe): RecipeFormValues {
  return {
    ...createBlankValues(recipe.servings),
    title: recipe.title,
    mealType: recipe.mealType,
    minutes: String(recipe.minutes ?? ''),
    appliances: recipe.appliances,
    ingredients: recipe.ingredients.map(({ name, quantity, unit, optional }) => ({
      name,
      quantity,
      unit,
      optional,
    })),
    steps: recipe.steps.map((text) => ({ text })),
  };
}
