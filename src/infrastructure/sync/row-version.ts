import type { CollectionName, RowTypes } from '@domain/household/collections';

export const COLLECTION_NAMES = [
  'profile',
  'inventory',
  'recipes',
  'favorites',
  'plan',
  'shopping',
] as const satisfies readonly CollectionName[];

export type Row = RowTypes[CollectionName];

/** `id` is the document id. It equals the row's `id` field, except that the profile's is always "main". */
export interface RowReference {
  collection: CollectionName;
  id: string;
}

export interface RowVersion extends RowReference {
  /** The time of the edit, in epoch milliseconds. */
  updatedAt: number;
  deleted: boolean;
  /** Null when the content is unreadable, or belongs to a tombstone that does not need it. */
  row: Row | null;
}

/** A local edit that the server has not confirmed. */
export interface RowWrite extends RowVersion {
  row: Row;
}

/** A version that was read from the server. */
export interface ServerRow extends RowVersion {
  /** The time at which the server stored this version, in epoch microseconds. */
  syncedAt: number;
  /** Content that this release cannot parse, kept for a later release that can. */
  unreadableData?: unknown;
}

export function getRowKey({ collection, id }: RowReference): string {
  return `${collection}/${id}`;
}

/** Returns the `updatedAt` of an edit made at `now`, which is always later than the version it edits. */
export function getEditTimestamp(now: number, editedVersion: RowVersion | undefined): number {
  return Math.max(now, (editedVersion?.updatedAt ?? 0) + 1);
}
