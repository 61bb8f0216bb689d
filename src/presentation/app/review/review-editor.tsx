import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StoreApi } from 'zustand';
import type { ReviewRow, ScanSession } from '@domain/scan/scan-session';
import { listKeptRows } from '@domain/scan/submit-session';
import { Screen } from '@presentation/base/layout/screen';
import { StackHeader } from '@presentation/base/layout/stack-header';
import { strings } from '@presentation/i18n/strings';
import { LocationChip } from './location-chip';
import type { PhotoAnnotations } from './photo/annotated-photo';
import { PhotoPanel } from './photo/photo-panel';
import { PhotoViewer } from './photo/photo-viewer';
import { ReviewFooter } from './review-footer';
import { ReviewList } from './review-list';
import { AddPhoto } from './sections/add-photo';
import { UnnamedStrip } from './sections/unnamed-strip';
import { UsualFoods } from './sections/usual-foods';
import { ActiveSheet } from './sheets/active-sheet';
import { usePhotoLayout } from './use-photo-layout';
import { usePhotoSelection } from './use-photo-selection';
import { useReviewActions, type ReviewSheet } from './use-review-actions';

interface ReviewEditorProps {
  session: ScanSession;
  pendingTextStore: StoreApi<string>;
  onSubmit: () => void;
}

export function ReviewEditor({ session, pendingTextStore, onSubmit }: ReviewEditorProps): ReactElement {
  const { photos, photo, selectedRowId, selectPhoto, selectRow } = usePhotoSelection();
  const { isPinned, photoStyle, bodyStyle } = usePhotoLayout(photo);
  const [sheet, setSheet] = useState<ReviewSheet | null>(null);
  // Not the panel's state, because the panel remounts when the keyboard opens or closes.
  const [isPhotoEnlarged, setIsPhotoEnlarged] = useState(false);
  const [scrollTarget, setScrollTarget] = useState<{ rowId: string } | null>(null);
  const revealRow = useCallback((rowId: string) => setScrollTarget({ rowId }), []);
  const actions = useReviewActions({ selectRow, revealRow, openSheet: setSheet });
  const keptCount = listKeptRows(session).length;

  const selectRowInPhoto = useCallback(
    (row: ReviewRow) => {
      setIsPhotoEnlarged(false);
      selectRow(row);
      revealRow(row.id);
    },
    [selectRow, revealRow],
  );
  const annotations: PhotoAnnotations = {
    rows: session.rows,
    selectedRowId,
    onSelectRow: selectRowInPhoto,
    onSelectPoint(region) {
      setIsPhotoEnlarged(false);
      setSheet({ type: 'point', region });
    },
  };

  const photoPanel = photo && (
    <PhotoPanel
      {...annotations}
      photo={photo}
      photos={photos}
      onSelectPhoto={selectPhoto}
      onEnlarge={() => setIsPhotoEnlarged(true)}
      style={photoStyle}
    />
  );

  return (
    <Screen
      hasColumns={photo !== undefined}
      header={
        <StackHeader
          title={strings.screenTitles.Review}
          dismissal="close"
          action={
            <LocationChip
              value={session.location}
              onChange={(location) => actions.editDraft((draft) => ({ ...draft, location }))}
            />
          }
        />
      }
      footer={
        <ReviewFooter
          keptCount={keptCount}
          pendingTextStore={pendingTextStore}
          onAddFoods={actions.addFoods}
          onSubmit={onSubmit}
        />
      }
    >
      <View style={bodyStyle}>
        {isPinned && photoPanel}
        <View style={styles.list}>
          <ReviewList
            session={session}
            selectedRowId={selectedRowId}
            scrollTarget={scrollTarget}
            actions={actions}
            header={!isPinned && photoPanel}
          >
            <UnnamedStrip
              regions={session.unnamedRegions}
              photos={photos}
              onSelect={(region) => setSheet({ type: 'unnamed', region })}
            />
            <UsualFoods
              session={session}
              onAdd={(name) => actions.addFoods([{ name, quantity: null, unit: null }])}
            />
            {session.rows.length > 0 && <AddPhoto hasPhoto={photo !== undefined} />}
          </ReviewList>
        </View>
      </View>
      {photo && isPhotoEnlarged && (
        <PhotoViewer {...annotations} photo={photo} onClose={() => setIsPhotoEnlarged(false)} />
      )}
      {sheet && (
        <ActiveSheet sheet={sheet} session={session} actions={actions} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
