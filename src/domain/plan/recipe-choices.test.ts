import { buildRecipe, buildRows } from '@domain/household/__fixtures__/row-builders';
import type { HouseholdRows } from '@domain/household/collections';
import type { Recipe } from '@domain/recipe/recipe';
import { groupRecipeChoices } from './recipe-choices';

const stew = buildRecipe('Stew', [], { mealType: 'dinner' });
const pancakes = buildRecipe('Pancakes', [], { mealType: 'breakfast' });
const curry = buildRecipe('Curry', [], { origin: 'ai' });

function listDinnerChoices(rows: Partial<HouseholdRows>, suggestions: Recipe[] = []) {
  return groupRecipeChoices(buildRows(rows), suggestions, 'dinner').flatMap(({ category, recipes }) =>
    recipes.map(({ title }) => `${category}: ${title}`),
  );
}

describe('groupRecipeChoices', () => {
  it('lists a favorited suggestion under favorites only', () => {
    const favorites = [{ id: 'favorite', recipeId: curry.id, savedAt: 0 }];
    expect(listDinnerChoices({ recipes: [curry], favorites }, [curry])).toEqual(['favorites: Curry']);
  });

  it('lists a stored suggestion once while it is recent', () => {
    expect(listDinnerChoices({ recipes: [curry] }, [curry])).toEqual(['suggestions: Curry']);
  });

  it('keeps a stored suggestion available after it is no longer recent', () => {
    expect(listDinnerChoices({ recipes: [curry] })).toEqual(['previous: Curry']);
  });

  it('omits a suggested own recipe that has been deleted', () => {
    expect(listDinnerChoices({}, [stew])).toEqual([]);
  });

  it('sorts the recipes that fit the slot first', () => {
    expect(listDinnerChoices({ recipes: [pancakes, stew] })).toEqual(['own: Stew', 'own: Pancakes']);
  });
});
