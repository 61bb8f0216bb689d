import differenceBy from 'lodash/differenceBy';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import type { HouseholdRows } from '@domain/household/collections';
import type { MealSlot, Recipe } from '@domain/recipe/recipe';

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
  const favoriteIds = new Set(favorites.map(({ recipeId }) => recipeId));
  const newestFirst = orderBy(recipes, 'createdAt', 'desc');
  const [favoriteRecipes, otherRecipes] = partition(newestFirst, ({ id }) => favoriteIds.has(id));
  const [ownRecipes, storedSuggestions] = partition(otherRecipes, ({ origin }) => origin === 'own');
  // A suggested own recipe is a copy, and planning it would restore the recipe if it has been deleted since.
  const recentSuggestions = suggestions.filter(({ id, origin }) => origin !== 'own' && !favoriteIds.has(id));

  const groups: RecipeChoiceGroup[] = [
    { category: 'favorites', recipes: favoriteRecipes },
    { category: 'own', recipes: ownRecipes },
    { category: 'suggestions', recipes: recentSuggestions },
    { category: 'previous', recipes: differenceBy(storedSuggestions, recentSuggestions, 'id') },
  ];
  return groups.map((group) => ({ ...group, recipes: sortBySlot(group.recipes, slot) }));
}
