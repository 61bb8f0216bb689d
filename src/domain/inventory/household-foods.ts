import type { InventoryItem } from './inventory-item';
import type { StorageLocation } from './location';

/** Returns one item per food, the most frequently listed food first. */
export function rankByFrequency(items: readonly InventoryItem[]): InventoryItem[] {
  const tallies = new Map<string, { item: InventoryItem; rowCount: number }>();
  for (const item of items) {
    const rowCount = (tallies.get(item.normalizedName)?.rowCount ?? 0) + 1;
    tallies.set(item.normalizedName, { item, rowCount });
  }
  return [...tallies.values()].sort((a, b) => b.rowCount - a.rowCount).map(({ item }) => item);
}

/** Returns the foods once kept at `location` that `inventory` now has nowhere. */
export function listLackingFoods(
  pastInventory: readonly InventoryItem[],
  inventory: readonly InventoryItem[],
  location: StorageLocation,
): InventoryItem[] {
  const presentNames = new Set(inventory.map((item) => item.normalizedName));
  return rankByFrequency(
    pastInventory.filter((item) => item.location === location && !presentNames.has(item.normalizedName)),
  );
}
