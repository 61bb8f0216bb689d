import * as z from 'zod';
import { UNITS } from '@domain/amount/unit';
import { idSchema, localDateSchema, nameSchema, quantitySchema } from '@domain/validation/field-schemas';
import { LOCATIONS } from './location';

export const inventoryItemSchema = z.object({
  id: idSchema,
  name: nameSchema,
  normalizedName: z.string(),
  quantity: quantitySchema.nullable(),
  unit: z.enum(UNITS),
  location: z.enum(LOCATIONS),
  bestBefore: localDateSchema.nullable(),
  source: z.enum(['photo', 'manual']),
});
export type InventoryItem = z.infer<typeof inventoryItemSchema>;
