import type { Unit } from '@domain/amount/unit';
import { addDaysToDate, type LocalDate } from '@domain/calendar/local-date';
import { normalizeName } from '@domain/food/normalize-name';
import { deriveId } from '@domain/household/derive-id';
import type { InventoryItem } from '@domain/inventory/inventory-item';
import { LOCATIONS, type StorageLocation } from '@domain/inventory/location';

type DemoItem = [name: string, quantity: number | null, unit: Unit, remainingDays?: number];

const ITEMS_BY_LOCATION: Record<StorageLocation, DemoItem[]> = {
  fridge: [
    ['spinach', 200, 'g', 1],
    ['chicken thigh', 600, 'g', 2],
    ['mushroom', 250, 'g', 3],
    ['sour cream', 150, 'g', -1],
    ['milk', 1.5, 'l', 5],
    ['Greek yogurt', 500, 'g', 8],
    ['egg', 8, 'pcs', 16],
    ['cheddar', 250, 'g', 24],
    ['butter', 200, 'g', 40],
    ['carrot', 5, 'pcs'],
    ['bell pepper', 2, 'pcs'],
    ['broccoli', 1, 'pcs'],
    ['mustard', null, 'pcs'],
  ],
  pantry: [
    ['spaghetti', 500, 'g'],
    ['rice', 1, 'kg'],
    ['flour', 1, 'kg'],
    ['oats', 750, 'g'],
    ['chickpeas', 2, 'pack'],
    ['canned tomatoes', 3, 'pack'],
    ['onion', 4, 'pcs'],
    ['garlic', 2, 'pcs'],
    ['potato', 1.5, 'kg'],
    ['soy sauce', 250, 'ml'],
    ['honey', null, 'pcs'],
    ['cumin', null, 'pcs'],
  ],
  counter: [
    ['bread', 1, 'pack', 4],
    ['banana', 4, 'pcs'],
    ['tomato', 5, 'pcs'],
    ['apple', 6, 'pcs'],
    ['lemon', 2, 'pcs'],
  ],
};

export function createDemoInventory(today: LocalDate): InventoryItem[] {
  return LOCATIONS.flatMap((location) =>
    ITEMS_BY_LOCATION[location].map(([name, quantity, unit, remainingDays]) => ({
      id: deriveId('demo-item', name),
      name,
      normalizedName: normalizeName(name),
      quantity,
      unit,
      location,
      bestBefore: remainingDays === undefined ? null : addDaysToDate(today, remainingDays),
      source: 'manual',
    })),
  );
}
