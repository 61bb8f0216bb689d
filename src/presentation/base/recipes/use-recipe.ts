import { useStore } from 'zustand';
import { findRecipe } from '@domain/recipe/find-recipe';
import type { Recipe } from '@domain/recipe/recipe';
import { useHousehold, useSession } from '@presentation/base/hooks/use-session';

/** Returns the stored recipe, or else a recent suggestion that has not been stored. */
export function useRecipe(recipeId: string): Recipe | null {
  const { meals } = useSession();
  const storedRecipes = useHousehold((snapshot) => snapshot.recipes);
  const results = useStore(meals.results);
  const openedRecipes = useStore(meals.openedRecipes) ?? [];
  const resultRecipes = results ? [...results.recipes, ...results.classics] : [];
  return findRecipe(recipeId, storedRecipes, [...resultRecipes, ...openedRecipes]);
}
