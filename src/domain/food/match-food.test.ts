import { createFoodMatcher, isKindOf, isStaple } from './match-food';

const createMatcher = (names, diets) =>
  createFoodMatcher(
    names.map((name) => ({ name })),
    diets,
  );
const findMatchNames = (names, ingredient, diets = []) =>
  createMatcher(names, diets)
    .findMatches(ingredient)
    .map(({ name }) => name);
const findSubstituteNames = (names, ingredient, diets = []) =>
  createMatcher(names, diets)
    .findSubstitutes(ingredient)
    .map(({ name }) => name);

describe('findMatches', () => {
  it.each([
    ['Courgettes', 'zucchini'],
    ['whole milk', 'milk'],
    ['stilton', 'cheese'],
    ['lemons', 'lemon juice'],
    ['eggs', 'egg yolk'],
    ['rice', 'cooked rice'],
    ['cumin', 'ground cumin'],
    ['spinach', 'frozen spinach'],
    ['mussels', 'shellfish'],
    ['gluten-free spaghetti', 'spaghetti'],
    ['vegan cheddar', 'vegan cheese'],
    ['canned tomatoes', 'chopped tomatoes'],
    ['chicken broth', 'chicken or vegetable stock'],
    ['butter', 'coconut oil or butter'],
    ['paprika', 'salt and paprika'],
    ['Moon Drops', 'moon drop'],
  ])('counts %s as %s', (item, ingredient) => {
    expect(findMatchNames([item], ingredient)).toEqual([item]);
  });

  it.each([
    ['cheese', 'cheddar'],
    ['coconut milk', 'milk'],
    ['peanut butter', 'butter'],
    ['lime', 'lemon'],
    ['lemon juice', 'lemon'],
    ['brown rice', 'white rice'],
    ['rice', 'white rice'],
    ['onion', 'yellow onion'],
    ['ground cumin', 'cumin seeds'],
    ['dried thyme', 'fresh thyme'],
    ['dried kidney beans', 'kidney beans'],
    ['chicken', 'chicken or vegetable stock'],
    ['beef broth', 'chicken stock or broth'],
  ])('does not count %s as %s', (item, ingredient) => {
    expect(findMatchNames([item], ingredient)).toEqual([]);
  });

  it('lists the same food before its kinds', () => {
    expect(findMatchNames(['cheddar', 'cheese'], 'cheese')).toEqual(['cheese', 'cheddar']);
  });

  it('skips a kind that breaks a diet', () => {
    expect(findMatchNames(['chicken stock', 'veg stock'], 'stock', ['vegetarian'])).toEqual(['veg stock']);
  });

  it('counts the same food even if it breaks a diet', () => {
    expect(findMatchNames(['butter'], 'butter', ['vegan'])).toEqual(['butter']);
  });
});

describe('findSubstitutes', () => {
  it.each([
    ['lime', 'lemon'],
    ['penne', 'spaghetti'],
    ['dried basil', 'basil'],
    ['dried thyme', 'fresh thyme'],
    ['oat milk', 'whole milk'],
    ['vegan butter', 'butter'],
  ])('offers %s for %s', (item, ingredient) => {
    expect(findSubstituteNames([item], ingredient)).toEqual([item]);
  });

  it('does not offer a dissimilar sibling', () => {
    expect(findSubstituteNames(['brie'], 'parmesan')).toEqual([]);
  });

  it('does not offer an item that already matches', () => {
    expect(findSubstituteNames(['spaghetti'], 'spaghetti')).toEqual([]);
  });

  it('skips a substitute that breaks a diet', () => {
    expect(findSubstituteNames(['almond milk', 'soy milk'], 'milk', ['nut-free'])).toEqual(['soy milk']);
  });
});

describe('isStaple', () => {
  it.each([
    'Kosher salt',
    'freshly ground pepper',
    'boiling water',
    'extra-virgin olive oil',
    'oil for frying',
    'salt & pepper',
    'salt and pepper, to taste',
    'butter or oil',
  ])('accepts %s', (name) => {
    expect(isStaple(name)).toBe(true);
  });

  it.each([
    'peppers',
    'red pepper',
    'sesame oil',
    'celery salt',
    'rose water',
    'salt and white pepper',
    'oil and vinegar',
    'and',
    '',
  ])('rejects %j', (name) => {
    expect(isStaple(name)).toBe(false);
  });
});

describe('isKindOf', () => {
  it.each([
    ['basmati', 'rice', true],
    ['rice', 'rice', true],
    ['rice', 'basmati', false],
    ['lemon', 'lemon juice', false],
  ])('for %s and %s is %s', (name, ancestorName, expected) => {
    expect(isKindOf(name, ancestorName)).toBe(expected);
  });
});
