import fc from 'fast-check';
import { checkDiets } from '@domain/food/food-diets';
import { createFoodMatcher } from '@domain/food/match-food';
import { buildItem } from '@domain/household/__fixtures__/row-builders';
import { APPLIANCES, DIETS } from '@domain/profile/profile';
import { computeCoverage } from '@domain/recipe/coverage';
import { MEAL_SLOTS, recipeSchema } from '@domain/recipe/recipe';
import { CLASSIC_DISHES } from './classic-dishes';
import { selectClassics } from './select-classics';

const buildItems = (names) => names.map((name) => buildItem(name));
const defaultInventory = buildItems(['spaghetti', 'canned tomatoes', 'garlic', 'onion']);

function selectFor({ inventory = defaultInventory, mealType = 'dinner', time = null, ...settings } = {}) {
  const profile = { householdSize: 2, diets: [], appliances: ['stovetop', 'oven'], ...settings };
  return selectClassics({ profile, inventory, mealType, time, today: '2027-01-07' });
}

const findPomodoro = (request) =>
  selectFor(request).find((recipe) => recipe.externalId === 'pasta-al-pomodoro');

describe('selectClassics', () => {
  it('returns external recipes with unknown minutes', () => {
    expect(findPomodoro()).toMatchObject({ origin: 'external', minutes: null, dishFamily: 'pasta' });
  });

  it('returns at most 8 recipes', () => {
    expect(selectFor()).toHaveLength(8);
  });

  it('returns nothing when a time limit is set', () => {
    expect(selectFor({ time: 90 })).toEqual([]);
  });

  it('returns nothing without a stovetop or an oven', () => {
    expect(selectFor({ mealType: 'lunch', appliances: ['blender', 'grill'] })).toEqual([]);
  });

  it('returns nothing for a kitchen of staples and seasonings', () => {
    expect(selectFor({ inventory: buildItems(['salt', 'olive oil', 'cumin']) })).toEqual([]);
  });

  it('scales the quantities to the household', () => {
    expect(findPomodoro({ householdSize: 6 }).ingredients[0]).toMatchObject({ name: 'pasta', quantity: 600 });
  });

  it('derives the same id for any meal type and household size', () => {
    expect(findPomodoro({ mealType: 'lunch', householdSize: 5 }).id).toBe(findPomodoro().id);
  });

  it('omits an accompaniment that breaks a diet from the ingredients and the steps', () => {
    expect(JSON.stringify(findPomodoro({ diets: ['dairy-free'] }))).not.toContain('parmesan');
  });

  it("names the kitchen's diet-safe kind of an ingredient", () => {
    const inventory = buildItems(['gluten-free pasta', 'canned tomatoes', 'garlic']);
    expect(findPomodoro({ inventory, diets: ['gluten-free'] }).ingredients[0].name).toBe('gluten-free pasta');
  });

  it('returns no dish that depends on expired meat', () => {
    expect(selectFor({ inventory: [buildItem('chicken', { bestBefore: '2027-01-06' })] })).toEqual([]);
  });
});

describe('selectClassics for random requests', () => {
  const ingredientNames = CLASSIC_DISHES.flatMap((dish) => dish.ingredients.map(([name]) => name));
  const requestArbitrary = fc.record({
    inventory: fc.array(fc.constantFrom(...ingredientNames), { maxLength: 30 }).map(buildItems),
    mealType: fc.constantFrom(...MEAL_SLOTS),
    householdSize: fc.integer({ min: 1, max: 12 }),
    diets: fc.subarray([...DIETS]),
    appliances: fc.subarray([...APPLIANCES]),
  });
  const requests = fc.sample(requestArbitrary, { seed: 1, numRuns: 150 });
  const results = requests.flatMap((request) => selectFor(request).map((recipe) => ({ request, recipe })));

  it('returns valid recipes', () => {
    expect(results).not.toHaveLength(0);
    for (const { recipe } of results) expect(recipeSchema.parse(recipe)).toEqual(recipe);
  });

  it('serves the household size', () => {
    for (const { request, recipe } of results) expect(recipe.servings).toBe(request.householdSize);
  });

  it("needs only the profile's appliances", () => {
    for (const { request, recipe } of results) {
      expect(request.appliances).toEqual(expect.arrayContaining(recipe.appliances));
    }
  });

  it('breaks no diet', () => {
    for (const { request, recipe } of results) {
      expect(recipe.ingredients.flatMap(({ name }) => checkDiets(name, request.diets).brokenDiets)).toEqual(
        [],
      );
    }
  });

  it('sorts by descending coverage', () => {
    for (const request of requests) {
      const matcher = createFoodMatcher(request.inventory, request.diets);
      const ratios = selectFor(request)
        .map((recipe) => computeCoverage(recipe.ingredients, matcher))
        .map(({ haveCount, requiredCount }) => haveCount / requiredCount);
      expect(ratios).toEqual([...ratios].sort((a, b) => b - a));
    }
  });
});
