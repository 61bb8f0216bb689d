import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { SPACE } from '@presentation/base/theme/tokens';
import { CardSegment } from '@presentation/base/widgets/card';
import { flattenGroups, type ListEntry, type RowGroup } from './flatten-groups';
import { EntryCountContext, ListCell } from './list-cell';

/** The distance beyond the viewport within which rows are mounted. FlashList's default on the web is 500. */
const DRAW_DISTANCE = 150;

interface GroupedListProps<Key extends string, Row> {
  groups: readonly RowGroup<Key, Row>[];
  /** While both functions keep their identity, a change of `groups` renders only the changed rows. */
  renderGroupHeader: (group: RowGroup<Key, Row>) => ReactElement;
  renderRow: (row: Row, groupKey: Key) => ReactElement;
  header?: ReactElement | null;
  /** Room at the end for buttons that float over the list. */
  bottomPadding?: number;
}

/** A virtualized list that draws each non-empty group as a card under its header. Row views are recycled. */
export function GroupedList<Key extends string, Row extends { id: string }>({
  groups,
  renderGroupHeader,
  renderRow,
  header,
  bottomPadding = SPACE.xxl,
}: GroupedListProps<Key, Row>): ReactElement {
  const [entryCache] = useState(() => new WeakMap<Row, ListEntry<Key, Row>>());
  const entries = useMemo(() => flattenGroups(groups, entryCache), [groups, entryCache]);
  const entryCountRef = useRef(entries.length);
  useLayoutEffect(() => {
    entryCountRef.current = entries.length;
  }, [entries]);

  const renderEntry: ListRenderItem<ListEntry<Key, Row>> = useCallback(
    ({ item: entry }) =>
      entry.type === 'header' ? (
        renderGroupHeader(entry.group)
      ) : (
        <CardSegment isFirst={entry.isFirst} isLast={entry.isLast}>
          {renderRow(entry.row, entry.groupKey)}
        </CardSegment>
      ),
    [renderGroupHeader, renderRow],
  );

  return (
    <EntryCountContext value={entryCountRef}>
      <FlashList
        data={entries}
        keyExtractor={(entry) => (entry.type === 'header' ? entry.group.key : entry.row.id)}
        getItemType={(entry) => entry.type}
        renderItem={renderEntry}
        CellRendererComponent={ListCell}
        drawDistance={DRAW_DISTANCE}
        ListHeaderComponent={header}
        // Otherwise the list would follow a row that moves to another group.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        // The keyboard covers the tab bar. A browser would also blur the field on a programmatic scroll.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        contentContainerStyle={{ paddingHorizontal: SPACE.lg, paddingBottom: bottomPadding }}
      />
    </EntryCountContext>
  );
}
