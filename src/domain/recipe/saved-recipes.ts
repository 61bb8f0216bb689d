import sortBy from 'lodash/sortBy';
import type { HouseholdRows } from '@domain/household/collections';
import { deriveId } from '@domain/household/derive-id';
import { deleteRow, putRow, type RowChange } from '@domain/household/row-change';
import { addRecipeNeeds, relinkSources, type RecipeNeed } from '@domain/shopping/add-recipe-needs';
import { diffShoppingLists, type RowContext } from '@domain/shopping/shopping-list';
import { LIMITS } from '@domain/validation/limits';
import type { Favorite } from './favorite';
import type { Recipe } from './recipe';

/** The recipes, and every collection that links to them. */
export type RecipeRows = Pick<HouseholdRows, 'recipes' | 'favorites' | 'plan' | 'shopping'>;

function isStored({ recipes }: RecipeRows, recipe: Recipe): boolean {
  return recipes.some(({ id }) => id === recipe.id);
}

/**
 * Deletes the oldest unreferenced suggestions, as many as one more recipe needs to fit the row limit. None
 * is deleted sooner, because an offline device may have linked to it.
 */
function evictSuggestions({ recipes, favorites, plan, shopping }: RecipeRows): RowChange[] {
  const excessCount = recipes.length + 1 - LIMITS.recipeRowCount;
  if (excessCount <= 0) return [];
  const referencedIds = new Set([
    ...[...favorites, ...plan, ...shopping.flatMap((item) => item.sources)].map((link) => link.recipeId),
    ...shopping.map((item) => item.fromRecipeId),
  ]);
  const unreferenced = recipes.filter(({ id, origin }) => origin !== 'own' && !referencedIds.has(id));
  return sortBy(unreferenced, 'createdAt')
    .slice(0, excessCount)
    .map(({ id }) => deleteRow('recipes', id));
}

/** Stores a recipe that a row is about to link to. A stored recipe is never overwritten by a scaled copy. */
export function saveRecipeIfAbsent(rows: RecipeRows, recipe: Recipe, now: number): RowChange[] {
  if (isStored(rows, recipe)) return [];
  return [...evictSuggestions(rows), putRow('recipes', { ...recipe, createdAt: now })];
}

export function shopForRecipe(
  rows: RecipeRows,
  recipe: Recipe,
  needs: readonly RecipeNeed[],
  context: RowContext,
): RowChange[] {
  return [...saveRecipeIfAbsent(rows, recipe, context.now), ...addRecipeNeeds(rows, needs, context)];
}

/** Stores a new or edited recipe, and copies its title to the plan entries and sources that link to it. */
export function saveRecipe(rows: RecipeRows, recipe: Recipe): RowChange[] {
  const { plan, shopping } = rows;
  const { id, title } = recipe;
  const staleEntries = plan.filter((entry) => entry.recipeId === id && entry.title !== title);
  const retitledItems = shopping.map((item) =>
    relinkSources(item, (source) => source.recipeId === id, { title }),
  );
  return [
    ...(isStored(rows, recipe) ? [] : evictSuggestions(rows)),
    putRow('recipes', recipe),
    ...staleEntries.map((entry) => putRow('plan', { ...entry, title })),
    ...diffShoppingLists(shopping, retitledItems),
  ];
}

function deleteFavorites(favorites: readonly Favorite[], recipeId: string): RowChange[] {
  return favorites
    .filter((favorite) => favorite.recipeId === recipeId)
    .map(({ id }) => deleteRow('favorites', id));
}

export function toggleFavorite(rows: RecipeRows, recipe: Recipe, now: number): RowChange[] {
  const deletions = deleteFavorites(rows.favorites, recipe.id);
  if (deletions.length > 0) return deletions;
  const favorite = { id: deriveId('favorite', recipe.id), recipeId: recipe.id, savedAt: now };
  return [...saveRecipeIfAbsent(rows, recipe, now), putRow('favorites', favorite)];
}

/** Shopping rows are unchanged, because their sources carry the title. */
export function deleteRecipe(
  { favorites, plan }: Pick<HouseholdRows, 'favorites' | 'plan'>,
  recipe: Recipe,
): RowChange[] {
  const entries = plan.filter((entry) => entry.recipeId === recipe.id);
  return [
    deleteRow('recipes', recipe.id),
    ...deleteFavorites(favorites, recipe.id),
    ...entries.map((entry) => putRow('plan', { ...entry, recipeId: null, note: recipe.title, title: null })),
  ];
}
