import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { itemFormSchema, toItemFormInput, type ItemFormInput, type ItemFormOutput } from './item-form-schema';

export type ItemForm = UseFormReturn<ItemFormInput, unknown, ItemFormOutput>;

export function useItemForm(initialValues: ItemFormOutput): ItemForm {
  return useForm({ resolver: zodResolver(itemFormSchema), defaultValues: toItemFormInput(initialValues) });
}
