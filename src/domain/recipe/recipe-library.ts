import orderBy from 'lodash/orderBy';
import type { Favorite } from './favorite';
import type { Recipe } from './recipe';

/** The most recently saved first. A favorite whose recipe no longer exists is omitted. */
export function listFavoriteRecipes(recipes: readonly Recipe[], favorites: readonly Favorite[]): Recipe[] {
  const savedTimes = new Map(favorites.map(({ recipeId, savedAt }) => [recipeId, savedAt]));
  const favoriteRecipes = recipes.filter(({ id }) => savedTimes.has(id));
  return orderBy(favoriteRecipes, [({ id }) => savedTimes.get(id), 'title'], ['desc', 'asc']);
}

/** The newest first. */
export function listOwnRecipes(recipes: readonly Recipe[]): Recipe[] {
  const ownRecipes = recipes.filter(({ origin }) => origin === 'own');
  return orderBy(ownRecipes, ['createdAt', 'title'], ['desc', 'asc']);
}
