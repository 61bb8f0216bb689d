import { createFoodMatcher } from '@domain/food/match-food';
import { buildIngredient, buildItem } from '@domain/household/__fixtures__/row-builders';
import { checkRecipeDiets } from './recipe-diets';

function checkIngredient(name, diets, itemNames = []) {
  const items = itemNames.map((itemName) => buildItem(itemName));
  return checkRecipeDiets([buildIngredient(name)], diets, createFoodMatcher(items, diets));
}

describe('checkRecipeDiets', () => {
  it('names the ingredient and the diets that it breaks', () => {
    expect(checkIngredient('butter', ['vegan', 'nut-free']).conflicts).toMatchObject([
      { ingredient: { name: 'butter' }, brokenDiets: ['vegan'] },
    ]);
  });

  it('reports an unknown ingredient even when it is in the kitchen', () => {
    expect(checkIngredient('zorbo', ['vegan'], ['zorbo']).unknownIngredients).toMatchObject([
      { name: 'zorbo' },
    ]);
  });

  it('reports nothing when the household has no diets', () => {
    expect(checkIngredient('zorbo', [])).toEqual({ conflicts: [], unknownIngredients: [] });
  });

  it('accepts a generic ingredient when a safe item counts for it', () => {
    expect(checkIngredient('stock', ['vegetarian'], ['vegetable stock']).conflicts).toEqual([]);
  });

  it('rejects a generic ingredient when the only item is unsafe', () => {
    expect(checkIngredient('stock', ['vegetarian'], ['chicken stock']).conflicts).toHaveLength(1);
  });
});
