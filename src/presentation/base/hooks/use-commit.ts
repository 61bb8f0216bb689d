import { useCallback } from 'react';
import type { RowChange } from '@domain/household/row-change';
import { showErrorToast, showToast } from '@presentation/base/feedback/toast';
import { strings } from '@presentation/i18n/strings';
import { useSession } from './use-session';

interface CommitOptions {
  /** Shows a toast with this text and an Undo button. */
  undoMessage?: string;
  onUndone?: () => void;
}

/** Resolves to false when the changes were not saved, after telling the user why. */
type CommitChanges = (changes: readonly RowChange[], options?: CommitOptions) => Promise<boolean>;

export function useCommit(): CommitChanges {
  const { household } = useSession();

  return useCallback(
    async (changes, { undoMessage, onUndone } = {}) => {
      const result = await household.commitChanges(changes);
      if (!result.ok) {
        showErrorToast(strings.errors.describeCommitFailure(result.failure));
        return false;
      }

      const undoCommit = async (): Promise<void> => {
        const undoResult = await result.value();
        if (undoResult.ok) onUndone?.();
        else showErrorToast(strings.errors.describeCommitFailure(undoResult.failure));
      };
      if (undoMessage) showToast(undoMessage, { label: strings.common.undo, onPress: undoCommit });
      return true;
    },
    [household],
  );
}
