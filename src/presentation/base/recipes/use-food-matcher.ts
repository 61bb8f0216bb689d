import { createFoodMatcher, type FoodMatcher } from '@domain/food/match-food';
import type { InventoryItem } from '@domain/inventory/inventory-item';
import type { Diet } from '@domain/profile/profile';
import { useFocusedHousehold } from '@presentation/base/hooks/use-focused-household';
import { useProfile } from '@presentation/base/hooks/use-session';

interface CacheEntry {
  diets: readonly Diet[];
  matcher: FoodMatcher<InventoryItem>;
}

const matcherCache = new WeakMap<readonly InventoryItem[], CacheEntry>();

function getFoodMatcher(
  inventory: readonly InventoryItem[],
  diets: readonly Diet[],
): FoodMatcher<InventoryItem> {
  const entry = matcherCache.get(inventory);
  if (entry?.diets === diets) return entry.matcher;
  const matcher = createFoodMatcher(inventory, diets);
  matcherCache.set(inventory, { diets, matcher });
  return matcher;
}

/** Returns the matcher of the current inventory and diets. All callers share one instance. */
export function useFoodMatcher(): FoodMatcher<InventoryItem> {
  const inventory = useFocusedHousehold((snapshot) => snapshot.inventory);
  return getFoodMatcher(inventory, useProfile().diets);
}
