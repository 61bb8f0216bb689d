import { type DocumentData, serverTimestamp, Timestamp } from 'firebase/firestore';
import cloneDeepWith from 'lodash/cloneDeepWith';
import * as z from 'zod';
import { parseRow } from '@domain/household/parse-row';
import { type ScanUsage, scanUsageSchema } from '@domain/scan/scan-usage';
import type { RowReference, RowWrite, ServerRow } from '../row-version';

const MICROSECONDS_PER_SECOND = 1_000_000;
const TIMESTAMP_FIELDS = ['createdAt', 'savedAt'];
/** With the u flag, a complete surrogate pair is one code point outside this range. */
const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;

export function toEpochMilliseconds(timestamp: Timestamp): number {
  return Math.floor(timestamp.toMillis());
}

function toEpochMicroseconds({ seconds, nanoseconds }: Timestamp): number {
  return seconds * MICROSECONDS_PER_SECOND + Math.floor(nanoseconds / 1000);
}

export function fromEpochMicroseconds(microseconds: number): Timestamp {
  const seconds = Math.floor(microseconds / MICROSECONDS_PER_SECOND);
  return new Timestamp(seconds, (microseconds % MICROSECONDS_PER_SECOND) * 1000);
}

const firestoreTimestampSchema = z.instanceof(Timestamp);
const syncFieldsSchema = z.object({
  updatedAt: firestoreTimestampSchema.transform(toEpochMilliseconds),
  syncedAt: firestoreTimestampSchema.transform(toEpochMicroseconds),
  deleted: z.boolean(),
});
const scanUsageDocumentSchema = scanUsageSchema.extend({
  resetsAt: firestoreTimestampSchema.transform(toEpochMilliseconds),
});

/** Half of an emoji, left by truncated input, has no UTF-8 encoding. */
function replaceLoneSurrogates(value: unknown): string | undefined {
  return typeof value === 'string' ? value.replace(LONE_SURROGATE, '\uFFFD') : undefined;
}

export function encodeRowDocument({ row, updatedAt, deleted }: RowWrite, userId: string): DocumentData {
  const fields: DocumentData = cloneDeepWith(row, replaceLoneSurrogates);
  for (const field of TIMESTAMP_FIELDS) {
    if (field in fields) fields[field] = Timestamp.fromMillis(fields[field]);
  }
  return {
    ...fields,
    userId,
    updatedAt: Timestamp.fromMillis(updatedAt),
    deleted,
    syncedAt: serverTimestamp(),
  };
}

/** Returns null when `data` is undefined or lacks the sync fields. */
export function decodeRowDocument(reference: RowReference, data: DocumentData | undefined): ServerRow | null {
  const syncFields = syncFieldsSchema.safeParse(data).data;
  if (!syncFields) return null;
  const row = parseRow(reference.collection, data);
  return { ...reference, ...syncFields, row, unreadableData: row ? undefined : data };
}

export function decodeScanUsage(data: DocumentData | undefined): ScanUsage | null {
  return scanUsageDocumentSchema.safeParse(data).data ?? null;
}
