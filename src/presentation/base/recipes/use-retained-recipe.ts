import { useState } from 'react';
import type { Recipe } from '@domain/recipe/recipe';
import { useRecipe } from './use-recipe';

/** Like useRecipe, but keeps the last version, so that a deletion on another device interrupts no work. */
export function useRetainedRecipe(recipeId: string): Recipe | null {
  const currentRecipe = useRecipe(recipeId);
  const [retainedRecipe, setRetainedRecipe] = useState(currentRecipe);
  if (currentRecipe && currentRecipe !== retainedRecipe) setRetainedRecipe(currentRecipe);
  return retainedRecipe?.id === recipeId ? retainedRecipe : null;
}
