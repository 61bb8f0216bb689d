import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { listCheckedIndexes } from '@domain/cooking/cooking-progress';
import { applyDeductions, type Deduction } from '@domain/cooking/deduction';
import { markEntryCooked } from '@domain/plan/cooked-entries';
import type { Recipe } from '@domain/recipe/recipe';
import { showToast } from '@presentation/base/feedback/toast';
import { useCommit } from '@presentation/base/hooks/use-commit';
import { useSession } from '@presentation/base/hooks/use-session';
import { useSingleFlight } from '@presentation/base/hooks/use-single-flight';
import { useToday } from '@presentation/base/hooks/use-today';
import { strings } from '@presentation/i18n/strings';

interface Cooking {
  checkedIndexes: number[];
  resetSteps: () => void;
  /** Applies `deductions` to the inventory, marks the planned meal, resets the steps and leaves the screen. */
  finishCooking: (deductions: Deduction[]) => Promise<void>;
}

export function useCooking(recipe: Recipe, planEntryId: string | undefined): Cooking {
  const navigation = useNavigation();
  const commitChanges = useCommit();
  const { cookingProgress, household } = useSession();
  const today = useToday();
  const checkedIndexes = listCheckedIndexes(useStore(cookingProgress.records) ?? [], recipe);
  useLayoutEffect(() => cookingProgress.deleteExpiredRecords(), [cookingProgress]);

  function restoreSteps(): void {
    cookingProgress.setCheckedSteps(recipe, checkedIndexes);
  }

  function resetSteps(): void {
    cookingProgress.setCheckedSteps(recipe, []);
    showToast(strings.cooking.stepsCleared, { label: strings.common.undo, onPress: restoreSteps });
  }

  const finishCooking = useSingleFlight(async (deductions: Deduction[]) => {
    const changes = [
      ...applyDeductions(deductions),
      ...markEntryCooked(household.getState().plan, { recipeId: recipe.id, planEntryId, today }),
    ];
    const message = deductions.length > 0 ? strings.cooking.kitchenUpdated : strings.cooking.kitchenUnchanged;
    if (changes.length === 0) {
      showToast(message);
    } else {
      const isSaved = await commitChanges(changes, { undoMessage: message, onUndone: restoreSteps });
      if (!isSaved) return;
    }
    cookingProgress.setCheckedSteps(recipe, []);
    if (navigation.isFocused()) navigation.goBack();
  });

  return { checkedIndexes, resetSteps, finishCooking };
}
