import { foldText } from '@domain/food/fold-text';
import { isKindOf } from '@domain/food/match-food';
import { normalizeName } from '@domain/food/normalize-name';
import type { InventoryItem } from './inventory-item';

/** Finds items by part of their name, by a synonym ("courgettes") or by a broader food ("cheese"). */
export function searchInventory(items: readonly InventoryItem[], query: string): readonly InventoryItem[] {
  if (query.trim() === '') return items;
  const foldedQuery = foldText(query) || query.trim();
  const normalizedQuery = normalizeName(query);

  return items.filter(
    (item) =>
      item.normalizedName === normalizedQuery ||
      item.normalizedName.includes(foldedQuery) ||
      foldText(item.name).includes(foldedQuery) ||
      isKindOf(item.normalizedName, normalizedQuery),
  );
}
