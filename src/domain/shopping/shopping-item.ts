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
});
export type ShoppingItem = z.infer<typeof shoppingItemSchema>;
