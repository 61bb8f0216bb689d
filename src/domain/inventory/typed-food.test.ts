import { parseLine } from '@domain/parsing/parse-line';
import { getUsualUnit, parseNameWithAmount, toTypedFood } from './typed-food';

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

it.each([
  ['6 cloves garlic, minced', 'garlic clove'],
  ['2 slices of bread', 'bread slice'],
  ['2 stalks celery', 'celery stalk'],
  ['1 head of garlic', 'garlic'],
  ['4 cloves', 'clove'],
])('"%s" has the name "%s"', (text, expectedName) => {
  expect(toTypedFood(parseLine(text).value).name).toBe(expectedName);
});

describe('parseNameWithAmount', () => {
  it.each([
    ['500g ground beef', { name: 'ground beef', quantity: 500, unit: 'g' }],
    ['3 beets', { name: 'beet', quantity: 3, unit: 'pcs' }],
    ['milk 2', { name: 'milk', quantity: 2, unit: null }],
  ])('separates the amount in "%s"', (text, expected) => {
    expect(parseNameWithAmount(text)).toEqual(expected);
  });

  it.each(['eggs', '7up', '2% milk', '5 spice powder', 'half and half', 'Batch 2'])(
    'finds no amount in "%s"',
    (text) => {
      expect(parseNameWithAmount(text)).toBeNull();
    },
  );
});
