import type { IncomingItem } from '@domain/inventory/merge-items';
import { getUsualLocation, toTypedFood } from '@domain/inventory/typed-food';
import type { ParsedLine } from '@domain/parsing/parse-line';
import type { ItemFormOutput } from '@presentation/base/item-form/item-form-schema';

export type ItemDetails = Partial<Omit<ItemFormOutput, 'name'>>;

/** Takes from `details` each value that `line` does not state. */
export function applyDetails(line: ParsedLine, details: ItemDetails): IncomingItem {
  const quantity = line.quantity ?? details.quantity ?? null;
  const food = toTypedFood({ ...line, quantity });
  return {
    ...food,
    unit: toTypedFood(line).unit ?? details.unit ?? food.unit,
    location: line.location ?? details.location ?? getUsualLocation(line.name),
    bestBefore: details.bestBefore ?? null,
    source: 'manual',
  };
}
