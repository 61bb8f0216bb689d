import type { Recipe } from './recipe';

/** A stored recipe outranks a suggested copy. A suggested own recipe that is not stored was deleted. */
export function findRecipe(
  recipeId: string,
  storedRecipes: readonly Recipe[],
  suggestedRecipes: readonly Recipe[],
): Recipe | null {
  return (
    storedRecipes.find(({ id }) => id === recipeId) ??
    suggestedRecipes.find(({ id, origin }) => id === recipeId && origin !== 'own') ??
    null
  );
}
