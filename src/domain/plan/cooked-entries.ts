import sortBy from 'lodash/sortBy';
import type { LocalDate } from '@domain/calendar/local-date';
import { putRow, type RowChange } from '@domain/household/row-change';
import { MEAL_SLOTS } from '@domain/recipe/recipe';
import type { PlanEntry } from './plan-entry';

interface CookedMeal {
  recipeId: string;
  /** The entry from which the recipe was opened, if any. */
  planEntryId: string | undefined;
  today: LocalDate;
}

export function isEntryCooked({ recipeId, cookedRecipeId }: PlanEntry): boolean {
  return recipeId !== null && recipeId === cookedRecipeId;
}

/** Marks the entry `planEntryId`. Without one, marks the recipe's first uncooked entry of `today`. */
export function markEntryCooked(
  plan: readonly PlanEntry[],
  { recipeId, planEntryId, today }: CookedMeal,
): RowChange[] {
  const candidates = plan
    .filter((entry) => entry.recipeId === recipeId && !isEntryCooked(entry))
    .filter(({ id, date }) => (planEntryId === undefined ? date === today : id === planEntryId));
  const [entry] = sortBy(candidates, ({ slot }) => MEAL_SLOTS.indexOf(slot));
  return entry ? [putRow('plan', { ...entry, cookedRecipeId: recipeId })] : [];
}
