import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { SPACE } from '@presentation/base/theme/tokens';
import { CardSegment } from '@presentation/base/widgets/card';

/** The distance beyond the viewport within which rows are mounted. FlashList's default on the web is 500. */
const DRAW_DISTANCE = 150;

export interface RowGroup<Key extends string, Row> {
  key: Key;
  rows: readonly Row[];
}

type ListEntry<Key extends string, Row> =
  | { type: 'header'; group: RowGroup<Key, Row> }
  | { type: 'row'; row: Row; isFirst: boolean; isLast: boolean };

function flattenGroups<Key extends string, Row>(
  groups: readonly RowGroup<Key, Row>[],
): ListEntry<Key, Row>[] {
  return groups
    .filter((group) => group.rows.length > 0)
    .flatMap((group) => [
      { type: 'header' as const, group },
      ...group.rows.map((row, index) => ({
        type: 'row' as const,
        row,
        isFirst: index === 0,
        isLast: index === group.rows.length - 1,
      })),
    ]);
}

interface GroupedListProps<Key extends string, Row> {
  groups: readonly RowGroup<Key, Row>[];
  renderGroupHeader: (group: RowGroup<Key, Row>) => ReactElement;
  renderRow: (row: Row) => ReactElement;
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
  const entries = useMemo(() => flattenGroups(groups), [groups]);

  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => (entry.type === 'header' ? entry.group.key : entry.row.id)}
      getItemType={(entry) => entry.type}
      renderItem={({ item: entry }) =>
        entry.type === 'header' ? (
          renderGroupHeader(entry.group)
        ) : (
          <CardSegment isFirst={entry.isFirst} isLast={entry.isLast}>
            {renderRow(entry.row)}
          </CardSegment>
        )
      }
      drawDistance={DRAW_DISTANCE}
      ListHeaderComponent={header}
      // Otherwise the list would follow a row that moves to another group.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      // The keyboard covers the tab bar. A browser would also blur the field on a programmatic scroll.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={{ paddingHorizontal: SPACE.lg, paddingBottom: bottomPadding }}
    />
  );
}
