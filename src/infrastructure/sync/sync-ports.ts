import type { Unsubscribe } from '@core/unsubscribe';
import type { CollectionName } from '@domain/household/collections';
import type { ScanUsage } from '@domain/scan/scan-usage';
import type { RowReference, RowWrite, ServerRow } from './row-version';

/** The part of AsyncStorage that the engine uses. */
export interface DeviceStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** Receives a value that another browser tab has written to the shared storage. */
export type ExternalWriteListener = (key: string, value: string) => void;

export interface CollectionUpdate {
  rows: ServerRow[];
  /** True while the listener is connected and has caught up with the server. */
  isCurrent: boolean;
}

/** A listener ends after it calls `onError`. */
export interface RemoteObserver<Value> {
  onNext(value: Value): void;
  onError(): void;
}

/** One user's data on the server. */
export interface RemoteStore {
  /** Delivers the rows whose `syncedAt` is after `cursor`, and then every change. */
  observeCollection(
    collection: CollectionName,
    cursor: number,
    observer: RemoteObserver<CollectionUpdate>,
  ): Unsubscribe;
  /** Reads the rows whose `syncedAt` is after `cursor`. Rejects when the server cannot be read. */
  fetchChanges(collection: CollectionName, cursor: number): Promise<ServerRow[]>;
  observeScanUsage(observer: RemoteObserver<ScanUsage | null>): Unsubscribe;
  /** Stays pending while the server is unreachable. */
  writeRow(write: RowWrite): Promise<'accepted' | 'rejected'>;
  /** Resolves to null when the row does not exist, and rejects when it cannot be read from the server. */
  fetchRow(reference: RowReference): Promise<ServerRow | null>;
  /** Resolves to a server time during the call, in epoch milliseconds. Rejects if the user may not write. */
  fetchServerTime(): Promise<number>;
  setNetworkEnabled(isEnabled: boolean): void;
}
