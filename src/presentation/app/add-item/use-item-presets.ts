import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { normalizeName } from '@domain/food/normalize-name';
import type { StorageLocation } from '@domain/inventory/location';
import { getUsualLocation, getUsualUnit } from '@domain/inventory/typed-food';
import { parseQuantity } from '@domain/parsing/parse-quantity';
import { useHousehold } from '@presentation/base/hooks/use-session';
import type { ItemForm } from '@presentation/base/item-form/use-item-form';

/** Presets the unit and location from the typed name, until the user chooses them. */
export function useItemPresets(
  { control, getFieldState, setValue }: ItemForm,
  fixedLocation: StorageLocation | undefined,
): void {
  const [name, quantityText] = useWatch({ control, name: ['name', 'quantity'] });
  const inventory = useHousehold((snapshot) => snapshot.inventory);

  useEffect(() => {
    if (name.trim() === '') return;
    const normalizedName = normalizeName(name);
    const listedItem = inventory.find((item) => item.normalizedName === normalizedName);
    const quantity = parseQuantity(quantityText);

    if (!getFieldState('unit').isTouched) {
      setValue('unit', getUsualUnit(name, quantity.ok ? quantity.value : null, listedItem?.unit));
    }
    if (!getFieldState('location').isTouched) {
      setValue('location', fixedLocation ?? listedItem?.location ?? getUsualLocation(name));
    }
  }, [name, quantityText, inventory, fixedLocation, getFieldState, setValue]);
}
