import { convertFoodQuantity } from './convert-food-quantity';

describe('convertFoodQuantity', () => {
  it.each([
    ['moon drops', 1.5, 'kg', 'g', 1500],
    ['red onions', 2, 'pcs', 'g', 300],
    ['onion', 300, 'g', null, 2],
    ['flour', 1, 'cup', 'g', 124.8],
    ['milk', 1030, 'g', 'l', 1],
  ])('converts %s from %d %s to %s', (name, quantity, fromUnit, toUnit, expected) => {
    expect(convertFoodQuantity(name, quantity, fromUnit, toUnit)).toBe(expected);
  });

  it.each([
    ['moon drops', 'pcs'],
    ['flour', 'pcs'],
    ['onion', 'pack'],
  ])('has no weight for %s in %s', (name, unit) => {
    expect(convertFoodQuantity(name, 1, unit, 'g')).toBeNull();
  });
});
