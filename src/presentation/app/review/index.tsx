import { useState, type ReactElement } from 'react';
import { createStore, useStore } from 'zustand';
import { showToast } from '@presentation/base/feedback/toast';
import { useDiscardGuard } from '@presentation/base/hooks/use-discard-guard';
import { useSession } from '@presentation/base/hooks/use-session';
import { Screen } from '@presentation/base/layout/screen';
import { StackHeader } from '@presentation/base/layout/stack-header';
import { Button } from '@presentation/base/widgets/button';
import { EmptyState } from '@presentation/base/widgets/empty-state';
import { strings } from '@presentation/i18n/strings';
import type { StackScreenProps } from '@presentation/navigation/routes';
import { ReviewEditor } from './review-editor';
import { useSubmitReview } from './use-submit-review';

export function ReviewScreen({ navigation }: StackScreenProps<'Review'>): ReactElement {
  const { review } = useSession();
  const session = useStore(review.draft);
  const photoCount = useStore(review.photos).length;
  const hasEdits = session !== null && session.isEdited && session.rows.length > 0;
  // A store, so that a keystroke renders only the footer.
  const [pendingTextStore] = useState(() => createStore<string>(() => ''));
  const hasPendingText = useStore(pendingTextStore, (text) => text.trim() !== '');

  function closeReview(isSaved: boolean): void {
    review.discardDraft();
    // Without edits nothing was asked, and Android's back gesture resembles the swipe that removes a row.
    if (isSaved || hasEdits || !session || session.rows.length === 0) return;
    showToast(strings.review.discarded, {
      label: strings.common.undo,
      onPress: () => review.restoreDraft(session),
    });
  }

  const allowLeaving = useDiscardGuard(hasEdits || hasPendingText, {
    message: strings.review.discardMessage,
    onLeave: closeReview,
  });
  const submitReview = useSubmitReview(() => {
    allowLeaving();
    navigation.popTo('Tabs', { screen: 'Kitchen' });
  });

  // The key remounts the editor on the newest photo when a photo is added.
  if (session) {
    return (
      <ReviewEditor
        key={photoCount}
        session={session}
        pendingTextStore={pendingTextStore}
        onSubmit={submitReview}
      />
    );
  }
  return (
    <Screen header={<StackHeader title={strings.screenTitles.Review} dismissal="close" />}>
      <EmptyState picture="camera" title={strings.review.noDraftTitle}>
        <Button label={strings.kitchen.snap} icon="camera" onPress={() => navigation.replace('Snap')} />
      </EmptyState>
    </Screen>
  );
}
