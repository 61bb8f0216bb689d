import { useCallback } from 'react';
import { formatFoodName } from '@domain/food/inflect-name';
import type { RowChange } from '@domain/household/row-change';
import type { IncomingItem } from '@domain/inventory/merge-items';
import { strings } from '@presentation/i18n/strings';
import { useCommit } from './use-commit';
import { useMergePlan } from './use-merge-plan';

/** `relatedChanges` are applied and undone together with the merge. Resolves to whether it was saved. */
type AddToKitchen = (
  incomingItems: readonly IncomingItem[],
  relatedChanges?: readonly RowChange[],
) => Promise<boolean>;

/** Returns a function that merges food into the inventory and offers Undo. */
export function useAddToKitchen(): AddToKitchen {
  const planMerge = useMergePlan();
  const commitChanges = useCommit();

  return useCallback(
    async (incomingItems, relatedChanges = []) => {
      const plan = await planMerge(incomingItems);
      if (!plan) return false;
      const undoMessage = strings.item.describeAdded(incomingItems.map((item) => formatFoodName(item.name)));
      return commitChanges([...plan.changes, ...relatedChanges], { undoMessage });
    },
    [planMerge, commitChanges],
  );
}
