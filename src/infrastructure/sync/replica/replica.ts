import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Result } from '@core/result';
import type { CollectionName } from '@domain/household/collections';
import type { CommitFailure, HouseholdSnapshot } from '@domain/household/household-repository';
import { PROFILE_ID } from '@domain/profile/profile';
import {
  COLLECTION_NAMES,
  getRowKey,
  type RowReference,
  type RowVersion,
  type RowWrite,
  type ServerRow,
} from '../row-version';
import type { DeviceStore } from '../storage/device-store';
import type { StoredData } from '../storage/load-stored-data';
import type { JournalRecord, SyncState } from '../storage/storage-format';
import { Outbox } from './outbox';
import { ServerCopy } from './server-copy';
import { VisibleRows } from './visible-rows';

/** This device's copy of a household: the server's rows, overlaid with the unconfirmed local writes. */
export class Replica {
  readonly snapshots: StoreApi<HouseholdSnapshot>;
  private readonly serverCopy = new ServerCopy();
  private readonly outbox = new Outbox();
  /** Writes that are visible but not stored yet, by row key. They are not sent, so they can be rolled back. */
  private readonly stagedWrites = new Map<string, RowWrite>();
  private readonly visibleRows = new VisibleRows();
  private state: SyncState;
  /** Not stored: another device may create the profile between two launches of this one. */
  private hasServerConfirmedProfile = false;

  constructor(
    private readonly store: DeviceStore,
    { state, serverRows, records }: StoredData,
  ) {
    this.state = state;
    for (const serverRow of serverRows) this.serverCopy.mergeRow(serverRow);
    for (const record of records) this.outbox.addRecord(record);
    this.reconcileRows([...serverRows, ...this.outbox.getWrites()]);
    this.snapshots = createStore(() => this.buildSnapshot());
    this.saveJournal();
  }

  getState(): SyncState {
    return this.state;
  }

  getCursor(collection: CollectionName): number {
    return this.state.cursors[collection] ?? 0;
  }

  getVersion(reference: RowReference): RowVersion | undefined {
    const stagedWrite = this.stagedWrites.get(getRowKey(reference));
    return stagedWrite ?? this.outbox.getWrite(reference) ?? this.getServerRow(reference);
  }

  getServerRow(reference: RowReference): ServerRow | undefined {
    return this.serverCopy.getRow(reference);
  }

  getQueuedWrites(): RowWrite[] {
    return this.outbox.getWrites();
  }

  isQueued(write: RowWrite): boolean {
    return this.outbox.getWrite(write) === write;
  }

  /** Shows the record's writes at once, and rolls them back if the record cannot be stored. */
  async commitRecord(record: JournalRecord): Promise<Result<void, CommitFailure>> {
    for (const write of record.writes) this.stagedWrites.set(getRowKey(write), write);
    this.publishRows(record.writes);
    const result = await this.store.appendRecord(record);
    if (result.ok) this.outbox.addRecord(record);
    for (const write of record.writes) {
      if (this.stagedWrites.get(getRowKey(write)) === write) this.stagedWrites.delete(getRowKey(write));
    }
    this.publishRows(record.writes);
    this.saveJournal();
    return result;
  }

  /** Resolves once the journal has been updated. */
  replaceWrites(writes: RowWrite[]): Promise<void> {
    for (const write of writes) this.outbox.replaceWrite(write);
    this.saveJournal();
    return this.store.waitUntilIdle();
  }

  discardWrite(write: RowWrite): void {
    this.outbox.removeWrite(write);
    this.publishRows([write]);
    this.saveJournal();
  }

  /** Records that every row of `collection` with a `syncedAt` up to `cursor` has been merged. */
  advanceCursor(collection: CollectionName, cursor: number): void {
    if (collection === 'profile') this.hasServerConfirmedProfile = true;
    this.updateState({
      cursors: { ...this.state.cursors, [collection]: Math.max(cursor, this.getCursor(collection)) },
    });
  }

  mergeServerRows(incomingRows: ServerRow[]): void {
    const serverRows = incomingRows.map((row) => this.serverCopy.mergeRow(row));
    for (const serverRow of serverRows) this.settleWrite(serverRow);
    const collections = uniq(serverRows.filter((row) => row.deleted).map((row) => row.collection));
    const evictedRows = collections.flatMap((collection) => this.serverCopy.evictTombstones(collection));
    if (serverRows.length > 0) {
      this.state = { ...this.state, rowCount: this.serverCopy.countRows() };
      const records = this.outbox.takeChangedRecords();
      this.store.saveCheckpoint({ serverRows, evictedRows, records, state: this.state });
    }
    this.publishRows([...serverRows, ...evictedRows]);
  }

  updateState(changes: Partial<SyncState>): void {
    const state = { ...this.state, ...changes };
    if (!isEqual(state, this.state)) {
      this.state = state;
      this.store.saveCheckpoint({ state });
    }
    this.publishRows([]);
  }

  /** Shows and queues a record that another browser tab has stored. */
  adoptRecord(record: JournalRecord): void {
    this.outbox.addRecord(record);
    this.publishRows(record.writes);
    this.saveJournal();
  }

  /** Merges a row that another browser tab has stored. If this tab's version is later, it is stored again. */
  adoptServerRow(serverRow: ServerRow): void {
    if (this.getServerRow(serverRow)?.updatedAt !== serverRow.updatedAt) this.mergeServerRows([serverRow]);
  }

  /** Removes the queued write that `serverRow` confirms or supersedes. The server's row wins a tie. */
  private settleWrite(serverRow: ServerRow): void {
    const write = this.outbox.getWrite(serverRow);
    if (write && write.updatedAt <= serverRow.updatedAt) this.outbox.removeWrite(write);
  }

  private reconcileRows(references: RowReference[]): void {
    for (const reference of references) {
      const serverRow = this.getServerRow(reference);
      if (serverRow) this.settleWrite(serverRow);
      this.visibleRows.setVersion(reference, this.getVersion(reference));
    }
  }

  private publishRows(references: RowReference[]): void {
    this.reconcileRows(references);
    const snapshot = this.buildSnapshot();
    if (!shallow(snapshot, this.snapshots.getState())) this.snapshots.setState(snapshot, true);
  }

  private saveJournal(): void {
    const records = this.outbox.takeChangedRecords();
    if (records.length === 0) return;
    this.store.saveCheckpoint({ records, state: this.state });
  }

  private buildSnapshot(): HouseholdSnapshot {
    const rows = this.visibleRows.getRows();
    const profile = this.getVersion({ collection: 'profile', id: PROFILE_ID });
    const isProfileAbsent = this.hasServerConfirmedProfile && (!profile || profile.deleted);
    return {
      ...rows,
      scanUsage: this.state.scanUsage,
      isProfileResolved: rows.profile.length > 0 || isProfileAbsent,
      hasCompletedInitialSync: COLLECTION_NAMES.every((name) => name in this.state.cursors),
      pendingWriteCount: new Set([...this.outbox.getRowKeys(), ...this.stagedWrites.keys()]).size,
    };
  }
}
