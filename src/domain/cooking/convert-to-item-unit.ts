import { convertQuantity, roundQuantity, type Amount } from '@domain/amount/amount';
import type { Unit } from '@domain/amount/unit';
import { convertFoodQuantity } from '@domain/food/convert-food-quantity';
import { isPieceSizeAmbiguous } from '@domain/food/portions';
import type { InventoryItem } from '@domain/inventory/inventory-item';

/** An estimated quantity is rounded to a multiple of its unit's increment. */
const ESTIMATE_INCREMENTS: Record<Unit, number> = {
  pcs: 0.25,
  g: 1,
  kg: 0.01,
  ml: 1,
  l: 0.01,
  cup: 0.25,
  tbsp: 0.5,
  tsp: 0.5,
  pack: 0.25,
};

/** Returns the amount in the unit of `item`, or null when the two amounts cannot be compared. */
export function convertToItemUnit({ quantity, unit }: Amount, item: InventoryItem): number | null {
  if (quantity === null || item.quantity === null || isPieceSizeAmbiguous(item)) return null;
  const exactQuantity = convertQuantity(quantity, unit, item.unit);
  if (exactQuantity !== null) return exactQuantity;

  const estimate = convertFoodQuantity(item.name, quantity, unit, item.unit);
  if (estimate === null) return null;
  const increment = ESTIMATE_INCREMENTS[item.unit];
  return roundQuantity(Math.max(1, Math.round(estimate / increment)) * increment);
}
