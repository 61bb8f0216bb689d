import * as z from 'zod';
import { normalizeName } from '@domain/food/normalize-name';
import { parseQuantity } from '@domain/parsing/parse-quantity';
import { recipeSchema, type Recipe } from '@domain/recipe/recipe';
import { LIMITS } from '@domain/validation/limits';
import { ingredientRowSchema } from './form-values';

/** Parses the text of a number field against `numberSchema`. Every failure has the issue message "invalid". */
function createNumberTextSchema<Output>(numberSchema: z.ZodType<Output>): z.ZodType<Output, string> {
  return z.string().transform((text, context) => {
    const quantity = parseQuantity(text);
    const result = quantity.ok ? numberSchema.safeParse(quantity.value) : null;
    if (result?.success) return result.data;
    context.issues.push({ code: 'custom', message: 'invalid', input: text });
    return z.NEVER;
  });
}

// addPendingText runs before validation, so any text that remains could not be converted to rows.
const pendingTextSchema = z.string().trim().max(0, 'not-added');

export const recipeFormSchema = recipeSchema.pick({ title: true, mealType: true, appliances: true }).extend({
  minutes: createNumberTextSchema(recipeSchema.shape.minutes),
  servings: createNumberTextSchema(recipeSchema.shape.servings),
  ingredients: z.array(ingredientRowSchema).min(1).max(LIMITS.ingredientCount),
  pendingIngredients: pendingTextSchema,
  steps: z
    .array(z.object({ text: recipeSchema.shape.steps.element }))
    .min(1)
    .max(LIMITS.stepCount),
  pendingSteps: pendingTextSchema,
});
export type RecipeFormOutput = z.output<typeof recipeFormSchema>;

export function createOwnRecipe(output: RecipeFormOutput, id: string, createdAt: number): Recipe {
  const { title, mealType, minutes, servings, appliances, ingredients, steps } = output;
  return {
    id,
    origin: 'own',
    externalId: null,
    title,
    mealType,
    minutes,
    servings,
    appliances,
    ingredients: ingredients.map((row) => ({ ...row, normalizedName: normalizeName(row.name) })),
    steps: steps.map(({ text }) => text),
    imageUrl: null,
    createdAt,
    dishFamily: null,
  };
}

/** A new title clears `dishFamily`, so that the cover is inferred again. */
export function updateOwnRecipe(recipe: Recipe, output: RecipeFormOutput): Recipe {
  return {
    ...createOwnRecipe(output, recipe.id, recipe.createdAt),
    imageUrl: recipe.imageUrl,
    dishFamily: output.title === recipe.title ? recipe.dishFamily : null,
  };
}
