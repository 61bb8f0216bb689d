import { buildIngredient, buildItem } from '@domain/household/__fixtures__/row-builders';
import { deleteRow, putRow } from '@domain/household/row-change';
import { applyDeductions, createDefaultDeduction, isSelectedByDefault } from './deduction';

const item = buildItem('honey', { quantity: 200, unit: 'g' });
const ingredient = buildIngredient('honey', 50, 'g');

it('reduces the quantity of a partly used item', () => {
  expect(applyDeductions([{ item, quantity: 50 }])).toEqual([
    putRow('inventory', { ...item, quantity: 150 }),
  ]);
});

it.each([200, 250, null])('deletes a 200 g item for a deduction of %s', (quantity) => {
  expect(applyDeductions([{ item, quantity }])).toEqual([deleteRow('inventory', item.id)]);
});

it('defaults to one of several packs when amounts are incomparable', () => {
  const packs = buildItem('honey', { quantity: 3, unit: 'pack' });
  expect(createDefaultDeduction({ item: packs, ingredients: [ingredient], quantity: null }).quantity).toBe(1);
});

it.each([
  { quantity: 50, optional: false, expected: true },
  { quantity: 50, optional: true, expected: false },
  { quantity: null, optional: false, expected: false },
])(
  'default selection is $expected for quantity $quantity and optional $optional',
  ({ quantity, optional, expected }) => {
    expect(isSelectedByDefault({ item, ingredients: [{ ...ingredient, optional }], quantity })).toBe(
      expected,
    );
  },
);
