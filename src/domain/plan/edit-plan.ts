import type { HouseholdRows } from '@domain/household/collections';
import { deriveId } from '@domain/household/derive-id';
import { deleteRow, putRow, type RowChange } from '@domain/household/row-change';
import type { Recipe } from '@domain/recipe/recipe';
import { saveRecipeIfAbsent, type RecipeRows } from '@domain/recipe/saved-recipes';
import { movePlanShare, swapPlanShares } from '@domain/shopping/plan-share';
import type { PlanEntry } from './plan-entry';

export type PlanPosition = Pick<PlanEntry, 'date' | 'slot'>;

export function derivePlanEntryId({ date, slot }: PlanPosition): string {
  return deriveId('plan', date, slot);
}

export function findPlanEntry(
  plan: readonly PlanEntry[],
  { date, slot }: PlanPosition,
): PlanEntry | undefined {
  return plan.find((entry) => entry.date === date && entry.slot === slot);
}

type EntryContent = Pick<PlanEntry, 'recipeId' | 'note' | 'title'> &
  Partial<Pick<PlanEntry, 'servings' | 'cookedRecipeId'>>;

function createPlanEntry(
  { date, slot }: PlanPosition,
  { recipeId, note, title, servings = null, cookedRecipeId = null }: EntryContent,
): PlanEntry {
  return {
    id: derivePlanEntryId({ date, slot }),
    date,
    slot,
    recipeId,
    note,
    title,
    servings,
    cookedRecipeId,
  };
}

/** Replaces any entry at `position`, and stores `recipe` if it is not stored yet. */
export function planRecipe(
  rows: RecipeRows,
  position: PlanPosition,
  recipe: Recipe,
  now: number,
  servings: number | null = null,
): RowChange[] {
  const entry = createPlanEntry(position, { recipeId: recipe.id, note: null, title: recipe.title, servings });
  return [...saveRecipeIfAbsent(rows, recipe, now), putRow('plan', entry)];
}

export function planNote(position: PlanPosition, note: string): RowChange[] {
  return [putRow('plan', createPlanEntry(position, { recipeId: null, note, title: null }))];
}

/** Leaves the shopping list unchanged. `removePlanShare` removes the entry's amounts if the user agrees. */
export function clearPlanEntry(entry: PlanEntry): RowChange[] {
  return [deleteRow('plan', entry.id)];
}

/** The copy is a new meal, so it is not cooked. */
export function copyPlanEntry(entry: PlanEntry, position: PlanPosition): RowChange[] {
  return [putRow('plan', createPlanEntry(position, { ...entry, cookedRecipeId: null }))];
}

export function movePlanEntry(
  { shopping }: Pick<HouseholdRows, 'shopping'>,
  entry: PlanEntry,
  position: PlanPosition,
): RowChange[] {
  const movedEntry = createPlanEntry(position, entry);
  if (movedEntry.id === entry.id) return [];
  return [
    ...clearPlanEntry(entry),
    putRow('plan', movedEntry),
    ...movePlanShare(shopping, entry, movedEntry),
  ];
}

export function swapPlanEntries(
  { shopping }: Pick<HouseholdRows, 'shopping'>,
  first: PlanEntry,
  second: PlanEntry,
): RowChange[] {
  return [
    putRow('plan', createPlanEntry(second, first)),
    putRow('plan', createPlanEntry(first, second)),
    ...swapPlanShares(shopping, first, second),
  ];
}
