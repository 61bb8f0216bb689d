import { createFoodMatcher } from '@domain/food/match-food';
import { buildIngredient, buildItem } from '@domain/household/__fixtures__/row-builders';
import { computeShortfalls } from './compute-shortfalls';

/** Each row is [name, quantity, unit]. */
function listShortfalls(ingredientRows, itemRows) {
  const ingredients = ingredientRows.map((row) => buildIngredient(...row));
  const items = itemRows.map(([name, quantity, unit]) => buildItem(name, { quantity, unit }));
  return [...computeShortfalls(ingredients, createFoodMatcher(items, [])).values()];
}

const cheese = ['cheese', 100, 'g'];
const cheddar = ['cheddar', 100, 'g'];

describe('computeShortfalls', () => {
  it('sums all matching items across units', () => {
    expect(listShortfalls([['cheese', 500, 'g']], [cheddar, ['gouda', 0.25, 'kg']])).toEqual([
      { quantity: 150, unit: 'g' },
    ]);
  });

  it('estimates the weight of counted items', () => {
    expect(listShortfalls([['potato', 1, 'kg']], [['potato', 1, 'pcs']])).toHaveLength(1);
  });

  it('shares one item between the ingredients that match it', () => {
    expect(listShortfalls([cheese, cheddar], [cheddar])).toEqual([{ quantity: 100, unit: 'g' }]);
  });

  it('allocates to the more specific ingredient first', () => {
    expect(listShortfalls([cheese, cheddar], [cheddar, ['gouda', 100, 'g']])).toEqual([]);
  });

  it('assumes that an unknown quantity suffices', () => {
    expect(listShortfalls([cheese], [['cheese', null, 'g']])).toEqual([]);
  });

  it.each([
    ['garlic clove', 'garlic'],
    ['bread slice', 'bread'],
  ])('assumes that one whole piece suffices for several of %j', (ingredientName, itemName) => {
    expect(listShortfalls([[ingredientName, 3, 'pcs']], [[itemName, 1, 'pcs']])).toEqual([]);
  });

  it('compares the count of an item that is named as a portion', () => {
    expect(listShortfalls([['garlic clove', 3, 'pcs']], [['garlic clove', 1, 'pcs']])).toEqual([
      { quantity: 2, unit: 'pcs' },
    ]);
  });

  it('assumes that a pack suffices', () => {
    expect(listShortfalls([cheese], [['cheese', 1, 'pack']])).toEqual([]);
  });

  it('ignores staples', () => {
    expect(listShortfalls([['salt', 50, 'g']], [['salt', 1, 'g']])).toEqual([]);
  });
});
