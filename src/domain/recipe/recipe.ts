import * as z from 'zod';
import { APPLIANCES } from '@domain/profile/profile';
import {
  amountSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  timestampSchema,
  titleSchema,
} from '@domain/validation/field-schemas';
import { LIMITS } from '@domain/validation/limits';

export const MEAL_SLOTS = ['breakfast', 'lunch', 'dinner'] as const;
export type MealSlot = (typeof MEAL_SLOTS)[number];

export const MEAL_TYPES = [...MEAL_SLOTS, 'any'] as const;
export type MealType = (typeof MEAL_TYPES)[number];

export const recipeIngredientSchema = amountSchema.extend({
  name: nameSchema,
  normalizedName: z.string(),
  optional: z.boolean(),
});
export type RecipeIngredient = z.infer<typeof recipeIngredientSchema>;

export const recipeSchema = z.object({
  id: idSchema,
  origin: z.enum(['ai', 'external', 'own']),
  externalId: idSchema.nullable(),
  title: titleSchema,
  mealType: z.enum(MEAL_TYPES),
  minutes: z.number().int().min(1).max(LIMITS.minutes).nullable(),
  servings: z.number().int().min(1).max(LIMITS.servings),
  appliances: z.array(z.enum(APPLIANCES)),
  ingredients: z.array(recipeIngredientSchema).min(1).max(LIMITS.ingredientCount),
  steps: z.array(createTextSchema(LIMITS.stepLength)).min(1).max(LIMITS.stepCount),
  imageUrl: z.string().nullable(),
  createdAt: timestampSchema,
  /** A DishFamily. Stored as free text, so that a family added later does not invalidate the row. */
  dishFamily: z.string().max(30).nullable().default(null),
});
export type Recipe = z.infer<typeof recipeSchema>;
