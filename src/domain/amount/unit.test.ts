import { isUnit } from './unit';

describe('isUnit', () => {
  it.each([
    ['kg', true],
    ['bunch', false],
    [null, false],
  ])('for %s returns %s', (value, expected) => {
    expect(isUnit(value)).toBe(expected);
  });
});
