import isEqual from 'lodash/isEqual';
import type { CollectionName, HouseholdRows, RowTypes } from './collections';
import { deleteRow, getChangedRowId, putRow, type RowChange } from './row-change';

function findRow<Name extends CollectionName>(
  rows: HouseholdRows,
  collection: Name,
  id: string,
): RowTypes[Name] | undefined {
  return rows[collection].find((row) => row.id === id);
}

interface UndoHistory {
  before: HouseholdRows;
  after: HouseholdRows;
  current: HouseholdRows;
}

/** Reverts `changes`. A row that was edited again since then is left alone, so that edit is not lost. */
export function createUndoChanges(
  changes: readonly RowChange[],
  { before, after, current }: UndoHistory,
): RowChange[] {
  return changes.flatMap((change) => {
    const { collection } = change;
    const id = getChangedRowId(change);
    if (!isEqual(findRow(current, collection, id), findRow(after, collection, id))) return [];

    const previousRow = findRow(before, collection, id);
    return previousRow ? putRow(collection, previousRow) : deleteRow(collection, id);
  });
}
