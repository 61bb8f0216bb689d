import differenceBy from 'lodash/differenceBy';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import type { HouseholdRows } from '@domain/household/collections';
import type { MealSlot, Recipe } from '@domain/recipe/recipe';
import { listFavoriteRecipes, listOwnRecipes } from '@domain/recipe/recipe-library';

interface RecipeChoiceGroup {
  category: 'favorites' | 'own' | 'suggestions' | 'previous';
  recipes: Recipe[];
}

/** Moves the recipes whose meal type fits `slot` to the front, and otherwise keeps the order. */
function sortBySlot(recipes: readonly Recipe[], slot: MealSlot): Recipe[] {
  return partition(recipes, ({ mealType }) => mealType === slot || mealType === 'any').flat();
}

/** Groups the recipes that can fill `slot`. Each recipe is in the first group that it qualifies for. */
export function groupRecipeChoices(
  { recipes, favorites }: Pick<HouseholdRows, 'recipes' | 'favorites'>,
  suggestions: readonly Recipe[],
  slot: MealSlot,
): RecipeChoiceGroup[] {
  const favoriteRecipes = listFavoriteRecipes(recipes, favorites);
  const ownRecipes = differenceBy(listOwnRecipes(recipes), favoriteRecipes, 'id');
  // A suggested own recipe is a copy, and planning it would restore the recipe if it has been deleted since.
  const serverSuggestions = suggestions.filter(({ origin }) => origin !== 'own');
  const recentSuggestions = differenceBy(serverSuggestions, favoriteRecipes, 'id');
  const previousSuggestions = differenceBy(recipes, favoriteRecipes, ownRecipes, recentSuggestions, 'id');

  const groups: RecipeChoiceGroup[] = [
    { category: 'favorites', recipes: favoriteRecipes },
    { category: 'own', recipes: ownRecipes },
    { category: 'suggestions', recipes: recentSuggestions },
    { category: 'previous', recipes: orderBy(previousSuggestions, 'createdAt', 'desc') },
  ];
  return groups.map((group) => ({ ...group, recipes: sortBySlot(group.recipes, slot) }));
}
