import isEqual from 'lodash/isEqual';

export interface RowGroup<Key extends string, Row> {
  key: Key;
  rows: readonly Row[];
}

export type ListEntry<Key extends string, Row> =
  | { type: 'header'; group: RowGroup<Key, Row> }
  | { type: 'row'; row: Row; groupKey: Key; isFirst: boolean; isLast: boolean };

/**
 * Returns a header and the rows of each non-empty group. An unchanged row gets its previous entry from
 * `entryCache`, because FlashList compares entries by identity.
 */
export function flattenGroups<Key extends string, Row extends object>(
  groups: readonly RowGroup<Key, Row>[],
  entryCache: WeakMap<Row, ListEntry<Key, Row>>,
): ListEntry<Key, Row>[] {
  function listRowEntries({ key, rows }: RowGroup<Key, Row>): ListEntry<Key, Row>[] {
    return rows.map((row, index) => {
      const entry = {
        type: 'row' as const,
        row,
        groupKey: key,
        isFirst: index === 0,
        isLast: index === rows.length - 1,
      };
      const cachedEntry = entryCache.get(row);
      if (cachedEntry && isEqual(cachedEntry, entry)) return cachedEntry;
      entryCache.set(row, entry);
      return entry;
    });
  }

  return groups
    .filter((group) => group.rows.length > 0)
    .flatMap((group) => [{ type: 'header' as const, group }, ...listRowEntries(group)]);
}
