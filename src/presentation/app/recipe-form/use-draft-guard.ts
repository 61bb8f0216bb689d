import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { showDialog } from '@presentation/base/feedback/dialog';
import { hideToast } from '@presentation/base/feedback/toast';
import { useSession } from '@presentation/base/hooks/use-session';
import { strings } from '@presentation/i18n/strings';

function showLeaveDialog(isNewRecipe: boolean): Promise<'keep' | 'discard' | null> {
  const { recipeForm, common } = strings;
  return showDialog<'keep' | 'discard' | null>({
    title: recipeForm.leaveTitle,
    message: isNewRecipe ? recipeForm.leaveNewMessage : recipeForm.leaveEditMessage,
    choices: [
      { label: recipeForm.keepDraft, value: 'keep' },
      { label: recipeForm.discardDraft, value: 'discard', variant: 'danger' },
      { label: common.keepEditing, value: null, variant: 'plain' },
    ],
  });
}

/** Asks whether to keep the draft of `recipeId` before the screen is left, by any button or gesture. */
export function useDraftGuard(recipeId: string | null): void {
  const navigation = useNavigation();
  const { recipeDrafts } = useSession();
  const hasDraft = (): boolean => recipeDrafts.getDraft(recipeId) !== null;

  usePreventRemove(useSyncExternalStore(recipeDrafts.subscribe, hasDraft), async ({ data }) => {
    // Read again, because saving deletes the draft and navigates before the next render.
    if (hasDraft()) {
      const choice = await showLeaveDialog(recipeId === null);
      if (choice === null) return;
      if (choice === 'discard') recipeDrafts.deleteDraft(recipeId);
      // An open toast's Undo would act on the unmounted form.
      hideToast();
    }
    navigation.dispatch(data.action);
  });
}
