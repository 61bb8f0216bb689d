import isEqual from 'lodash/isEqual';
import type { InventoryItem } from '@domain/inventory/inventory-item';
import { findListedItem, type IncomingItem } from '@domain/inventory/merge-items';
import type { ReviewRow, ScanSession } from './scan-session';

export function listKeptRows(session: ScanSession): ReviewRow[] {
  return session.rows.filter((row) => row.kept);
}

export function toIncomingItem(session: ScanSession, row: ReviewRow): IncomingItem {
  const { name, quantity, unit, bestBefore } = row;
  const isInPhoto = row.confidence !== null || row.regions.length > 0;
  return {
    name,
    quantity,
    unit,
    bestBefore,
    location: row.location ?? session.location,
    source: isInPhoto ? 'photo' : 'manual',
    isRecount: session.isRecount,
    isCountedByUser: row.isCountedByUser,
  };
}

/** Returns the checked rows whose food the inventory already lists. */
export function listAlreadyListedRows(
  session: ScanSession,
  inventory: readonly InventoryItem[],
): ReviewRow[] {
  return listKeptRows(session).filter((row) => findListedItem(inventory, row.name) !== undefined);
}

/** True when the process was killed after the inventory was written but before the draft was removed. */
export function wasSessionApplied(
  { submittedItems }: ScanSession,
  inventory: readonly InventoryItem[],
): boolean {
  return submittedItems?.some((submitted) => inventory.some((item) => isEqual(item, submitted))) ?? false;
}
