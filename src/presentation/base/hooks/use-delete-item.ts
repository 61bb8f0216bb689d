import { useCallback } from 'react';
import { formatFoodName } from '@domain/food/inflect-name';
import { deleteRow } from '@domain/household/row-change';
import type { InventoryItem } from '@domain/inventory/inventory-item';
import { strings } from '@presentation/i18n/strings';
import { useCommit } from './use-commit';

export function useDeleteItem(): (item: InventoryItem) => Promise<boolean> {
  const commitChanges = useCommit();
  return useCallback(
    (item) =>
      commitChanges([deleteRow('inventory', item.id)], {
        undoMessage: strings.common.describeDeleted(formatFoodName(item.name)),
      }),
    [commitChanges],
  );
}
