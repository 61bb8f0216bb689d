import sortBy from 'lodash/sortBy';
import { addDaysToDate, type LocalDate } from '@domain/calendar/local-date';
import { USE_SOON_DAYS } from '@domain/inventory/freshness';
import type { InventoryItem } from '@domain/inventory/inventory-item';
import { LOCATIONS, type StorageLocation } from '@domain/inventory/location';
import type { RowGroup } from '@presentation/base/layout/flatten-groups';

/** Puts food that is expired or about to expire first, by date, and the rest in alphabetical order. */
export function sortInventory(items: readonly InventoryItem[], today: LocalDate): InventoryItem[] {
  const lastUrgentDate = addDaysToDate(today, USE_SOON_DAYS);
  return sortBy(items, [
    // sortBy puts undefined last.
    ({ bestBefore }): LocalDate | undefined =>
      bestBefore !== null && bestBefore <= lastUrgentDate ? bestBefore : undefined,
    ({ name }): string => name.toLowerCase(),
  ]);
}

export function groupByLocation(items: readonly InventoryItem[]): RowGroup<StorageLocation, InventoryItem>[] {
  return LOCATIONS.map((location) => ({
    key: location,
    rows: items.filter((item) => item.location === location),
  }));
}
