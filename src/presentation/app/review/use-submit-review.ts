import { formatFoodName } from '@domain/food/inflect-name';
import { listKeptRows, toIncomingItem } from '@domain/scan/submit-session';
import { showToast } from '@presentation/base/feedback/toast';
import { useCommit } from '@presentation/base/hooks/use-commit';
import { useMergePlan } from '@presentation/base/hooks/use-merge-plan';
import { useSession } from '@presentation/base/hooks/use-session';
import { useSingleFlight } from '@presentation/base/hooks/use-single-flight';
import { strings } from '@presentation/i18n/strings';

/** Returns the function that merges the checked rows into the kitchen. Its Undo also reopens the draft. */
export function useSubmitReview(onSubmitted: () => void): () => Promise<void> {
  const { review } = useSession();
  const planMerge = useMergePlan();
  const commitChanges = useCommit();

  return useSingleFlight(async () => {
    const session = review.draft.getState();
    if (!session) return;
    const rows = listKeptRows(session);
    const plan = await planMerge(rows.map((row) => toIncomingItem(session, row)));
    if (!plan) return;

    if (plan.changes.length === 0) {
      showToast(strings.review.upToDate);
      onSubmitted();
      return;
    }

    const submittedItems = plan.changes.map((change) => change.row);
    await review.editDraft((draft) => ({ ...draft, submittedItems }));
    const isSaved = await commitChanges(plan.changes, {
      undoMessage: strings.item.describeAdded(submittedItems.map((item) => formatFoodName(item.name))),
      onUndone: () => review.restoreDraft(session),
    });
    if (isSaved) onSubmitted();
  });
}
