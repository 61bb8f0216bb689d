import type { Unsubscribe } from '@core/unsubscribe';
import type { CollectionName } from '@domain/household/collections';
import type { SyncProblem } from '@domain/household/household-repository';
import type { Replica } from './replica/replica';
import { RetryTimer } from './retry-timer';
import { COLLECTION_NAMES } from './row-version';
import type { CollectionUpdate, RemoteStore } from './sync-ports';

/** Applies the server's changes to the replica, resuming each collection from its cursor. */
export class ChangeReceiver {
  private readonly currentCollections = new Set<CollectionName>();
  private readonly retryTimer = new RetryTimer(() => this.startListening());
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly replica: Replica,
    private readonly remote: RemoteStore,
    private readonly reportProblem: (problem: SyncProblem) => void,
    /** Receives true while every collection has caught up with the server. */
    private readonly onStatus: (isCurrent: boolean) => void,
  ) {}

  startListening(): void {
    const onError = (): void => this.handleError();
    const { cursors } = this.replica.getState();
    this.subscriptions = [
      ...COLLECTION_NAMES.map((collection) =>
        this.remote.observeCollection(collection, cursors[collection] ?? 0, {
          onNext: (update) => this.handleUpdate(collection, update),
          onError,
        }),
      ),
      this.remote.observeScanUsage({
        onNext: (scanUsage) => this.replica.updateState({ scanUsage }),
        onError,
      }),
    ];
  }

  stopListening(): void {
    this.retryTimer.cancelRetry();
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.subscriptions = [];
    this.currentCollections.clear();
    this.onStatus(false);
  }

  /** Restarts failed listeners without waiting for the backoff. */
  skipBackoff(): void {
    this.retryTimer.runScheduledRetry();
  }

  private handleUpdate(collection: CollectionName, update: CollectionUpdate): void {
    this.replica.applyCollectionUpdate(collection, update);
    const hasUnreadableRow = update.rows.some(({ row, deleted }) => row === null && !deleted);
    if (hasUnreadableRow) this.reportProblem({ type: 'corrupt-row', collection });
    if (update.isCurrent) this.currentCollections.add(collection);
    else this.currentCollections.delete(collection);
    const isCurrent = this.currentCollections.size === COLLECTION_NAMES.length;
    if (isCurrent) this.retryTimer.resetDelay();
    this.onStatus(isCurrent);
  }

  private handleError(): void {
    this.stopListening();
    this.retryTimer.scheduleRetry();
  }
}
