import isEqual from 'lodash/isEqual';
import unionBy from 'lodash/unionBy';
import type { Amount } from '@domain/amount/amount';
import { getChangedRowId, type RowChange } from '@domain/household/row-change';
import type { PlanEntry } from '@domain/plan/plan-entry';
import { relinkSources, type ShoppingRows } from './add-recipe-needs';
import type { ShoppingItem, ShoppingSource } from './shopping-item';
import { diffShoppingLists, hasContributions, listItemAmounts, setContributions } from './shopping-list';

export interface ShareReduction {
  item: ShoppingItem;
  /** Null when the whole row would be removed. */
  remainingAmounts: Amount[] | null;
}

function isLinkedTo(source: ShoppingSource, entry: PlanEntry): boolean {
  return source.planEntryId === entry.id && source.recipeId === entry.recipeId;
}

/** Checked rows are left unchanged. A row with no contribution left is omitted. */
function removeSources(
  items: readonly ShoppingItem[],
  isRemoved: (source: ShoppingSource) => boolean,
): ShoppingItem[] {
  return items.flatMap((item) => {
    if (item.checked || !item.sources.some(isRemoved)) return [item];
    const sources = item.sources.filter((source) => !isRemoved(source));
    return [setContributions(item, { sources })].filter(hasContributions);
  });
}

/** The recipe's unplanned sources belong to the share too, unless another entry plans the same recipe. */
function subtractShare({ shopping, plan }: ShoppingRows, entry: PlanEntry): ShoppingItem[] {
  const hasOtherEntry = plan.some(({ id, recipeId }) => id !== entry.id && recipeId === entry.recipeId);
  return removeSources(shopping, (source) =>
    hasOtherEntry ? isLinkedTo(source, entry) : source.recipeId === entry.recipeId,
  );
}

/** Previews `removePlanShare`. The result is the same before and after `entry` is cleared or replaced. */
export function listShareReductions(rows: ShoppingRows, entry: PlanEntry): ShareReduction[] {
  const amountsById = new Map(subtractShare(rows, entry).map((item) => [item.id, listItemAmounts(item)]));
  return rows.shopping
    .map((item) => ({ item, remainingAmounts: amountsById.get(item.id) ?? null }))
    .filter(({ item, remainingAmounts }) => !isEqual(remainingAmounts, listItemAmounts(item)));
}

function getRowKey(change: RowChange): string {
  return `${change.collection}/${getChangedRowId(change)}`;
}

/**
 * Removes the amounts that `entry` contributes to the list. `createPlanChanges` is the edit that removes
 * `entry` from the plan. It receives the reduced list, because a move can change the same shopping rows.
 */
export function removePlanShare<Rows extends ShoppingRows>(
  rows: Rows,
  entry: PlanEntry,
  createPlanChanges: (reducedRows: Rows) => RowChange[] = () => [],
): RowChange[] {
  const shopping = subtractShare(rows, entry);
  const planChanges = createPlanChanges({ ...rows, shopping });
  return unionBy(planChanges, diffShoppingLists(rows.shopping, shopping), getRowKey);
}

/** Links the sources of `entry` to `movedEntry`. They replace that slot's sources for the same recipe and food. */
export function movePlanShare(
  items: readonly ShoppingItem[],
  entry: PlanEntry,
  movedEntry: PlanEntry,
): RowChange[] {
  const isMoved = (source: ShoppingSource): boolean => isLinkedTo(source, entry);
  const linkedItems = items.filter((item) => item.sources.some(isMoved));
  const updatedItems = removeSources(linkedItems, (source) => isLinkedTo(source, movedEntry)).map((item) =>
    relinkSources(item, isMoved, { planEntryId: movedEntry.id }),
  );
  return diffShoppingLists(linkedItems, updatedItems);
}

/** Links the sources of each entry to the other entry's slot. No amount changes. */
export function swapPlanShares(
  items: readonly ShoppingItem[],
  first: PlanEntry,
  second: PlanEntry,
): RowChange[] {
  function swapLink(source: ShoppingSource): ShoppingSource {
    if (isLinkedTo(source, first)) return { ...source, planEntryId: second.id };
    if (isLinkedTo(source, second)) return { ...source, planEntryId: first.id };
    return source;
  }
  const updatedItems = items.map((item) => ({ ...item, sources: item.sources.map(swapLink) }));
  return diffShoppingLists(items, updatedItems);
}
