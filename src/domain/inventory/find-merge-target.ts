import { inferUnit } from '@domain/amount/infer-unit';
import type { Unit } from '@domain/amount/unit';
import type { InventoryItem } from './inventory-item';
import type { StorageLocation } from './location';

interface MergeCandidate {
  quantity: number | null;
  unit: Unit | null;
  location: StorageLocation;
}

/** Selects, among rows of the same food, the one that `incoming` is added to. Null means a new row. */
export function findMergeTarget(
  sameFoodItems: readonly InventoryItem[],
  incoming: MergeCandidate,
): InventoryItem | null {
  const { quantity, unit, location } = incoming;
  const findItem = (isEligible: (item: InventoryItem) => boolean): InventoryItem | null => {
    const eligibleItems = sameFoodItems.filter(isEligible);
    return eligibleItems.find((item) => item.location === location) ?? eligibleItems[0] ?? null;
  };

  if (quantity === null) return findItem(() => true);
  return (
    findItem((item) => item.unit === (unit ?? 'pcs')) ??
    findItem((item) => unit === null && inferUnit(quantity, item.unit) === item.unit) ??
    findItem((item) => item.quantity === null)
  );
}

/** Returns the unit that `target` has after `incoming` is added to it. */
export function resolveMergedUnit(target: InventoryItem, { quantity, unit }: MergeCandidate): Unit {
  if (quantity === null) return target.unit;
  return unit ?? inferUnit(quantity, target.unit);
}
