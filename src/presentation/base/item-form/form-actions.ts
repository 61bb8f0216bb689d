import pick from 'lodash/pick';
import { formatQuantityInput } from '@domain/amount/format-amount';
import { getUsualUnit, parseNameWithAmount } from '@domain/inventory/typed-food';
import { itemFormSchema, type ItemFormOutput } from './item-form-schema';
import type { ItemForm } from './use-item-form';

// "Touched" records that the user chose a value, even when it equals the preset one.
export const USER_EDIT = { shouldDirty: true, shouldTouch: true, shouldValidate: true };

/** Moves the amount of a name such as "500 g rice" to its own fields. A typed quantity is never overwritten. */
export function moveAmountFromName({ getFieldState, getValues, setValue }: ItemForm): void {
  const food = parseNameWithAmount(getValues('name'));
  const isOnlyNameEdited = getFieldState('name').isDirty && !getFieldState('quantity').isDirty;
  const canSetQuantity = getValues('quantity').trim() === '' || isOnlyNameEdited;
  if (!food || !canSetQuantity) return;

  const unit = food.unit ?? getUsualUnit(food.name, food.quantity, getValues('unit'));
  setValue('name', food.name, USER_EDIT);
  setValue('quantity', formatQuantityInput({ quantity: food.quantity, unit }), USER_EDIT);
  setValue('unit', unit, USER_EDIT);
}

export async function submitItemForm(
  form: ItemForm,
  onValid: (values: ItemFormOutput) => unknown,
): Promise<void> {
  // On a phone, pressing a button does not blur the name field.
  moveAmountFromName(form);
  await form.handleSubmit(onValid)();
}

export function pickEditedValues(form: ItemForm, values: ItemFormOutput): Partial<ItemFormOutput> {
  const fieldNames = itemFormSchema.keyof().options;
  return pick(
    values,
    fieldNames.filter((name) => form.getFieldState(name).isDirty),
  );
}
