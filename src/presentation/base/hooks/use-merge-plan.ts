import { useCallback } from 'react';
import { toLocalDate } from '@domain/calendar/local-date';
import { formatFoodName, formatInlineFoodName } from '@domain/food/inflect-name';
import { mergeItems, type IncomingItem, type MergePlan } from '@domain/inventory/merge-items';
import { showDialog } from '@presentation/base/feedback/dialog';
import { showErrorToast } from '@presentation/base/feedback/toast';
import { strings } from '@presentation/i18n/strings';
import { useSession } from './use-session';

function askWhetherToReplace(name: string): Promise<boolean | null> {
  return showDialog({
    title: strings.item.expiredTitle,
    message: strings.item.describeExpired(formatInlineFoodName(name)),
    choices: [
      { label: strings.item.replaceExpired, value: true },
      { label: strings.item.keepExpired, value: false, variant: 'outline' },
    ],
  });
}

/**
 * Returns a function that plans adding food to the kitchen, asking about each expired row it meets.
 * It resolves to null when the user cancels or a sum is too large. The caller commits the plan's changes.
 */
export function useMergePlan(): (incomingItems: readonly IncomingItem[]) => Promise<MergePlan | null> {
  const { household, adapters } = useSession();

  return useCallback(
    async function planMerge(incomingItems): Promise<MergePlan | null> {
      const plan = mergeItems(household.getState().inventory, incomingItems, {
        today: toLocalDate(new Date()),
        createId: adapters.createId,
      });
      const findItemWith = (type: 'overflow' | 'expiry-conflict'): IncomingItem | undefined =>
        incomingItems.find((_item, index) => plan.outcomes[index]?.type === type);

      const overflowingItem = findItemWith('overflow');
      if (overflowingItem) {
        showErrorToast(strings.item.describeOverflow(formatFoodName(overflowingItem.name)));
        return null;
      }

      const conflictingItem = findItemWith('expiry-conflict');
      if (!conflictingItem) return plan;
      const replacesExpired = await askWhetherToReplace(conflictingItem.name);
      if (replacesExpired === null) return null;
      return planMerge(
        incomingItems.map((item) => (item === conflictingItem ? { ...item, replacesExpired } : item)),
      );
    },
    [household, adapters],
  );
}
