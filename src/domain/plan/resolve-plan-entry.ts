import type { Recipe } from '@domain/recipe/recipe';
import type { PlanEntry } from './plan-entry';

export type PlanContent = { type: 'recipe'; recipe: Recipe } | { type: 'note'; text: string };

/** An entry whose recipe is deleted, or has not synced yet, resolves to a note with the recipe's title. */
export function resolvePlanEntry(entry: PlanEntry, recipes: readonly Recipe[]): PlanContent {
  const recipe = recipes.find(({ id }) => id === entry.recipeId);
  return recipe ? { type: 'recipe', recipe } : { type: 'note', text: entry.note ?? entry.title ?? '' };
}

/** Returns the recipe's title or the note's text. */
export function getEntryTitle(entry: PlanEntry, recipes: readonly Recipe[]): string {
  const content = resolvePlanEntry(entry, recipes);
  return content.type === 'recipe' ? content.recipe.title : content.text;
}
