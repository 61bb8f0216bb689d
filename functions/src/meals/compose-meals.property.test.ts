import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { listFoods } from '@domain/food/catalog';
import { EVERYDAY_FOODS } from '@domain/food/data/everyday-foods';
import { findFood } from '@domain/food/find-food';
import { listCompatibleDiets } from '@domain/food/food-diets';
import { createFoodMatcher } from '@domain/food/match-food';
import { splitList } from '@domain/food/split-list';
import { findDurations } from '@domain/parsing/find-durations';
import { APPLIANCES, DIETS } from '@domain/profile/profile';
import { computeCoverage } from '@domain/recipe/coverage';
import { suggestionsSchema } from '@domain/recipe/meal-suggester';
import { MEAL_SLOTS } from '@domain/recipe/recipe';
import { buildRequest, TOMORROW, YESTERDAY } from './__fixtures__/meal-requests';
import { composeMeals } from './compose-meals';

const itemArbitrary = fc.record({
  name: fc.oneof(
    fc.constantFrom(...splitList(EVERYDAY_FOODS)),
    fc.constantFrom(...listFoods().map(({ name }) => name)),
  ),
  bestBefore: fc.constantFrom(null, null, TOMORROW, YESTERDAY),
});
const requestArbitrary = fc
  .record({
    items: fc.array(itemArbitrary, { maxLength: 80, size: 'max' }),
    householdSize: fc.integer({ min: 1, max: 12 }),
    diets: fc.oneof(fc.constant([]), fc.subarray([...DIETS])),
    appliances: fc.subarray([...APPLIANCES]),
    mealType: fc.constantFrom(...MEAL_SLOTS),
    time: fc.constantFrom(15, 30, 45, 60, 90, null),
  })
  .map(({ items, ...overrides }) => buildRequest(items, overrides));

describe('composeMeals on generated requests', () => {
  let responses;

  beforeAll(() => {
    responses = fc
      .sample(requestArbitrary, { seed: 20_300_510, numRuns: 150, unbiased: true })
      .map((request) => ({
        ...request,
        recipes: composeMeals(request),
        matcher: createFoodMatcher(request.inventory, request.profile.diets),
      }));
  });

  function listViolations(isValid) {
    return responses.flatMap((response) =>
      response.recipes.filter((recipe) => !isValid(recipe, response)).map(({ title }) => title),
    );
  }

  it('generates enough recipes to test the properties', () => {
    expect(responses.flatMap(({ recipes }) => recipes).length).toBeGreaterThan(700);
  });

  it('satisfies the response schema', () => {
    for (const { recipes } of responses)
      expect(suggestionsSchema.safeParse({ recipes, classics: [] }).error).toBeUndefined();
  });

  it('stays within the time limit', () => {
    expect(listViolations(({ minutes }, { time }) => minutes <= (time ?? Infinity))).toEqual([]);
  });

  it('states a total that is longer than any timer in the steps', () => {
    expect(
      listViolations(({ minutes, steps }) =>
        steps.flatMap(findDurations).every(({ seconds }) => seconds < minutes * 60),
      ),
    ).toEqual([]);
  });

  it('needs only appliances in the profile', () => {
    expect(
      listViolations(({ appliances }, { profile }) =>
        appliances.every((name) => profile.appliances.includes(name)),
      ),
    ).toEqual([]);
  });

  it.each([
    ['stovetop', /saucepan|frying pan|\bpot\b|dry pan/],
    ['oven', /\boven\b|broiler|sheet pan/],
    ['microwave', /microwave/i],
    ['air fryer', /air.fry/i],
    ['slow cooker', /slow cooker/],
    ['pressure cooker', /pressure/],
    ['blender', /\bblender\b|Blend\b/],
    ['grill', /\bgrill\b/i],
  ])('declares the %s when a step uses it', (appliance, pattern) => {
    expect(
      listViolations(
        ({ appliances, steps }) => appliances.includes(appliance) || !pattern.test(steps.join(' ')),
      ),
    ).toEqual([]);
  });

  it('serves the household size', () => {
    expect(listViolations(({ servings }, { profile }) => servings === profile.householdSize)).toEqual([]);
  });

  it('respects the diets in required and optional ingredients', () => {
    expect(
      listViolations(({ ingredients }, { profile }) =>
        ingredients.every(({ name }) =>
          profile.diets.every((diet) => listCompatibleDiets(name).includes(diet)),
        ),
      ),
    ).toEqual([]);
  });

  it('lists no meat, fish, dairy or egg of which the kitchen has only expired items', () => {
    function isExpiredAnimalFood({ name, bestBefore }) {
      return (
        bestBefore === YESTERDAY && ['meat', 'seafood', 'dairy', 'egg'].includes(findFood(name).category)
      );
    }

    expect(
      listViolations(({ ingredients }, { matcher }) =>
        ingredients
          .map(({ name }) => matcher.findMatches(name))
          .every((items) => items.length === 0 || !items.every(isExpiredAnimalFood)),
      ),
    ).toEqual([]);
  });

  it('repeats no title in a response', () => {
    for (const { recipes } of responses)
      expect(uniq(recipes.map(({ title }) => title))).toHaveLength(recipes.length);
  });

  it('sorts by coverage and then by minutes', () => {
    for (const { recipes, matcher } of responses) {
      const sortKeys = recipes.map(({ ingredients, minutes }) => {
        const { haveCount, requiredCount } = computeCoverage(ingredients, matcher);
        return { negatedCoverage: -haveCount / requiredCount, minutes };
      });
      expect(sortKeys).toEqual(sortBy(sortKeys, ['negatedCoverage', 'minutes']));
    }
  });
});
