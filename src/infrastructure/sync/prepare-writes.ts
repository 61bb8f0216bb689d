import sumBy from 'lodash/sumBy';
import { createFailure, createSuccess, type Result } from '@core/result';
import type { CollectionName } from '@domain/household/collections';
import type { CommitFailure } from '@domain/household/household-repository';
import { parseRow } from '@domain/household/parse-row';
import { getChangedRowId, type RowChange } from '@domain/household/row-change';
import { PROFILE_ID } from '@domain/profile/profile';
import { LIMITS } from '@domain/validation/limits';
import type { Replica } from './replica/replica';
import {
  getEditTimestamp,
  getRowKey,
  type Row,
  type RowReference,
  type RowVersion,
  type RowWrite,
} from './row-version';

const ROW_LIMITS = new Map<CollectionName, number>([
  ['inventory', LIMITS.inventoryRowCount],
  ['recipes', LIMITS.recipeRowCount],
  ['shopping', LIMITS.shoppingRowCount],
]);

/** Firestore forbids a slash, "." and "..", and reserves ids that match __.*__. */
const INVALID_DOCUMENT_ID = /\/|^\.\.?$|^__.*__$/;

function getReference(change: RowChange): RowReference {
  return {
    collection: change.collection,
    id: change.collection === 'profile' ? PROFILE_ID : getChangedRowId(change),
  };
}

function getLiveRow(version: RowVersion | undefined): Row | null {
  return version && !version.deleted ? version.row : null;
}

/** Two devices can together exceed a limit, so only a change that adds rows is refused. */
function findExceededLimit(writes: RowWrite[], replica: Replica): CommitFailure | null {
  for (const [collection, limit] of ROW_LIMITS) {
    const collectionWrites = writes.filter((write) => write.collection === collection);
    const countAfter = sumBy(collectionWrites, (write) => (getLiveRow(write) ? 1 : 0));
    const countBefore = sumBy(collectionWrites, (write) => (getLiveRow(replica.getVersion(write)) ? 1 : 0));
    const rowCount = replica.snapshots.getState()[collection].length + countAfter - countBefore;
    if (countAfter > countBefore && rowCount > limit) return { type: 'row-limit', collection, limit };
  }
  return null;
}

/** Validates `changes` and returns one timestamped write per row. Deleting an absent row does nothing. */
export function prepareWrites(
  changes: readonly RowChange[],
  replica: Replica,
  now: number,
): Result<RowWrite[], CommitFailure> {
  const writesByRowKey = new Map<string, RowWrite>();
  for (const change of changes) {
    const reference = getReference(change);
    const rowKey = getRowKey(reference);
    const editedVersion = writesByRowKey.get(rowKey) ?? replica.getVersion(reference);
    const updatedAt = getEditTimestamp(now, editedVersion);
    if (change.type === 'put') {
      const row = parseRow(change.collection, change.row);
      if (!row || INVALID_DOCUMENT_ID.test(reference.id)) {
        return createFailure({ type: 'invalid-row', collection: change.collection });
      }
      writesByRowKey.set(rowKey, { ...reference, updatedAt, deleted: false, row });
    } else {
      const row = getLiveRow(editedVersion);
      if (row) writesByRowKey.set(rowKey, { ...reference, updatedAt, deleted: true, row });
    }
  }
  const writes = [...writesByRowKey.values()];
  const exceededLimit = findExceededLimit(writes, replica);
  return exceededLimit ? createFailure(exceededLimit) : createSuccess(writes);
}
