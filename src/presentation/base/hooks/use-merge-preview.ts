import uniqueId from 'lodash/uniqueId';
import { useCallback } from 'react';
import { mergeItems, type IncomingItem, type MergeOutcome } from '@domain/inventory/merge-items';
import { useHousehold } from './use-session';
import { useToday } from './use-today';

/** Returns a function that tells what adding food would do. It changes whenever the inventory does. */
export function useMergePreview(): (incomingItems: readonly IncomingItem[]) => MergeOutcome[] {
  const inventory = useHousehold((snapshot) => snapshot.inventory);
  const today = useToday();
  return useCallback(
    (incomingItems) => mergeItems(inventory, incomingItems, { today, createId: uniqueId }).outcomes,
    [inventory, today],
  );
}
