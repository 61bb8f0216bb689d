import sortBy from 'lodash/sortBy';
import type { CollectionName } from '@domain/household/collections';
import { getRowKey, type RowReference, type ServerRow } from '../row-version';

/** The server keeps every tombstone and refuses older edits itself, so a device needs only recent ones. */
export const MAX_TOMBSTONES_PER_COLLECTION = 500;

/** Only the content of a deleted inventory row is ever read, as `pastInventory`. */
function dropUnusedContent(serverRow: ServerRow): ServerRow {
  const isContentUsed = !serverRow.deleted || serverRow.collection === 'inventory';
  return isContentUsed ? serverRow : { ...serverRow, row: null, unreadableData: undefined };
}

/** The latest version of each row that this device has read from the server. */
export class ServerCopy {
  private readonly rows = new Map<string, ServerRow>();

  getRow(reference: RowReference): ServerRow | undefined {
    return this.rows.get(getRowKey(reference));
  }

  countRows(): number {
    return this.rows.size;
  }

  /**
   * Keeps whichever version the server committed last, and returns it. The rules make `updatedAt` follow
   * the commit order, which `syncedAt`, a request time, does not. On a tie, the later read wins.
   */
  mergeRow(incoming: ServerRow): ServerRow {
    const known = this.getRow(incoming);
    if (known && known.updatedAt > incoming.updatedAt) return known;
    const merged = dropUnusedContent(incoming);
    this.rows.set(getRowKey(merged), merged);
    return merged;
  }

  /** Removes and returns the oldest tombstones of `collection` above the limit. */
  evictTombstones(collection: CollectionName): ServerRow[] {
    const tombstones = [...this.rows.values()].filter((row) => row.deleted && row.collection === collection);
    const evicted = sortBy(tombstones, (row) => row.syncedAt).slice(0, -MAX_TOMBSTONES_PER_COLLECTION);
    for (const tombstone of evicted) this.rows.delete(getRowKey(tombstone));
    return evicted;
  }
}
