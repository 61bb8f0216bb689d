import { findFood } from '@domain/food/find-food';
import { singularizeWord } from '@domain/food/inflect-word';
import { createFoodMatcher } from '@domain/food/match-food';
import { DIETS } from '@domain/profile/profile';
import { MEAL_SLOTS, recipeSchema } from '@domain/recipe/recipe';
import { buildClassicRecipe } from './build-classic-recipe';
import { CLASSIC_DISHES } from './classic-dishes';

const MIN_DISHES_PER_DIET_AND_SLOT = 10;
const CURED_OR_CANNED_NAMES = ['anchovies', 'bacon', 'canned tuna', 'ham'];

const matcher = createFoodMatcher([], []);
const buildRecipe = (dish, diets = []) => buildClassicRecipe(dish, { diets, matcher, mealType: 'lunch' });
const listNames = (rows = []) => rows.map(([name]) => name);
const listAllNames = (dish) => [...listNames(dish.ingredients), ...listNames(dish.accompaniments)];
const listWords = (text) =>
  text
    .toLowerCase()
    .match(/\p{L}+/gu)
    .map(singularizeWord);
const joinSteps = (dish) => dish.steps.join(' ');
const listSlugs = (predicate) => CLASSIC_DISHES.filter(predicate).map(({ slug }) => slug);

describe('CLASSIC_DISHES', () => {
  it('has at least 100 dishes', () => {
    expect(CLASSIC_DISHES.length).toBeGreaterThanOrEqual(100);
  });

  it('has unique slugs', () => {
    expect(new Set(CLASSIC_DISHES.map(({ slug }) => slug)).size).toBe(CLASSIC_DISHES.length);
  });

  it('builds a valid recipe from every dish', () => {
    expect(listSlugs((dish) => !recipeSchema.safeParse(buildRecipe(dish)).success)).toEqual([]);
  });

  it('uses only foods in the catalog', () => {
    expect([...new Set(CLASSIC_DISHES.flatMap(listAllNames))].filter((name) => !findFood(name))).toEqual([]);
  });

  it('lists each ingredient of a dish once', () => {
    expect(listSlugs((dish) => new Set(listAllNames(dish)).size < listAllNames(dish).length)).toEqual([]);
  });

  it('names every required ingredient in the steps', () => {
    const unmentioned = CLASSIC_DISHES.flatMap((dish) => {
      const stepWords = listWords(joinSteps(dish).replaceAll('salted', 'salt'));
      return listNames(dish.ingredients)
        .filter((name) => !stepWords.includes(listWords(name.replace(/ (clove|slice)s?$/, '')).at(-1)))
        .map((name) => `${dish.slug}: ${name}`);
    });
    expect(unmentioned).toEqual([]);
  });

  it('names no accompaniment in the steps', () => {
    expect(
      listSlugs((dish) => listNames(dish.accompaniments).some((name) => joinSteps(dish).includes(name))),
    ).toEqual([]);
  });

  it('repeats no quantity in the steps', () => {
    expect(listSlugs((dish) => /\d ?(g|kg|ml|l|cups?|tbsp|tsp)\b/.test(joinSteps(dish)))).toEqual([]);
  });

  it('gives each temperature in °C with its equivalent in °F', () => {
    const matches = [
      ...CLASSIC_DISHES.map(joinSteps)
        .join(' ')
        .matchAll(/(\d+)°C(?: \((\d+)°F\))?/g),
    ];
    const mismatches = matches.filter(
      ([, celsius, fahrenheit = 0]) => Math.abs(celsius * 1.8 + 32 - fahrenheit) > fahrenheit * 0.025,
    );
    expect(mismatches.map(([text]) => text)).toEqual([]);
  });

  it('gives a core temperature for raw meat and seafood', () => {
    const isRaw = (name) =>
      ['meat', 'seafood'].includes(findFood(name)?.category) && !CURED_OR_CANNED_NAMES.includes(name);
    expect(
      listSlugs((dish) => listAllNames(dish).some(isRaw) && !/\b(63|71|74)°C/.test(joinSteps(dish))),
    ).toEqual([]);
  });

  it('cooks chicken to 74°C', () => {
    const hasChicken = (dish) => listAllNames(dish).some((name) => /^chicken(?! stock)/.test(name));
    expect(listSlugs((dish) => hasChicken(dish) && !joinSteps(dish).includes('74°C'))).toEqual([]);
  });

  it.each([
    ['oven', /\bthe oven\b/],
    ['blender', /\bblend/i],
    ['grill', /\bgrill\b/i],
  ])('lists the %s exactly when the steps use it', (appliance, pattern) => {
    expect(
      listSlugs((dish) => pattern.test(joinSteps(dish)) !== dish.appliances.includes(appliance)),
    ).toEqual([]);
  });

  it('lists the stovetop when the steps boil, simmer or fry', () => {
    const usesStovetop = (dish) => /\b(boil|simmer|fry)\b/i.test(joinSteps(dish));
    expect(listSlugs((dish) => usesStovetop(dish) && !dish.appliances.includes('stovetop'))).toEqual([]);
  });

  describe.each(DIETS)('for a %s household', (diet) => {
    it.each(MEAL_SLOTS)('has enough %s dishes', (slot) => {
      const slugs = listSlugs((dish) => dish.mealSlots.includes(slot) && buildRecipe(dish, [diet]) !== null);
      expect(slugs.length).toBeGreaterThanOrEqual(MIN_DISHES_PER_DIET_AND_SLOT);
    });
  });
});
