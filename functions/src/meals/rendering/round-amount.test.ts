import { roundAmount } from './round-amount';

describe('roundAmount', () => {
  it.each([
    [117, 'g', 120, 'g'],
    [1_872, 'g', 1.9, 'kg'],
    [2.4, 'pcs', 2, 'pcs'],
    [0.1, 'pcs', 0.25, 'pcs'],
    [0.06, 'tsp', 0.125, 'tsp'],
    [7, 'tsp', 2.5, 'tbsp'],
    [3.75, 'tbsp', 4, 'tbsp'],
    [15, 'tbsp', 1, 'cup'],
  ])('rounds %d %s to %d %s', (quantity, unit, expectedQuantity, expectedUnit) => {
    expect(roundAmount(quantity, unit)).toEqual({ quantity: expectedQuantity, unit: expectedUnit });
  });
});
