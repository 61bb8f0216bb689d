import {
  buildIngredient,
  buildItem,
  buildRecipe,
  buildRows,
} from '@domain/household/__fixtures__/row-builders';
import { addLine, addRecipe } from './__fixtures__/shopping-actions';
import { toIncomingItems } from './to-incoming-items';

function buildTypedRow(name: string, quantity: number | null = null, unit: string | null = null) {
  return addLine(buildRows(), name, quantity, unit).shopping[0];
}

function buildRecipeRow(name: string, quantity: number, unit: string | null) {
  return addRecipe(buildRows(), buildRecipe('Stew', [buildIngredient(name, quantity, unit)])).shopping[0];
}

describe('toIncomingItems', () => {
  it('uses the usual location for a food that is not in the inventory', () => {
    expect(toIncomingItems(buildTypedRow('rice'), [])).toMatchObject([{ location: 'pantry' }]);
  });

  it("uses the location of the food's existing row", () => {
    const inventory = [buildItem('rice', { location: 'counter' })];
    expect(toIncomingItems(buildTypedRow('rice'), inventory)).toMatchObject([{ location: 'counter' }]);
  });

  it('prefers the usual location among several existing rows', () => {
    const inventory = [buildItem('rice', { location: 'fridge' }), buildItem('rice', { location: 'pantry' })];
    expect(toIncomingItems(buildTypedRow('rice'), inventory)).toMatchObject([{ location: 'pantry' }]);
  });

  it("uses the first of an ingredient's alternatives as the name", () => {
    const row = buildRecipeRow('butter or margarine', 50, 'g');
    expect(toIncomingItems(row, [])).toMatchObject([{ name: 'butter' }]);
  });

  it('uses the pantry for a name that the catalog lacks', () => {
    expect(toIncomingItems(buildTypedRow('toilet paper'), [])).toMatchObject([{ location: 'pantry' }]);
  });

  it("rounds a recipe's count up to whole pieces", () => {
    expect(toIncomingItems(buildRecipeRow('zucchini', 1.5, 'pcs'), [])).toMatchObject([{ quantity: 2 }]);
  });

  it('keeps a typed fraction', () => {
    expect(toIncomingItems(buildTypedRow('watermelon', 0.5, 'pcs'), [])).toMatchObject([{ quantity: 0.5 }]);
  });

  it("does not store a recipe's spoon measure as the bought quantity", () => {
    expect(toIncomingItems(buildRecipeRow('paprika', 1, 'tsp'), [])).toMatchObject([{ quantity: null }]);
  });

  it("stores a recipe's portions as the whole food with an unknown quantity", () => {
    expect(toIncomingItems(buildRecipeRow('garlic clove', 2, 'pcs'), [])).toMatchObject([
      { name: 'garlic', quantity: null },
    ]);
  });

  it("keeps a recipe's measure that covers the shortfall of an existing row", () => {
    const inventory = [buildItem('flour', { quantity: 1, unit: 'cup' })];
    expect(toIncomingItems(buildRecipeRow('flour', 2, 'cup'), inventory)).toMatchObject([{ quantity: 2 }]);
  });

  it('returns one item per dimension', () => {
    const [row] = addLine(addLine(buildRows(), 'tomato', 2, 'pcs'), 'tomato', 200, 'g').shopping;
    expect(toIncomingItems(row, [])).toMatchObject([
      { quantity: 2, unit: 'pcs' },
      { quantity: 200, unit: 'g' },
    ]);
  });

  it('leaves the unit of a typed bare number to the merge rule', () => {
    expect(toIncomingItems(buildTypedRow('milk', 2), [])).toMatchObject([{ quantity: 2, unit: null }]);
  });

  it.each([
    [null, { quantity: 2, unit: 'pcs' }],
    ['can', { quantity: 2, unit: 'pack' }],
    ['pinch', { quantity: null, unit: null }],
  ])('converts the recipe unit %p', (unit, expected) => {
    expect(toIncomingItems(buildRecipeRow('tomato', 2, unit), [])).toMatchObject([expected]);
  });
});
