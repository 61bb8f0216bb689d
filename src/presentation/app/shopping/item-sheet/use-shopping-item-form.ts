import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { formatQuantityInput } from '@domain/amount/format-amount';
import { quantityTextSchema } from '@domain/parsing/quantity-text-schema';
import type { ShoppingItem } from '@domain/shopping/shopping-item';
import { listPurchaseAmounts, sumToNonEmpty } from '@domain/shopping/shopping-list';
import { itemFormSchema } from '@presentation/base/item-form/item-form-schema';

const formSchema = itemFormSchema.pick({ name: true }).extend({
  amounts: z.array(z.object({ quantity: quantityTextSchema, unit: z.string() })),
});

type FormInput = z.input<typeof formSchema>;
export type ShoppingItemValues = z.output<typeof formSchema>;
export type ShoppingItemForm = UseFormReturn<FormInput, unknown, ShoppingItemValues>;

/** The form has one amount per dimension of the row's total, and at least one. */
export function useShoppingItemForm(item: ShoppingItem): ShoppingItemForm {
  const amounts = sumToNonEmpty(listPurchaseAmounts(item)).map(({ quantity, unit }) => ({
    quantity: formatQuantityInput({ quantity, unit }),
    unit: unit ?? 'pcs',
  }));
  return useForm({ resolver: zodResolver(formSchema), defaultValues: { name: item.name, amounts } });
}
