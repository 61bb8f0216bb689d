import * as z from 'zod';
import {
  amountSchema,
  idSchema,
  nameSchema,
  timestampSchema,
  titleSchema,
} from '@domain/validation/field-schemas';
import { LIMITS } from '@domain/validation/limits';

/** One recipe's share of a shopping row. */
const shoppingSourceSchema = amountSchema.extend({
  recipeId: idSchema,
  planEntryId: idSchema.nullable().default(null),
  title: titleSchema,
  /** True once the user has edited the row's total. The amount then no longer adds to that total. */
  isOverridden: z.boolean().default(false),
});
export type ShoppingSource = z.infer<typeof shoppingSourceSchema>;

export const shoppingItemSchema = amountSchema.extend({
  id: idSchema,
  name: nameSchema,
  normalizedName: z.string(),
  fromRecipeId: idSchema.nullable(),
  checked: z.boolean(),
  createdAt: timestampSchema,
  sources: z.array(shoppingSourceSchema).max(LIMITS.shoppingSourceCount).default([]),
  /** The amounts that the user typed or edited, one per dimension (mass, volume, count). */
  manualAmounts: z.array(amountSchema).max(LIMITS.shoppingSourceCount).default([]),
});
export type ShoppingItem = z.infer<typeof shoppingItemSchema>;
