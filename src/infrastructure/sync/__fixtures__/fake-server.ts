import type { Unsubscribe } from '@core/unsubscribe';
import type { CollectionName } from '@domain/household/collections';
import type { ScanUsage } from '@domain/scan/scan-usage';
import { getRowKey, type Row, type RowReference, type RowWrite, type ServerRow } from '../row-version';
import type { CollectionUpdate, RemoteObserver, RemoteStore } from '../sync-ports';

const MAX_CLOCK_LEAD_MS = 2 * 24 * 60 * 60 * 1000;

/** Applies the ordering rules of firestore.rules in memory. test/sync covers the real server. */
export class FakeServer {
  readonly rows = new Map<string, ServerRow>();
  readonly listeners = new Set<() => void>();
  readonly receivedWrites: RowWrite[] = [];
  scanUsage: ScanUsage | null = null;
  rowReadCount = 0;
  isTokenValid = true;
  isRefused = (_write: RowWrite): boolean => false;
  getWriteLatencyMs = (_write: RowWrite): number => 0;
  private lastSyncedAt = 0;

  storeRows(...versions: Omit<ServerRow, 'syncedAt'>[]): void {
    for (const version of versions) {
      this.lastSyncedAt = Math.max(Date.now() * 1000, this.lastSyncedAt + 1);
      this.rows.set(getRowKey(version), { ...structuredClone(version), syncedAt: this.lastSyncedAt });
    }
    this.notifyListeners();
  }

  getLiveRows(collection: CollectionName): (Row | null)[] {
    return [...this.rows.values()]
      .filter((version) => version.collection === collection && !version.deleted)
      .map((version) => version.row);
  }

  getChanges(collection: CollectionName, cursor: number): ServerRow[] {
    return [...this.rows.values()].filter((row) => row.collection === collection && row.syncedAt > cursor);
  }

  notifyListeners(): void {
    for (const listener of this.listeners) {
      setTimeout(() => this.listeners.has(listener) && listener());
    }
  }

  acceptsWrite(write: RowWrite): boolean {
    const storedAt = this.rows.get(getRowKey(write))?.updatedAt ?? 0;
    const latestAllowed = Math.max(Date.now() + MAX_CLOCK_LEAD_MS, storedAt + 1000);
    const isInOrder = write.updatedAt >= storedAt && write.updatedAt <= latestAllowed;
    return this.isTokenValid && isInOrder && !this.isRefused(write);
  }
}

export class FakeRemote implements RemoteStore {
  private isNetworkEnabled = true;

  constructor(private readonly server: FakeServer) {}

  observeCollection(
    collection: CollectionName,
    cursor: number,
    observer: RemoteObserver<CollectionUpdate>,
  ): Unsubscribe {
    const deliveredRows = new Set<ServerRow>();
    return this.addListener(() => {
      if (!this.server.isTokenValid) return observer.onError();
      const rows = this.server.getChanges(collection, cursor).filter((row) => !deliveredRows.has(row));
      for (const row of rows) deliveredRows.add(row);
      this.server.rowReadCount += rows.length;
      observer.onNext({ rows, isCurrent: true });
    });
  }

  async fetchChanges(collection: CollectionName, cursor: number): Promise<ServerRow[]> {
    this.assertAccess();
    const rows = this.server.getChanges(collection, cursor);
    this.server.rowReadCount += rows.length;
    return rows;
  }

  observeScanUsage(observer: RemoteObserver<ScanUsage | null>): Unsubscribe {
    return this.addListener(() => observer.onNext(this.server.scanUsage));
  }

  async writeRow(write: RowWrite): Promise<'accepted' | 'rejected'> {
    this.server.receivedWrites.push(write);
    await new Promise((resolve) => setTimeout(resolve, this.server.getWriteLatencyMs(write)));
    if (!this.server.acceptsWrite(write)) return 'rejected';
    this.server.storeRows(write);
    return 'accepted';
  }

  async fetchRow(reference: RowReference): Promise<ServerRow | null> {
    this.assertAccess();
    return this.server.rows.get(getRowKey(reference)) ?? null;
  }

  async fetchServerTime(): Promise<number> {
    this.assertAccess();
    return Date.now();
  }

  setNetworkEnabled(isEnabled: boolean): void {
    this.isNetworkEnabled = isEnabled;
  }

  private assertAccess(): void {
    if (!this.isNetworkEnabled) throw new Error('unavailable');
    if (!this.server.isTokenValid) throw new Error('permission-denied');
  }

  private addListener(listener: () => void): Unsubscribe {
    this.server.listeners.add(listener);
    this.server.notifyListeners();
    return () => this.server.listeners.delete(listener);
  }
}
