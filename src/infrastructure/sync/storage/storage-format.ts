import * as z from 'zod';
import type { CollectionName } from '@domain/household/collections';
import { parseRow } from '@domain/household/parse-row';
import { scanUsageSchema } from '@domain/scan/scan-usage';
import {
  COLLECTION_NAMES,
  getRowKey,
  type RowReference,
  type RowWrite,
  type ServerRow,
} from '../row-version';

/** Part of every key, so that a release never reads or overwrites a store in another format. */
const FORMAT_VERSION = 1;

const versionSchema = z.object({ updatedAt: z.number(), deleted: z.boolean(), row: z.unknown() });
const serverRowSchema = versionSchema.extend({
  syncedAt: z.number(),
  unreadableData: z.unknown().optional(),
});
const writesSchema = z.array(versionSchema.extend({ collection: z.enum(COLLECTION_NAMES), id: z.string() }));
const syncStateSchema = z.object({
  /** A collection has no cursor until it has been received once. */
  cursors: z.partialRecord(z.enum(COLLECTION_NAMES), z.int().nonnegative()),
  /** The number of stored rows that the cursors assume, tombstones included. */
  rowCount: z.int().nonnegative(),
  /** Server time minus device time. Null until it has been measured. */
  clockOffsetMs: z.int().nullable(),
  scanUsage: scanUsageSchema.nullable(),
});

export type SyncState = z.infer<typeof syncStateSchema>;

/** The unconfirmed writes of one user action. */
export interface JournalRecord {
  id: string;
  writes: RowWrite[];
}

export type StoredEntry =
  | { type: 'state'; state: SyncState }
  | { type: 'row'; serverRow: ServerRow }
  | { type: 'journal'; record: JournalRecord }
  | { type: 'corrupt'; key: string; collection: CollectionName | null };

function parseJson<Value>(schema: z.ZodType<Value>, json: string): Value | undefined {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

function decodeServerRow(reference: RowReference, json: string): StoredEntry | undefined {
  const stored = parseJson(serverRowSchema, json);
  if (!stored) return undefined;
  const row = parseRow(reference.collection, stored.row ?? stored.unreadableData);
  const isCorrupt = row === null && stored.row !== null;
  return isCorrupt ? undefined : { type: 'row', serverRow: { ...stored, ...reference, row } };
}

function decodeJournalRecord(id: string, json: string): StoredEntry | undefined {
  const storedWrites = parseJson(writesSchema, json);
  if (!storedWrites) return undefined;
  const writes: RowWrite[] = [];
  for (const storedWrite of storedWrites) {
    const row = parseRow(storedWrite.collection, storedWrite.row);
    if (!row) return undefined;
    writes.push({ ...storedWrite, row });
  }
  return { type: 'journal', record: { id, writes } };
}

function decodeState(json: string): StoredEntry | undefined {
  const state = parseJson(syncStateSchema, json);
  return state && { type: 'state', state };
}

/** The keys and values of one user's store. */
export class StorageFormat {
  /** The prefix of this user's keys in every format version. */
  readonly userPrefix: string;
  private readonly prefix: string;

  constructor(userId: string) {
    this.userPrefix = `rummage/${encodeURIComponent(userId)}/`;
    this.prefix = `${this.userPrefix}v${FORMAT_VERSION}/`;
  }

  getRowKey(reference: RowReference): string {
    return `${this.prefix}row/${getRowKey(reference)}`;
  }

  getJournalKey(recordId: string): string {
    return `${this.prefix}journal/${recordId}`;
  }

  getDraftKey(draftName: string): string {
    return `${this.prefix}draft/${draftName}`;
  }

  /** True for the keys that `decodeEntry` accepts. */
  isEntryKey(key: string): boolean {
    return key.startsWith(this.prefix) && /^(state$|row\/|journal\/)/.test(key.slice(this.prefix.length));
  }

  encodeState(state: SyncState): [string, string] {
    return [`${this.prefix}state`, JSON.stringify(state)];
  }

  encodeServerRow({ collection, id, ...stored }: ServerRow): [string, string] {
    return [this.getRowKey({ collection, id }), JSON.stringify(stored)];
  }

  encodeJournalRecord({ id, writes }: JournalRecord): [string, string] {
    return [this.getJournalKey(id), JSON.stringify(writes)];
  }

  /** Returns null for a row of a collection that this release does not know. */
  decodeEntry(key: string, json: string): StoredEntry | null {
    const [type, name = '', id = ''] = key.slice(this.prefix.length).split('/');
    if (type === 'state') return decodeState(json) ?? { type: 'corrupt', key, collection: null };
    if (type === 'journal')
      return decodeJournalRecord(name, json) ?? { type: 'corrupt', key, collection: null };
    const collection = COLLECTION_NAMES.find((collectionName) => collectionName === name);
    if (!collection) return null;
    return decodeServerRow({ collection, id }, json) ?? { type: 'corrupt', key, collection };
  }
}
