import { useMemo } from 'react';
import { normalizeName } from '@domain/food/normalize-name';
import { listLackingFoods } from '@domain/inventory/household-foods';
import type { ScanSession } from '@domain/scan/scan-session';
import { useHousehold } from '@presentation/base/hooks/use-session';

const MAX_NAME_COUNT = 8;

/** Names what this household has kept at the location before, and has neither in stock nor in this review. */
export function useUsualNames({ location, rows }: ScanSession): string[] {
  const inventory = useHousehold((snapshot) => snapshot.inventory);
  const pastInventory = useHousehold((snapshot) => snapshot.pastInventory);
  const lackingItems = useMemo(
    () => listLackingFoods(pastInventory, inventory, location),
    [inventory, pastInventory, location],
  );

  const reviewedNames = new Set(rows.map((row) => normalizeName(row.name)));
  return lackingItems
    .filter((item) => !reviewedNames.has(item.normalizedName))
    .slice(0, MAX_NAME_COUNT)
    .map((item) => item.name);
}
