import { readPackSize } from './read-pack-size';
import { requireFood } from './require-food';

function readSize(text, foodName = 'pasta', score = 0.95) {
  return readPackSize([{ text, score }], requireFood(foodName));
}

describe('readPackSize', () => {
  it.each([
    ['500g', 500, 'g'],
    ['1,5 L', 1.5, 'l'],
    ['75 cl', 750, 'ml'],
    ['NETWT.1LB(454g)', 454, 'g'],
    ['NET WT 8 OZ', 227, 'g'],
    ['NETWT80Z', 227, 'g'],
  ])('reads "%s"', (text, quantity, unit) => {
    expect(readSize(text)).toEqual({ quantity, unit });
  });

  it('reads the count of a food that is sold by the piece', () => {
    expect(readSize('12 LARGE EGGS', 'egg')).toEqual({ quantity: 12, unit: 'pcs' });
  });

  it.each([
    ['a nutrient amount', '14g'],
    ['two sizes that disagree', 'NET WT 6 OZ (70g)'],
    ['a reference amount', 'per 100 g'],
    ['a size that lost its decimal point', '235 OZ'],
    ['the denominator of a fraction', '1/2 LB'],
  ])('ignores %s', (_, text) => {
    expect(readSize(text)).toBeNull();
  });

  it('ignores a poor reading', () => {
    expect(readSize('500g', 'pasta', 0.7)).toBeNull();
  });
});
