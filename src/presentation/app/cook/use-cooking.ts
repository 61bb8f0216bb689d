import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { listCheckedIndexes } from '@domain/cooking/cooking-progress';
import { applyDeductions, type Deduction } from '@domain/cooking/deduction';
import type { Recipe } from '@domain/recipe/recipe';
import { showToast } from '@presentation/base/feedback/toast';
import { useCommit } from '@presentation/base/hooks/use-commit';
import { useSession } from '@presentation/base/hooks/use-session';
import { useSingleFlight } from '@presentation/base/hooks/use-single-flight';
import { strings } from '@presentation/i18n/strings';

interface Cooking {
  checkedIndexes: number[];
  resetSteps: () => void;
  /** Applies `deductions` to the inventory, resets the steps and leaves the screen. */
  finishCooking: (deductions: Deduction[]) => Promise<void>;
}

export function useCooking(recipe: Recipe): Cooking {
  const navigation = useNavigation();
  const commitChanges = useCommit();
  const { cookingProgress } = useSession();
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
    if (deductions.length === 0) {
      showToast(strings.cooking.kitchenUnchanged);
    } else {
      const isSaved = await commitChanges(applyDeductions(deductions), {
        undoMessage: strings.cooking.kitchenUpdated,
        onUndone: restoreSteps,
      });
      if (!isSaved) return;
    }
    cookingProgress.setCheckedSteps(recipe, []);
    if (navigation.isFocused()) navigation.goBack();
  });

  return { checkedIndexes, resetSteps, finishCooking };
}
