import type { Unsubscribe } from '@core/unsubscribe';
import type { CollectionName } from '@domain/household/collections';
import type { SyncContext } from './sync-context';
import type { CollectionUpdate, RemoteObserver } from './sync-ports';

/** An upper bound on the time from a write's `syncedAt` to its commit. */
export const COMMIT_WINDOW_MS = 2_000;

/**
 * Merges the changes after the collection's cursor into the replica, and advances the cursor.
 *
 * `syncedAt` is the time of the request and not of the commit, so a write can become visible after one with
 * a later `syncedAt`. The cursor therefore passes a row only through a read COMMIT_WINDOW_MS after that row.
 */
export function observeCollectionChanges(
  collection: CollectionName,
  { replica, remote, clock }: SyncContext,
  observer: RemoteObserver<CollectionUpdate>,
): Unsubscribe {
  const initialCursorLimit = (clock.getCurrentTime() - COMMIT_WINDOW_MS) * 1000;
  let latestSyncedAt = replica.getCursor(collection);
  let hasCaughtUp = false;
  let verificationTimeout: ReturnType<typeof setTimeout> | undefined;

  async function verifyCursor(cursor: number): Promise<void> {
    const rows = await remote.fetchChanges(collection, replica.getCursor(collection)).catch(() => null);
    // After a failure the cursor stays, and the listener's next update schedules another read.
    if (!rows) return;
    replica.mergeServerRows(rows);
    replica.advanceCursor(collection, cursor);
  }

  function handleUpdate(update: CollectionUpdate): void {
    for (const { syncedAt } of update.rows) latestSyncedAt = Math.max(latestSyncedAt, syncedAt);
    replica.mergeServerRows(update.rows);
    if (update.isCurrent && !hasCaughtUp) {
      hasCaughtUp = true;
      replica.advanceCursor(collection, Math.min(latestSyncedAt, initialCursorLimit));
    }
    if (hasCaughtUp) {
      clearTimeout(verificationTimeout);
      verificationTimeout = setTimeout(() => void verifyCursor(latestSyncedAt), COMMIT_WINDOW_MS);
    }
    observer.onNext(update);
  }

  const unsubscribe = remote.observeCollection(collection, replica.getCursor(collection), {
    onNext: handleUpdate,
    onError: observer.onError,
  });
  return () => {
    clearTimeout(verificationTimeout);
    unsubscribe();
  };
}
