import { formatAmount } from '@domain/amount/format-amount';
import { applyChanges, ROW_CONTEXT } from '@domain/household/__fixtures__/row-builders';
import type { HouseholdRows } from '@domain/household/collections';
import { derivePlanEntryId, planRecipe } from '@domain/plan/edit-plan';
import type { Recipe } from '@domain/recipe/recipe';
import { addRecipeNeeds, createRecipeNeeds } from '../add-recipe-needs';
import { addTypedLines } from '../edit-shopping-list';
import { listItemAmounts } from '../shopping-list';

export function addRecipe(
  rows: HouseholdRows,
  recipe: Recipe,
  planEntryId: string | null = null,
): HouseholdRows {
  const needs = createRecipeNeeds(recipe, recipe.ingredients, planEntryId);
  return applyChanges(rows, addRecipeNeeds(rows, needs, ROW_CONTEXT));
}

export function planDinner(rows: HouseholdRows, recipe: Recipe, date: string): HouseholdRows {
  return applyChanges(rows, planRecipe(rows, { date, slot: 'dinner' }, recipe, ROW_CONTEXT.now));
}

export function addPlannedRecipe(rows: HouseholdRows, recipe: Recipe, date: string): HouseholdRows {
  return addRecipe(planDinner(rows, recipe, date), recipe, derivePlanEntryId({ date, slot: 'dinner' }));
}

export function addLine(
  rows: HouseholdRows,
  name: string,
  quantity: number | null = null,
  unit: string | null = null,
): HouseholdRows {
  return applyChanges(rows, addTypedLines(rows.shopping, [{ name, quantity, unit }], ROW_CONTEXT));
}

export function checkAllItems(rows: HouseholdRows): HouseholdRows {
  return { ...rows, shopping: rows.shopping.map((item) => ({ ...item, checked: true })) };
}

/** Returns one string per row, such as "milk 200 ml checked". */
export function summarizeList({ shopping }: HouseholdRows): string[] {
  return shopping.map((item) =>
    [item.name, ...listItemAmounts(item).map(formatAmount), item.checked ? 'checked' : ''].join(' ').trim(),
  );
}
