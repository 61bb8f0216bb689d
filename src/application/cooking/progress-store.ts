import xor from 'lodash/xor';
import * as z from 'zod';
import type { SessionScope } from '@application/session/session-scope';
import type { ReadonlyStore } from '@application/storage/persisted-store';
import {
  cookingProgressSchema,
  createProgress,
  isProgressExpired,
  listCheckedIndexes,
  type CookingProgress,
} from '@domain/cooking/cooking-progress';
import type { Recipe } from '@domain/recipe/recipe';

/** The checked steps of each recipe that is being cooked. */
export interface ProgressStore {
  records: ReadonlyStore<CookingProgress[] | null>;
  setCheckedSteps(recipe: Recipe, stepIndexes: readonly number[]): void;
  toggleStep(recipe: Recipe, stepIndex: number): void;
  deleteExpiredRecords(): void;
}

export async function openProgressStore({
  openDraft,
}: Pick<SessionScope, 'openDraft'>): Promise<ProgressStore> {
  const records = await openDraft('cooking-progress', z.array(cookingProgressSchema));
  const getRecords = (): CookingProgress[] => records.getState() ?? [];

  function setCheckedSteps(recipe: Recipe, stepIndexes: readonly number[]): void {
    const otherRecords = getRecords().filter(({ recipeId }) => recipeId !== recipe.id);
    void records.saveValue([...otherRecords, createProgress(recipe, stepIndexes, Date.now())]);
  }

  function toggleStep(recipe: Recipe, stepIndex: number): void {
    setCheckedSteps(recipe, xor(listCheckedIndexes(getRecords(), recipe), [stepIndex]));
  }

  function deleteExpiredRecords(): void {
    const currentRecords = getRecords().filter((record) => !isProgressExpired(record, Date.now()));
    if (currentRecords.length < getRecords().length) void records.saveValue(currentRecords);
  }

  return { records, setCheckedSteps, toggleStep, deleteExpiredRecords };
}
