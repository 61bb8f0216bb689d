import { parseLine } from '@domain/parsing/parse-line';
import { getUsualUnit, toTypedFood } from './typed-food';

it.each([
  ['2 tomatoes', 'pcs'],
  ['milk 2', null],
  ['milk 500', 'ml'],
  ['flour 500', 'g'],
  ['milk 1,5 l', 'l'],
])('"%s" has the unit %s', (text, expectedUnit) => {
  expect(toTypedFood(parseLine(text).value).unit).toBe(expectedUnit);
});

it.each([
  ['cheddar', 250, undefined, 'g'],
  ['cheddar', 2, undefined, 'pcs'],
  ['cheddar', 2, 'pack', 'pack'],
  ['milk', 2, 'l', 'l'],
  ['milk', 500, 'l', 'ml'],
])('the usual unit of %s × %d, listed in %s, is %s', (name, quantity, listedUnit, expectedUnit) => {
  expect(getUsualUnit(name, quantity, listedUnit)).toBe(expectedUnit);
});
