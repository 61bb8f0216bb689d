import type { HouseholdRows } from '@domain/household/collections';
import type { RowChange } from '@domain/household/row-change';
import {
  clearPlanEntry,
  copyPlanEntry,
  findPlanEntry,
  movePlanEntry,
  planNote,
  planRecipe,
  swapPlanEntries,
  type PlanPosition,
} from '@domain/plan/edit-plan';
import type { PlanEntry } from '@domain/plan/plan-entry';
import { getEntryTitle } from '@domain/plan/resolve-plan-entry';
import type { Recipe } from '@domain/recipe/recipe';
import { listShareReductions, removePlanShare } from '@domain/shopping/plan-share';
import { confirmAction, showDialog } from '@presentation/base/feedback/dialog';
import { useCommit } from '@presentation/base/hooks/use-commit';
import { useProfile, useSession } from '@presentation/base/hooks/use-session';
import { useToday } from '@presentation/base/hooks/use-today';
import { strings } from '@presentation/i18n/strings';
import { confirmListReduction } from './confirm-list-reduction';
import { formatPosition } from './format-position';

export interface SlotTarget extends PlanPosition {
  /** True when the user has already chosen to overwrite the slot's entry, so no confirmation is shown. */
  isOverwriteConfirmed?: boolean;
}

interface SlotEdit {
  target: SlotTarget;
  /** The slot's `recipeId` after the edit. */
  recipeId: string | null;
  createChanges: (rows: HouseholdRows) => RowChange[];
  undoMessage: string;
}

/** Each edit is one commit with Undo. It resolves to false when it is canceled or the commit fails. */
interface PlanEditor {
  /** `servings` defaults to the household size. */
  setRecipe(target: SlotTarget, recipe: Recipe, servings?: number): Promise<boolean>;
  setNote(target: SlotTarget, note: string): Promise<boolean>;
  copyEntry(entry: PlanEntry, position: PlanPosition): Promise<boolean>;
  moveEntry(entry: PlanEntry, position: PlanPosition): Promise<boolean>;
  clearEntry(entry: PlanEntry): Promise<boolean>;
}

export function usePlanEditor(): PlanEditor {
  const { household, repository } = useSession();
  const commitChanges = useCommit();
  const { householdSize } = useProfile();
  const today = useToday();

  function getTitle(entry: PlanEntry): string {
    return getEntryTitle(entry, household.getState().recipes);
  }

  function describeConflict(occupant: PlanEntry): { title: string; message: string } {
    return {
      title: strings.plan.overwrite.title,
      message: strings.plan.overwrite.describeOccupant(getTitle(occupant), formatPosition(occupant, today)),
    };
  }

  function confirmOverwrite(occupant: PlanEntry): Promise<boolean> {
    return confirmAction({ ...describeConflict(occupant), confirmLabel: strings.plan.overwrite.replace });
  }

  async function offerListReduction(removedEntry: PlanEntry): Promise<boolean> {
    const reductions = listShareReductions(household.getState(), removedEntry);
    return reductions.length > 0 && confirmListReduction(getTitle(removedEntry), reductions);
  }

  async function editSlot({ target, recipeId, createChanges, undoMessage }: SlotEdit): Promise<boolean> {
    const occupant = findPlanEntry(household.getState().plan, target);
    if (!occupant) return commitChanges(createChanges(household.getState()), { undoMessage });
    if (!target.isOverwriteConfirmed && !(await confirmOverwrite(occupant))) return false;

    const shouldReduceList = occupant.recipeId !== recipeId && (await offerListReduction(occupant));
    // Read after the dialogs, because a sync can change the rows while one is open.
    const rows = household.getState();
    const changes = shouldReduceList ? removePlanShare(rows, occupant, createChanges) : createChanges(rows);
    return commitChanges(changes, { undoMessage });
  }

  function askToSwapOrReplace(occupant: PlanEntry): Promise<'swap' | 'replace' | null> {
    return showDialog({
      ...describeConflict(occupant),
      choices: [
        { label: strings.plan.overwrite.swap, value: 'swap' },
        { label: strings.plan.overwrite.replace, value: 'replace', variant: 'tonal' },
        { label: strings.common.cancel, value: null, variant: 'outline' },
      ],
    });
  }

  async function moveEntry(entry: PlanEntry, position: PlanPosition): Promise<boolean> {
    const occupant = findPlanEntry(household.getState().plan, position);
    if (occupant) {
      const resolution = await askToSwapOrReplace(occupant);
      if (resolution === null) return false;
      if (resolution === 'swap') {
        return commitChanges(swapPlanEntries(household.getState(), entry, occupant), {
          undoMessage: strings.plan.describeSwapped(getTitle(entry), getTitle(occupant)),
        });
      }
    }
    return editSlot({
      target: { ...position, isOverwriteConfirmed: true },
      recipeId: entry.recipeId,
      createChanges: (rows) => movePlanEntry(rows, entry, position),
      undoMessage: strings.plan.describeMoved(getTitle(entry), formatPosition(position, today)),
    });
  }

  return {
    moveEntry,
    setRecipe: (target, recipe, servings) =>
      editSlot({
        target,
        recipeId: recipe.id,
        createChanges: (rows) =>
          planRecipe(
            rows,
            target,
            recipe,
            repository.getCurrentTime(),
            servings === householdSize ? null : servings,
          ),
        undoMessage: strings.plan.describePlanned(recipe.title, formatPosition(target, today)),
      }),
    setNote: (target, note) =>
      editSlot({
        target,
        recipeId: null,
        createChanges: () => planNote(target, note),
        undoMessage: strings.plan.describePlanned(note, formatPosition(target, today)),
      }),
    copyEntry: (entry, position) =>
      editSlot({
        target: position,
        recipeId: entry.recipeId,
        createChanges: () => copyPlanEntry(entry, position),
        undoMessage: strings.plan.describeCopied(getTitle(entry), formatPosition(position, today)),
      }),
    clearEntry: (entry) =>
      editSlot({
        target: { date: entry.date, slot: entry.slot, isOverwriteConfirmed: true },
        recipeId: null,
        createChanges: () => clearPlanEntry(entry),
        undoMessage: strings.plan.describeCleared(getTitle(entry)),
      }),
  };
}
