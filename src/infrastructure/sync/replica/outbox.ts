import { getRowKey, type RowReference, type RowWrite } from '../row-version';
import type { JournalRecord } from '../storage/storage-format';

interface OutboxEntry {
  write: RowWrite;
  recordId: string;
}

/** The record id breaks a tie, so that two browser tabs keep the same one of two writes. */
function isNewerEntry(entry: OutboxEntry, other: OutboxEntry): boolean {
  if (entry.write.updatedAt === other.write.updatedAt) return entry.recordId > other.recordId;
  return entry.write.updatedAt > other.write.updatedAt;
}

/** The newest unconfirmed write of each row, and the journal record that stores it. */
export class Outbox {
  private readonly entries = new Map<string, OutboxEntry>();
  private readonly changedRecordIds = new Set<string>();

  getWrite(reference: RowReference): RowWrite | undefined {
    return this.entries.get(getRowKey(reference))?.write;
  }

  getWrites(): RowWrite[] {
    return Array.from(this.entries.values(), (entry) => entry.write);
  }

  getRowKeys(): string[] {
    return [...this.entries.keys()];
  }

  addRecord(record: JournalRecord): void {
    for (const write of record.writes) this.addEntry({ write, recordId: record.id });
  }

  /** Replaces the queued write of the same row, in the same record. */
  replaceWrite(write: RowWrite): void {
    const entry = this.entries.get(getRowKey(write));
    if (!entry) return;
    entry.write = write;
    this.changedRecordIds.add(entry.recordId);
  }

  removeWrite(reference: RowReference): void {
    const entry = this.entries.get(getRowKey(reference));
    if (!entry) return;
    this.entries.delete(getRowKey(reference));
    this.changedRecordIds.add(entry.recordId);
  }

  /** Returns the records that have changed since the last call, each with its remaining writes. */
  takeChangedRecords(): JournalRecord[] {
    const writesByRecordId = new Map<string, RowWrite[]>();
    for (const recordId of this.changedRecordIds) writesByRecordId.set(recordId, []);
    for (const { write, recordId } of this.entries.values()) writesByRecordId.get(recordId)?.push(write);
    this.changedRecordIds.clear();
    return Array.from(writesByRecordId, ([id, writes]) => ({ id, writes }));
  }

  private addEntry(entry: OutboxEntry): void {
    const key = getRowKey(entry.write);
    const queued = this.entries.get(key);
    if (!queued) {
      this.entries.set(key, entry);
    } else if (queued.recordId !== entry.recordId) {
      const [newer, older] = isNewerEntry(entry, queued) ? [entry, queued] : [queued, entry];
      this.entries.set(key, newer);
      this.changedRecordIds.add(older.recordId);
    }
  }
}
