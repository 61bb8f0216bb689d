import * as z from 'zod';
import { MEAL_SLOTS, recipeSchema } from '@domain/recipe/recipe';
import { createTextSchema, idSchema, localDateSchema, titleSchema } from '@domain/validation/field-schemas';
import { LIMITS } from '@domain/validation/limits';

export const noteSchema = createTextSchema(LIMITS.noteLength);

export const planEntrySchema = z.object({
  id: idSchema,
  date: localDateSchema,
  slot: z.enum(MEAL_SLOTS),
  recipeId: idSchema.nullable(),
  note: noteSchema.nullable(),
  /** The recipe's title, shown as a note when the recipe no longer exists. */
  title: titleSchema.nullable().default(null),
  /** Null follows the household size. */
  servings: recipeSchema.shape.servings.nullable().default(null),
  /** An id and not a flag, because release 1.0 preserves this field when it replaces the slot's recipe. */
  cookedRecipeId: idSchema.nullable().default(null),
});
export type PlanEntry = z.infer<typeof planEntrySchema>;
