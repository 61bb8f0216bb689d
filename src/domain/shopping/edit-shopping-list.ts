import isEqual from 'lodash/isEqual';
import type { Amount } from '@domain/amount/amount';
import { sumAmounts } from '@domain/amount/sum-amounts';
import { normalizeName } from '@domain/food/normalize-name';
import { deleteRow, putRow, type RowChange } from '@domain/household/row-change';
import type { ShoppingItem } from './shopping-item';
import {
  createShoppingItem,
  diffShoppingLists,
  findUncheckedItem,
  getManualAmounts,
  listItemAmounts,
  replaceItem,
  setContributions,
  sumToNonEmpty,
  type RowContext,
} from './shopping-list';

interface TypedLine extends Amount {
  name: string;
}

function addTypedLine(items: readonly ShoppingItem[], line: TypedLine, context: RowContext): ShoppingItem[] {
  const normalizedName = normalizeName(line.name);
  const target = findUncheckedItem(items, normalizedName);
  const manualAmounts = sumToNonEmpty(target ? [...getManualAmounts(target), line] : [line]);
  return target
    ? replaceItem(items, setContributions(target, { manualAmounts }))
    : [
        ...items,
        createShoppingItem({ name: line.name, normalizedName, manualAmounts, sources: [] }, context),
      ];
}

export function addTypedLines(
  items: readonly ShoppingItem[],
  lines: readonly TypedLine[],
  context: RowContext,
): RowChange[] {
  const updatedItems = lines.reduce((current, line) => addTypedLine(current, line, context), items);
  return diffShoppingLists(items, updatedItems);
}

/** Stores `item`. If it is unchecked, another unchecked row of the same food is merged into it. */
function saveItem(items: readonly ShoppingItem[], item: ShoppingItem): RowChange[] {
  const otherItems = items.filter(({ id }) => id !== item.id);
  const duplicate = findUncheckedItem(otherItems, item.normalizedName);
  if (item.checked || !duplicate) return [putRow('shopping', item)];

  const manualAmounts = [...getManualAmounts(item), ...getManualAmounts(duplicate)];
  const mergedItem = setContributions(item, {
    manualAmounts: manualAmounts.length > 0 ? sumToNonEmpty(manualAmounts) : [],
    sources: [...item.sources, ...duplicate.sources],
  });
  return [putRow('shopping', mergedItem), deleteRow('shopping', duplicate.id)];
}

/** Changed `amounts` become the row's manual total, which stays when its current sources are removed. */
export function editShoppingItem(
  items: readonly ShoppingItem[],
  item: ShoppingItem,
  { name, amounts }: { name: string; amounts: readonly Amount[] },
): RowChange[] {
  const renamedItem = { ...item, name, normalizedName: normalizeName(name) };
  if (isEqual(sumAmounts(amounts), listItemAmounts(item))) return saveItem(items, renamedItem);
  const sources = item.sources.map((source) => ({ ...source, isOverridden: true }));
  return saveItem(items, setContributions(renamedItem, { manualAmounts: sumToNonEmpty(amounts), sources }));
}

export function setItemChecked(
  items: readonly ShoppingItem[],
  item: ShoppingItem,
  checked: boolean,
): RowChange[] {
  return saveItem(items, { ...item, checked });
}

export function clearCheckedItems(items: readonly ShoppingItem[]): RowChange[] {
  return items.filter((item) => item.checked).map((item) => deleteRow('shopping', item.id));
}
