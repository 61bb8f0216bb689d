import { normalizeName } from '@domain/food/normalize-name';
import { deleteRow, putRow, type RowChange } from '@domain/household/row-change';
import type { InventoryItem } from './inventory-item';
import { mergeItems, type MergeContext } from './merge-items';

interface ItemEditPlan {
  changes: RowChange[];
  isMerged: boolean;
}

/**
 * Stores `editedItem`, whose `normalizedName` is still that of the stored row. An item that is renamed to a
 * food in the same location is merged into that food's row, where the merge rule allows it.
 */
export function planItemEdit(
  inventory: readonly InventoryItem[],
  editedItem: InventoryItem,
  context: MergeContext,
): ItemEditPlan {
  const normalizedName = normalizeName(editedItem.name);
  const isRenamed = normalizedName !== editedItem.normalizedName;
  const sameLocationItems = inventory.filter(({ location }) => location === editedItem.location);
  const mergePlan = isRenamed ? mergeItems(sameLocationItems, [editedItem], context) : null;

  if (mergePlan?.outcomes[0]?.type === 'merged') {
    return { changes: [...mergePlan.changes, deleteRow('inventory', editedItem.id)], isMerged: true };
  }
  return { changes: [putRow('inventory', { ...editedItem, normalizedName })], isMerged: false };
}
