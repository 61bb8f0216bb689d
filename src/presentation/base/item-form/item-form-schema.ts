import * as z from 'zod';
import { formatQuantityInput } from '@domain/amount/format-amount';
import { UNITS } from '@domain/amount/unit';
import { singularizeName } from '@domain/food/inflect-name';
import { inventoryItemSchema } from '@domain/inventory/inventory-item';
import { quantityTextSchema } from '@domain/parsing/quantity-text-schema';
import { nameSchema } from '@domain/validation/field-schemas';

export const itemFormSchema = inventoryItemSchema.pick({ location: true, bestBefore: true }).extend({
  name: nameSchema.transform(singularizeName),
  quantity: quantityTextSchema,
  unit: z.enum(UNITS),
});

export type ItemFormInput = z.input<typeof itemFormSchema>;
export type ItemFormOutput = z.output<typeof itemFormSchema>;

export function toItemFormInput({
  name,
  quantity,
  unit,
  location,
  bestBefore,
}: ItemFormOutput): ItemFormInput {
  return {
    name,
    quantity: formatQuantityInput({ quantity, unit }),
    unit,
    location,
    bestBefore,
  };
}
