import { buildIngredient, buildRecipe } from '@domain/household/__fixtures__/row-builders';
import { scaleIngredient, scaleRecipe } from './scale-recipe';

describe('scaleIngredient', () => {
  it.each([
    ['egg', 1, 1 / 3, 1],
    ['egg', 3, 1 / 2, 2],
    ['corn tortilla', 5, 1 / 2, 3],
    ['eggplant', 1, 1 / 2, 0.5],
    ['cabbage', 1, 1 / 4, 0.25],
  ])('scales %s from %d by %d to %d', (name, quantity, factor, expected) => {
    expect(scaleIngredient(buildIngredient(name, quantity, 'pcs'), factor).quantity).toBe(expected);
  });
});

describe('scaleRecipe', () => {
  const recipe = buildRecipe('Pilaf', [buildIngredient('rice', 200, 'g')]);

  it('scales the servings and the ingredients', () => {
    expect(scaleRecipe(recipe, 4)).toMatchObject({
      servings: 4,
      ingredients: [{ quantity: 400, unit: 'g' }],
    });
  });

  it('returns the same object when the servings are unchanged', () => {
    expect(scaleRecipe(recipe, 2)).toBe(recipe);
  });
});
