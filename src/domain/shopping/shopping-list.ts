import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';
import { roundUpCount, type Amount } from '@domain/amount/amount';
import { sumAmounts } from '@domain/amount/sum-amounts';
import { deleteRow, putRow, type RowChange } from '@domain/household/row-change';
import { LIMITS } from '@domain/validation/limits';
import type { ShoppingItem, ShoppingSource } from './shopping-item';

export interface RowContext {
  createId: () => string;
  now: number;
}

/** What a row's total is computed from. */
type Contributions = Pick<ShoppingItem, 'manualAmounts' | 'sources'>;

const UNKNOWN_AMOUNT: Amount = { quantity: null, unit: null };

/** Like `sumAmounts`, but returns one unknown amount in place of an empty list. */
export function sumToNonEmpty(amounts: readonly Amount[]): Amount[] {
  const totals = sumAmounts(amounts);
  return totals.length > 0 ? totals : [UNKNOWN_AMOUNT];
}

function listCountedSources(sources: readonly ShoppingSource[]): ShoppingSource[] {
  return sources.filter((source) => !source.isOverridden);
}

export function hasContributions({ manualAmounts, sources }: Contributions): boolean {
  return manualAmounts.length > 0 || sources.length > 0;
}

/** `manualAmounts` and `sources` are optional in storage. Without both, the row's own amount is manual. */
export function getManualAmounts(item: ShoppingItem): Amount[] {
  return hasContributions(item) ? item.manualAmounts : [{ quantity: item.quantity, unit: item.unit }];
}

/** Returns the row's total per dimension, such as 2 pcs and 200 g. Empty when no quantity is known. */
export function listItemAmounts(item: ShoppingItem): Amount[] {
  return sumAmounts([...getManualAmounts(item), ...listCountedSources(item.sources)]);
}

/** Returns the amounts to buy: 2 lemons when recipes need 1½. A total that was only typed is unchanged. */
export function listPurchaseAmounts(item: ShoppingItem): Amount[] {
  const amounts = listItemAmounts(item);
  return listCountedSources(item.sources).length > 0 ? amounts.map(roundUpCount) : amounts;
}

export function listSourceTitles(item: ShoppingItem): string[] {
  return uniq(item.sources.map((source) => source.title));
}

/** Replaces the given contributions, and recomputes `quantity`, `unit` and `fromRecipeId`. */
export function setContributions(
  item: ShoppingItem,
  { manualAmounts = getManualAmounts(item), sources = item.sources }: Partial<Contributions>,
): ShoppingItem {
  const keptSources = sources.slice(-LIMITS.shoppingSourceCount);
  // Sources above the limit lose their recipe link but stay in the total.
  const overflow = listCountedSources(sources.slice(0, -LIMITS.shoppingSourceCount));
  const [total = UNKNOWN_AMOUNT] = sumAmounts([...manualAmounts, ...listCountedSources(sources)]);
  return {
    ...item,
    ...total,
    fromRecipeId: keptSources[0]?.recipeId ?? null,
    sources: keptSources,
    manualAmounts: overflow.length > 0 ? sumToNonEmpty([...manualAmounts, ...overflow]) : manualAmounts,
  };
}

export function createShoppingItem(
  fields: Pick<ShoppingItem, 'name' | 'normalizedName'> & Contributions,
  { createId, now }: RowContext,
): ShoppingItem {
  const item = {
    ...fields,
    ...UNKNOWN_AMOUNT,
    id: createId(),
    fromRecipeId: null,
    checked: false,
    createdAt: now,
  };
  return setContributions(item, fields);
}

/** Only an unchecked row may grow: a checked row's amount has already been bought. */
export function findUncheckedItem(
  items: readonly ShoppingItem[],
  normalizedName: string,
): ShoppingItem | undefined {
  return items.find((item) => !item.checked && item.normalizedName === normalizedName);
}

export function replaceItem(items: readonly ShoppingItem[], replacement: ShoppingItem): ShoppingItem[] {
  return items.map((item) => (item.id === replacement.id ? replacement : item));
}

/** Returns the changes that turn `before` into `after`. */
export function diffShoppingLists(
  before: readonly ShoppingItem[],
  after: readonly ShoppingItem[],
): RowChange[] {
  const beforeById = new Map(before.map((item) => [item.id, item]));
  const changedItems = after.filter((item) => !isEqual(item, beforeById.get(item.id)));
  return [
    ...changedItems.map((item) => putRow('shopping', item)),
    ...differenceBy(before, after, 'id').map((item) => deleteRow('shopping', item.id)),
  ];
}
