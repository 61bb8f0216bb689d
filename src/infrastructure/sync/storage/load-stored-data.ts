import chunk from 'lodash/chunk';
import mapValues from 'lodash/mapValues';
import type { CollectionName } from '@domain/household/collections';
import type { SyncProblem } from '@domain/household/household-repository';
import type { ServerRow } from '../row-version';
import type { DeviceStorage } from '../sync-ports';
import type { JournalRecord, StorageFormat, StoredEntry, SyncState } from './storage-format';

// On phones, multiGet removes duplicate keys in quadratic time.
const READ_BATCH_SIZE = 250;

export interface StoredData {
  state: SyncState;
  serverRows: ServerRow[];
  records: JournalRecord[];
}

async function readEntries(storage: DeviceStorage, format: StorageFormat): Promise<StoredEntry[]> {
  const keys = (await storage.getAllKeys()).filter((key) => format.isEntryKey(key));
  const entries: StoredEntry[] = [];
  for (const batch of chunk(keys.sort(), READ_BATCH_SIZE)) {
    for (const [key, json] of await storage.multiGet(batch)) {
      const entry = json === null ? null : format.decodeEntry(key, json);
      if (entry) entries.push(entry);
    }
  }
  return entries;
}

/** Reads one user's store. A corrupt entry is reported and removed. If a row is lost, all are fetched again. */
export async function loadStoredData(
  storage: DeviceStorage,
  format: StorageFormat,
  reportProblem: (problem: SyncProblem) => void,
): Promise<StoredData> {
  const data: StoredData = {
    state: { cursors: {}, rowCount: 0, clockOffsetMs: null, scanUsage: null },
    serverRows: [],
    records: [],
  };
  const corruptKeys = new Map<string, CollectionName | null>();
  try {
    for (const entry of await readEntries(storage, format)) {
      if (entry.type === 'state') data.state = entry.state;
      else if (entry.type === 'row') data.serverRows.push(entry.serverRow);
      else if (entry.type === 'journal') data.records.push(entry.record);
      else corruptKeys.set(entry.key, entry.collection);
    }
    for (const collection of new Set(corruptKeys.values()))
      reportProblem({ type: 'corrupt-row', collection });
    const rowCount = data.serverRows.length;
    if (corruptKeys.size > 0 || rowCount < data.state.rowCount) {
      data.state = { ...data.state, rowCount, cursors: mapValues(data.state.cursors, () => 0) };
    }
    if (corruptKeys.size > 0) {
      // The cursors are reset first, so that a kill between these two steps cannot lose a row.
      await storage.multiSet([format.encodeState(data.state)]);
      await storage.multiRemove([...corruptKeys.keys()]);
    }
  } catch {
    reportProblem({ type: 'storage-failed' });
  }
  return data;
}
