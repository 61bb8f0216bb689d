import throttle from 'lodash/throttle';
import { useMemo } from 'react';
import { formatFoodName } from '@domain/food/inflect-name';
import { deleteRow } from '@domain/household/row-change';
import { toTypedFood } from '@domain/inventory/typed-food';
import type { ParsedLine } from '@domain/parsing/parse-line';
import { addTypedLines, clearCheckedItems, setItemChecked } from '@domain/shopping/edit-shopping-list';
import { formatShoppingList } from '@domain/shopping/format-shopping-list';
import type { ShoppingItem } from '@domain/shopping/shopping-item';
import { toIncomingItems } from '@domain/shopping/to-incoming-items';
import { showErrorToast } from '@presentation/base/feedback/toast';
import { useAddToKitchen } from '@presentation/base/hooks/use-add-to-kitchen';
import { useCommit } from '@presentation/base/hooks/use-commit';
import { useSession } from '@presentation/base/hooks/use-session';
import { strings } from '@presentation/i18n/strings';
import { shareText } from './share-text';

const DOUBLE_TAP_INTERVAL_MS = 300;

interface ShoppingActions {
  addLines(lines: ParsedLine[]): Promise<boolean>;
  setChecked(item: ShoppingItem, isChecked: boolean): void;
  deleteItem(item: ShoppingItem): Promise<boolean>;
  clearChecked(): void;
  moveItemToKitchen(item: ShoppingItem): void;
  moveCheckedToKitchen(): void;
  shareList(): void;
}

/** The returned functions keep their identity, so memoized rows can receive them. */
export function useShoppingActions(): ShoppingActions {
  const { household, adapters, repository } = useSession();
  const commitChanges = useCommit();
  const addToKitchen = useAddToKitchen();

  return useMemo(() => {
    const getItems = (): readonly ShoppingItem[] => household.getState().shopping;

    function addLines(lines: ParsedLine[]): Promise<boolean> {
      const context = { createId: adapters.createId, now: repository.getCurrentTime() };
      return commitChanges(addTypedLines(getItems(), lines.map(toTypedFood), context), {
        undoMessage: strings.shopping.describeAdded(lines.map(({ name }) => formatFoodName(name))),
      });
    }

    function deleteItem({ id, name }: ShoppingItem): Promise<boolean> {
      return commitChanges([deleteRow('shopping', id)], {
        undoMessage: strings.common.describeDeleted(formatFoodName(name)),
      });
    }

    function clearChecked(): void {
      const changes = clearCheckedItems(getItems());
      if (changes.length === 0) return;
      void commitChanges(changes, { undoMessage: strings.shopping.describeCleared(changes.length) });
    }

    function moveToKitchen(items: readonly ShoppingItem[]): void {
      if (items.length === 0) return;
      const { inventory } = household.getState();
      void addToKitchen(
        items.flatMap((item) => toIncomingItems(item, inventory)),
        items.map(({ id }) => deleteRow('shopping', id)),
      );
    }

    function shareList(): void {
      const text = formatShoppingList(getItems(), (aisle) => strings.shopping.aisles[aisle]);
      shareText(text).catch(() => showErrorToast(strings.shopping.shareFailed));
    }

    // The next row takes a moved row's position at once, where a double tap would move it too.
    const moveToKitchenThrottled = throttle(moveToKitchen, DOUBLE_TAP_INTERVAL_MS, { trailing: false });

    return {
      addLines,
      deleteItem,
      clearChecked,
      shareList,
      setChecked: (item, isChecked) => commitChanges(setItemChecked(getItems(), item, isChecked)),
      moveItemToKitchen: (item) => moveToKitchenThrottled([item]),
      moveCheckedToKitchen: () => moveToKitchenThrottled(getItems().filter((item) => item.checked)),
    };
  }, [household, adapters, repository, commitChanges, addToKitchen]);
}
