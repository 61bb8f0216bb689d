import { listFoods } from './catalog';
import { formatFoodName, pluralizeName, singularizeName } from './inflect-name';

describe('singularizeName', () => {
  it.each([
    ['Courgettes', 'Courgette'],
    ['EGGS', 'EGG'],
    ['jalapeños', 'jalapeño'],
    ['cookies', 'cookie'],
    ['green chillies', 'green chilli'],
    ['bay leaves', 'bay leaf'],
    ['cheeses', 'cheese'],
  ])('turns %s into %s', (name, expected) => {
    expect(singularizeName(name)).toBe(expected);
  });

  it('keeps every canonical name', () => {
    const names = listFoods().map(({ name }) => name);
    expect(names.filter((name) => singularizeName(name) !== name)).toEqual([]);
  });

  it.each([
    ['an unknown name', 'Moon Drops'],
    ['a brand', 'Cheerios'],
    ['a plural whose singular is another food', 'peppers'],
  ])('keeps %s', (_form, name) => {
    expect(singularizeName(name)).toBe(name);
  });
});

describe('pluralizeName', () => {
  it.each([
    ['tomato', 'tomatoes'],
    ['Strawberry', 'Strawberries'],
    ['chicken thigh', 'chicken thighs'],
    ['garlic clove', 'garlic cloves'],
  ])('turns %s into %s', (name, expected) => {
    expect(pluralizeName(name)).toBe(expected);
  });

  it.each(['rice', 'garlic', 'broccoli', 'hummus', 'eggs', 'moon drop'])('keeps %s', (name) => {
    expect(pluralizeName(name)).toBe(name);
  });
});

describe('formatFoodName', () => {
  it.each([
    ['egg', 'Egg'],
    ['rolled oat', 'Rolled oats'],
    ['red lentil', 'Red lentils'],
    ['rajma', 'Rajma'],
    ['vanilla bean', 'Vanilla bean'],
    ['plain greek yogurt', 'Plain Greek yogurt'],
  ])('shows %s as %s', (name, expected) => {
    expect(formatFoodName(name)).toBe(expected);
  });
});
