import { buildIngredient, buildRecipe } from '@domain/household/__fixtures__/row-builders';
import { getDishFamily } from './infer-dish-family';

describe('getDishFamily', () => {
  it('prefers the stored family', () => {
    expect(getDishFamily(buildRecipe('Tomato soup', [], { dishFamily: 'curry' }))).toBe('curry');
  });

  it('ignores a stored family that it does not know', () => {
    expect(getDishFamily(buildRecipe('Tomato soup', [], { dishFamily: 'fondue' }))).toBe('soup');
  });

  it.each([
    ['Pasta salad', 'salad'],
    ['Chicken noodle soup', 'soup'],
    ['Egg fried rice', 'rice'],
    ['Chickpea curry with rice', 'curry'],
    ['CRÊPES', 'pancakes'],
    ['Cheeseburgers', 'burger'],
    ['Beef stir-fry', 'stir-fry'],
    ['Crab cakes', 'seafood'],
    ['Carrot cake', 'dessert'],
    ['Chili con carne', 'stew'],
  ])('infers the title "%s" as %s', (title, expectedFamily) => {
    expect(getDishFamily(buildRecipe(title, []))).toBe(expectedFamily);
  });

  it.each([
    [['penne', 'tomato'], 'pasta'],
    [['salmon', 'lemon'], 'seafood'],
    [['flour', 'sugar', 'egg'], 'dessert'],
    [['xyzzy'], 'bowl'],
  ])('infers the ingredients %j as %s when the title has no keyword', (names, expectedFamily) => {
    const ingredients = names.map((name) => buildIngredient(name));
    expect(getDishFamily(buildRecipe('Sunday special', ingredients))).toBe(expectedFamily);
  });
});
