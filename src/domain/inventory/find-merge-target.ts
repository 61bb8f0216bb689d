import type { Unit } from '@domain/amount/unit';
import type { InventoryItem } from './inventory-item';
import type { StorageLocation } from './location';

// Below this, a number without a unit is a count: "2 cheddar" is not two more grams.
const MIN_IMPLIED_METRIC_QUANTITY = 20;

interface MergeCandidate {
  quantity: number | null;
  unit: Unit | null;
  location: StorageLocation;
}

export function canAdoptUnit(quantity: number, unit: Unit): boolean {
  return (unit !== 'g' && unit !== 'ml') || quantity >= MIN_IMPLIED_METRIC_QUANTITY;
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
    findItem((item) => unit === null && canAdoptUnit(quantity, item.unit)) ??
    findItem((item) => item.quantity === null)
  );
}

/** Returns the unit that `target` has after `incoming` is added to it. */
export function resolveMergedUnit(target: InventoryItem, { quantity, unit }: MergeCandidate): Unit {
  if (quantity === null) return target.unit;
  return unit ?? (canAdoptUnit(quantity, target.unit) ? target.unit : 'pcs');
}
