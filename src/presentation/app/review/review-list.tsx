import partition from 'lodash/partition';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { setRowsKept } from '@domain/scan/edit-session';
import { isUnsureRow, type ScanSession } from '@domain/scan/scan-session';
import { useScrollToView } from '@presentation/base/hooks/use-scroll-to-view';
import { ScreenScrollView } from '@presentation/base/layout/screen';
import { SIZE } from '@presentation/base/theme/tokens';
import { RowCard } from '@presentation/base/widgets/card';
import { Chip } from '@presentation/base/widgets/chip';
import { SectionHeader } from '@presentation/base/widgets/section-header';
import { strings } from '@presentation/i18n/strings';
import { DetectionRow } from './rows/detection-row';
import { NothingFound } from './sections/nothing-found';
import { RecountToggle } from './sections/recount-toggle';
import type { ReviewActions } from './use-review-actions';
import { useRowPreviews, type RowPreview } from './use-row-previews';

interface ReviewListProps {
  session: ScanSession;
  selectedRowId: string | null;
  /** Each new object scrolls the list to that row. */
  scrollTarget: { rowId: string } | null;
  actions: ReviewActions;
  /** Shown before and after the rows. */
  header: ReactNode;
  children: ReactNode;
}

export function ReviewList({
  session,
  selectedRowId,
  scrollTarget,
  actions,
  header,
  children,
}: ReviewListProps): ReactElement {
  const [unsurePreviews, foundPreviews] = partition(useRowPreviews(session), ({ row }) => isUnsureRow(row));
  const { scrollViewRef, contentRef, scrollToView } = useScrollToView(SIZE.control);
  const targetRowRef = useRef<View>(null);

  useEffect(() => {
    if (scrollTarget && targetRowRef.current) scrollToView(targetRowRef.current);
  }, [scrollTarget, scrollToView]);

  function renderSection(title: string, previews: RowPreview[]): ReactElement | null {
    if (previews.length === 0) return null;
    const rowIds = previews.map(({ row }) => row.id);
    const areAllKept = previews.every(({ row }) => row.kept);
    const toggleLabel = areAllKept ? strings.review.uncheckAll : strings.review.checkAll;

    return (
      <View>
        <SectionHeader
          title={title}
          count={previews.length}
          action={
            previews.length > 1 && (
              <Chip
                label={toggleLabel}
                accessibilityLabel={`${toggleLabel}: ${title}`}
                onPress={() => actions.editDraft((draft) => setRowsKept(draft, rowIds, !areAllKept))}
              />
            )
          }
        />
        <RowCard>
          {previews.map((preview) => (
            <View
              key={preview.row.id}
              collapsable={false}
              ref={preview.row.id === scrollTarget?.rowId ? targetRowRef : undefined}
            >
              <DetectionRow {...preview} isSelected={preview.row.id === selectedRowId} actions={actions} />
            </View>
          ))}
        </RowCard>
      </View>
    );
  }

  return (
    <ScreenScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
      <View ref={contentRef} collapsable={false}>
        {header}
        {session.rows.length === 0 && <NothingFound location={session.location} />}
        <RecountToggle
          session={session}
          onChange={(isRecount) => actions.editDraft((draft) => ({ ...draft, isRecount }))}
        />
        {renderSection(strings.review.describeUnsureSection(unsurePreviews.length), unsurePreviews)}
        {renderSection(strings.review.found, foundPreviews)}
        {children}
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 0 } });
