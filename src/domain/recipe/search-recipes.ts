import { foldText } from '@domain/food/fold-text';
import { isKindOf } from '@domain/food/match-food';
import type { Recipe } from './recipe';

// Folding every recipe again on each keystroke is too slow for a large collection.
const searchTextCache = new WeakMap<Recipe, string>();

function getSearchText(recipe: Recipe): string {
  const { title, ingredients } = recipe;
  const searchText =
    searchTextCache.get(recipe) ?? foldText([title, ...ingredients.map(({ name }) => name)].join(' '));
  searchTextCache.set(recipe, searchText);
  return searchText;
}

/**
 * Finds the recipes whose title and ingredients contain every word of `query`, or that use the food it names
 * by a synonym ("courgettes") or as a broader food ("cheese").
 */
export function searchRecipes(recipes: readonly Recipe[], query: string): readonly Recipe[] {
  const foldedQuery = foldText(query);
  // Folding removes symbols, such as emoji.
  if (foldedQuery === '') return recipes.filter(({ title }) => title.includes(query.trim()));

  const words = foldedQuery.split(' ');
  return recipes.filter(
    (recipe) =>
      words.every((word) => getSearchText(recipe).includes(word)) ||
      recipe.ingredients.some(({ normalizedName }) => isKindOf(normalizedName, query)),
  );
}
