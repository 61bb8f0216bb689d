import type { Result } from '@core/result';
import type { Unsubscribe } from '@core/unsubscribe';
import type { KeyValueStore } from '@domain/device/key-value-store';
import type { InventoryItem } from '@domain/inventory/inventory-item';
import type { ScanUsage } from '@domain/scan/scan-usage';
import type { CollectionName, HouseholdRows } from './collections';
import type { RowChange } from './row-change';

/** Each array and each row keeps its identity until it changes. */
export interface HouseholdSnapshot extends HouseholdRows {
  /** Deleted inventory rows: the record of what this household has kept before. */
  readonly pastInventory: readonly InventoryItem[];
  readonly scanUsage: ScanUsage | null;
  /** True once a profile exists on the device, or the server has confirmed that there is none. */
  readonly isProfileResolved: boolean;
  /** True once this device has received every collection from the server at least once. */
  readonly hasCompletedInitialSync: boolean;
  readonly pendingWriteCount: number;
}

export type CommitFailure =
  | { type: 'storage-failed' }
  | { type: 'invalid-row'; collection: CollectionName }
  | { type: 'row-limit'; collection: CollectionName; limit: number };

/** A background failure that the user must be told about. `rowLabel` is the row's name or title. */
export type SyncProblem =
  | { type: 'write-refused'; collection: CollectionName; rowLabel: string | null }
  | { type: 'corrupt-row'; collection: CollectionName | null }
  | { type: 'storage-failed' };

/** One user's rows on this device, kept in sync with the server. */
export interface HouseholdRepository {
  getSnapshot(): HouseholdSnapshot;
  observeSnapshot(listener: (snapshot: HouseholdSnapshot) => void): Unsubscribe;
  /** Problems that occurred before the first listener was added are delivered to it. */
  observeProblems(listener: (problem: SyncProblem) => void): Unsubscribe;
  /**
   * Applies all of `changes` or none. The snapshot changes synchronously. The promise resolves once the
   * changes are stored on the device, without waiting for the server; a failure rolls the snapshot back.
   */
  commitChanges(changes: readonly RowChange[]): Promise<Result<void, CommitFailure>>;
  /** Resolves to true once the outbox is empty, or to false after `timeoutMs`. */
  flushOutbox(timeoutMs: number): Promise<boolean>;
  /** The device's clock corrected by its last known offset from the server's, in milliseconds. */
  getCurrentTime(): number;
  /** This user's device-only values, such as form drafts. `eraseDeviceData` removes them too. */
  readonly drafts: KeyValueStore;
  /** Stops syncing and keeps the stored data. */
  close(): Promise<void>;
  /** Stops syncing and removes everything stored for this user. Later writes to `drafts` are ignored. */
  eraseDeviceData(): Promise<void>;
}
