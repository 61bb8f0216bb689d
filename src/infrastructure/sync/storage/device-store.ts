import chunk from 'lodash/chunk';
import noop from 'lodash/noop';
import partition from 'lodash/partition';
import { createFailure, createSuccess, type Result } from '@core/result';
import type { KeyValueStore } from '@domain/device/key-value-store';
import type { RowReference, ServerRow } from '../row-version';
import type { DeviceStorage } from '../sync-ports';
import type { JournalRecord, StorageFormat, SyncState } from './storage-format';

const WRITE_BATCH_SIZE = 250;

interface Checkpoint {
  serverRows?: readonly ServerRow[];
  evictedRows?: readonly RowReference[];
  /** A record without writes is removed. */
  records?: readonly JournalRecord[];
  state: SyncState;
}

/** Removes `savedEntries` from `buffer`, except those that were replaced while they were being saved. */
function removeSavedEntries<Value>(buffer: Map<string, Value>, savedEntries: [string, Value][]): void {
  for (const [key, value] of savedEntries) {
    if (buffer.get(key) === value) buffer.delete(key);
  }
}

/** Writes one user's store, one operation at a time and in an order that is safe to interrupt. */
export class DeviceStore {
  /** By storage key. A null value is a key to remove. */
  private readonly unsavedRows = new Map<string, ServerRow | null>();
  private readonly unsavedRecords = new Map<string, JournalRecord | null>();
  private unsavedState: SyncState | null = null;
  private lastOperation: Promise<unknown> = Promise.resolve();
  private hasCheckpointFailed = false;
  private isClosed = false;
  private isErased = false;

  readonly drafts: KeyValueStore = {
    getItem: async (name) => {
      const [entry] = await this.enqueueOperation(() =>
        this.storage.multiGet([this.format.getDraftKey(name)]),
      );
      return entry?.[1] ?? null;
    },
    setItem: async (name, value) => {
      if (this.isErased) return;
      await this.enqueueOperation(() => this.storage.multiSet([[this.format.getDraftKey(name), value]]));
    },
    removeItem: (name) =>
      this.enqueueOperation(() => this.storage.multiRemove([this.format.getDraftKey(name)])),
  };

  constructor(
    private readonly storage: DeviceStorage,
    private readonly format: StorageFormat,
    /** Called for the first of consecutive checkpoint failures. */
    private readonly onCheckpointFailure: () => void,
  ) {}

  /** A record is a single key, so it is stored whole or not at all. */
  async appendRecord(record: JournalRecord): Promise<Result<void, { type: 'storage-failed' }>> {
    if (this.isClosed) return createFailure({ type: 'storage-failed' });
    try {
      await this.enqueueOperation(() => this.storage.multiSet([this.format.encodeJournalRecord(record)]));
      return createSuccess(undefined);
    } catch {
      return createFailure({ type: 'storage-failed' });
    }
  }

  /** Saves in the background. Whatever fails is saved again with the next checkpoint. */
  saveCheckpoint({ serverRows = [], evictedRows = [], records = [], state }: Checkpoint): void {
    if (this.isClosed) return;
    for (const serverRow of serverRows) this.unsavedRows.set(this.format.getRowKey(serverRow), serverRow);
    for (const reference of evictedRows) this.unsavedRows.set(this.format.getRowKey(reference), null);
    for (const record of records) {
      this.unsavedRecords.set(this.format.getJournalKey(record.id), record.writes.length > 0 ? record : null);
    }
    this.unsavedState = state;
    void this.enqueueOperation(() => this.writeUnsavedData());
  }

  async waitUntilIdle(): Promise<void> {
    await this.lastOperation;
  }

  close(): Promise<void> {
    this.isClosed = true;
    return this.waitUntilIdle();
  }

  /** Removes this user's keys of every format version. */
  eraseData(): Promise<void> {
    this.isClosed = true;
    this.isErased = true;
    return this.enqueueOperation(async () => {
      const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.format.userPrefix));
      if (keys.length > 0) await this.storage.multiRemove(keys);
    });
  }

  private enqueueOperation<Value>(operation: () => Promise<Value>): Promise<Value> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(noop);
    return result;
  }

  /** Rows come first, because the cursors and the shortened journal both assume that they are stored. */
  private async writeUnsavedData(): Promise<void> {
    const state = this.unsavedState;
    if (!state) return;
    this.unsavedState = null;
    const rows = [...this.unsavedRows];
    const records = [...this.unsavedRecords];
    try {
      await this.writeEntries(this.unsavedRows, rows, (row) => this.format.encodeServerRow(row));
      await this.writeEntries(this.unsavedRecords, records, (record) =>
        this.format.encodeJournalRecord(record),
      );
      await this.storage.multiSet([this.format.encodeState(state)]);
      this.hasCheckpointFailed = false;
    } catch {
      if (!this.hasCheckpointFailed) this.onCheckpointFailure();
      this.hasCheckpointFailed = true;
    }
  }

  /** Removals come first, because they free space. AsyncStorage rejects an empty batch. */
  private async writeEntries<Value>(
    buffer: Map<string, Value | null>,
    entries: [string, Value | null][],
    encodeValue: (value: Value) => [string, string],
  ): Promise<void> {
    const [updates, removals] = partition(entries, (entry): entry is [string, Value] => entry[1] !== null);
    for (const batch of chunk(removals, WRITE_BATCH_SIZE)) {
      await this.storage.multiRemove(batch.map(([key]) => key));
      removeSavedEntries(buffer, batch);
    }
    for (const batch of chunk(updates, WRITE_BATCH_SIZE)) {
      await this.storage.multiSet(batch.map(([, value]) => encodeValue(value)));
      removeSavedEntries(buffer, batch);
    }
  }
}
