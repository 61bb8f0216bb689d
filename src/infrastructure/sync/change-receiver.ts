import type { Unsubscribe } from '@core/unsubscribe';
import type { CollectionName } from '@domain/household/collections';
import { observeCollectionChanges } from './observe-collection-changes';
import { RetryTimer } from './retry-timer';
import { COLLECTION_NAMES } from './row-version';
import type { SyncContext } from './sync-context';
import type { CollectionUpdate } from './sync-ports';

/** Listens to every collection and the scan counter, and restarts the listeners after a failure. */
export class ChangeReceiver {
  private readonly caughtUpCollections = new Set<CollectionName>();
  private readonly retryTimer = new RetryTimer(() => this.startListening());
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly context: SyncContext,
    /** Receives true once every collection has caught up with the server, and false when listening stops. */
    private readonly onStatus: (hasCaughtUp: boolean) => void,
  ) {}

  startListening(): void {
    if (this.subscriptions.length > 0) return;
    this.retryTimer.cancelRetry();
    const { replica, remote } = this.context;
    const onError = (): void => this.handleError();
    this.subscriptions = [
      ...COLLECTION_NAMES.map((collection) =>
        observeCollectionChanges(collection, this.context, {
          onNext: (update) => this.handleUpdate(collection, update),
          onError,
        }),
      ),
      remote.observeScanUsage({ onNext: (scanUsage) => replica.updateState({ scanUsage }), onError }),
    ];
  }

  stopListening(): void {
    this.retryTimer.cancelRetry();
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.subscriptions = [];
    this.caughtUpCollections.clear();
    this.onStatus(false);
  }

  /** Restarts failed listeners without waiting for the backoff. */
  skipBackoff(): void {
    this.retryTimer.runScheduledRetry();
  }

  private handleUpdate(collection: CollectionName, { rows, isCurrent }: CollectionUpdate): void {
    const hasUnreadableRow = rows.some(({ row, deleted }) => row === null && !deleted);
    if (hasUnreadableRow) this.context.reportProblem({ type: 'corrupt-row', collection });
    if (!isCurrent) return;
    this.caughtUpCollections.add(collection);
    if (this.caughtUpCollections.size < COLLECTION_NAMES.length) return;
    this.retryTimer.resetDelay();
    this.onStatus(true);
  }

  private handleError(): void {
    this.stopListening();
    this.retryTimer.scheduleRetry();
  }
}
