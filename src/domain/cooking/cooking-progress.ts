import * as z from 'zod';
import type { Recipe } from '@domain/recipe/recipe';
import { idSchema, timestampSchema } from '@domain/validation/field-schemas';

/** Covers a two-day recipe, and expires before the same recipe is cooked the following week. */
const PROGRESS_TTL_MS = 3 * 24 * 3600 * 1000;

export const cookingProgressSchema = z.object({
  recipeId: idSchema,
  checkedSteps: z.array(z.object({ index: z.number(), text: z.string() })),
  updatedAt: timestampSchema,
});
export type CookingProgress = z.infer<typeof cookingProgressSchema>;

export function createProgress(
  recipe: Recipe,
  checkedIndexes: readonly number[],
  now: number,
): CookingProgress {
  const checkedSteps = recipe.steps
    .map((text, index) => ({ index, text }))
    .filter(({ index }) => checkedIndexes.includes(index));
  return { recipeId: recipe.id, checkedSteps, updatedAt: now };
}

/** A step that was edited or moved since it was checked counts as unchecked. */
export function listCheckedIndexes(progressRecords: readonly CookingProgress[], recipe: Recipe): number[] {
  const checkedSteps = progressRecords.find(({ recipeId }) => recipeId === recipe.id)?.checkedSteps ?? [];
  return checkedSteps.filter(({ index, text }) => recipe.steps[index] === text).map(({ index }) => index);
}

export function isProgressExpired({ updatedAt }: CookingProgress, now: number): boolean {
  return now - updatedAt > PROGRESS_TTL_MS;
}
