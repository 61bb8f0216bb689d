import type { LocalDate } from '@domain/calendar/local-date';
import { findFood } from '@domain/food/find-food';
import type { FoodCategory } from '@domain/food/food';
import { isExpired } from '@domain/inventory/freshness';
import type { InventoryItem } from '@domain/inventory/inventory-item';

export type KitchenItem = Pick<InventoryItem, 'name' | 'bestBefore'>;

const UNSAFE_WHEN_EXPIRED: readonly FoodCategory[] = [
  'meat',
  'seafood',
  'dairy',
  'egg',
  'plant-protein',
  'prepared',
];

/** True for perishable protein and for leftovers that are past their best-before date. */
export function isUnsafeToEat(item: KitchenItem, today: LocalDate): boolean {
  const food = findFood(item.name);
  if (!food || !isExpired(item, today)) return false;
  return UNSAFE_WHEN_EXPIRED.includes(food.category) || food.name.startsWith('cooked ');
}

/** Whether an ingredient would count as had only because of unsafe `items`. */
export function areAllUnsafeToEat(items: readonly KitchenItem[], today: LocalDate): boolean {
  return items.length > 0 && items.every((item) => isUnsafeToEat(item, today));
}
