import { buildRecipe } from '@domain/household/__fixtures__/row-builders';
import { listFavoriteRecipes, listOwnRecipes } from './recipe-library';

const soup = buildRecipe('Soup', [], { createdAt: 1 });
const tart = buildRecipe('Tart', [], { createdAt: 2 });
const curry = buildRecipe('Curry', [], { origin: 'ai' });

describe('listOwnRecipes', () => {
  it('lists own recipes, the newest first', () => {
    expect(listOwnRecipes([soup, curry, tart])).toEqual([tart, soup]);
  });
});

describe('listFavoriteRecipes', () => {
  const favorites = [
    { id: 'a', recipeId: curry.id, savedAt: 1 },
    { id: 'b', recipeId: soup.id, savedAt: 2 },
  ];

  it('lists the most recently saved first', () => {
    expect(listFavoriteRecipes([curry, soup, tart], favorites)).toEqual([soup, curry]);
  });

  it('omits a favorite whose recipe was deleted', () => {
    expect(listFavoriteRecipes([curry], favorites)).toEqual([curry]);
  });
});
