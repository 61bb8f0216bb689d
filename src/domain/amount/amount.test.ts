import { convertQuantity, roundQuantity } from './amount';

describe('convertQuantity', () => {
  it.each([
    [1.5, 'kg', 'g', 1500],
    [250, 'ml', 'l', 0.25],
    [1, 'cup', 'tbsp', 16],
    [3, 'tsp', 'tbsp', 1],
    [2, null, 'pcs', 2],
    [2, 'bunch', 'bunch', 2],
  ])('converts %d %s to %s', (quantity, fromUnit, toUnit, expected) => {
    expect(convertQuantity(quantity, fromUnit, toUnit)).toBe(expected);
  });

  it.each([
    ['g', 'ml'],
    ['pack', 'pcs'],
    ['constructor', 'g'],
  ])('returns null from %s to %s', (fromUnit, toUnit) => {
    expect(convertQuantity(1, fromUnit, toUnit)).toBeNull();
  });
});

describe('roundQuantity', () => {
  it('removes floating-point error', () => {
    expect(roundQuantity(0.1 + 0.2)).toBe(0.3);
  });
});
