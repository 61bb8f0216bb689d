import intersection from 'lodash/intersection';
import uniq from 'lodash/uniq';
import { buildIngredient, buildRecipe } from '@domain/household/__fixtures__/row-builders';
import { MEAL_SLOTS } from '@domain/recipe/recipe';
import { buildRequest, TOMORROW, YESTERDAY } from './__fixtures__/meal-requests';
import { composeMeals } from './compose-meals';

const KITCHEN = [
  'egg',
  'milk',
  'cheddar',
  'chicken breast',
  'ground beef',
  'onion',
  'garlic',
  'tomato',
  'carrot',
  'broccoli',
  'potato',
  'cucumber',
  'lemon',
  'banana',
  'apple',
  'rice',
  'pasta',
  'bread',
  'oats',
  'chickpeas',
  'cumin',
  'soy sauce',
];

function composeForKitchen(items, overrides) {
  return composeMeals(buildRequest(items, overrides));
}

function listIds(recipes) {
  return recipes.map(({ id }) => id);
}

function countUses(recipes, name) {
  return recipes.filter(({ ingredients }) =>
    ingredients.some(({ normalizedName }) => normalizedName === name),
  ).length;
}

describe('composeMeals', () => {
  describe.each(MEAL_SLOTS)('for %s', (mealType) => {
    it.each([
      ['an ordinary household', {}],
      ['a 15-minute limit', { time: 15 }],
      ['12 people', { householdSize: 12, time: 45 }],
      ['a microwave-only kitchen', { appliances: ['microwave'] }],
      ['combined diets', { diets: ['vegan', 'gluten-free', 'nut-free'] }],
    ])('returns eight meals with %s', (_, overrides) => {
      expect(composeForKitchen(KITCHEN, { ...overrides, mealType })).toHaveLength(8);
    });

    it('returns no-cook meals for a kitchen without appliances', () => {
      expect(composeForKitchen(KITCHEN, { appliances: [], mealType }).length).toBeGreaterThanOrEqual(5);
    });
  });

  it('returns nothing for an empty kitchen', () => {
    expect(composeForKitchen([])).toEqual([]);
  });

  it('returns nothing for a kitchen of staples and unknown names', () => {
    expect(composeForKitchen(['salt', 'olive oil', 'constructor', '__proto__'])).toEqual([]);
  });

  it('spreads the meals over several dish families', () => {
    expect(
      uniq(composeForKitchen(KITCHEN).map(({ dishFamily }) => dishFamily)).length,
    ).toBeGreaterThanOrEqual(6);
  });

  it('returns the same ids whatever the order of the inventory', () => {
    expect(listIds(composeForKitchen([...KITCHEN].reverse()))).toEqual(listIds(composeForKitchen(KITCHEN)));
  });

  it('derives other ids for another household size', () => {
    expect(
      intersection(
        listIds(composeForKitchen(KITCHEN)),
        listIds(composeForKitchen(KITCHEN, { householdSize: 3 })),
      ),
    ).toEqual([]);
  });

  it('uses a food more often when it must be used soon', () => {
    const undatedCount = countUses(composeForKitchen([...KITCHEN, 'fennel']), 'fennel');
    expect(
      countUses(composeForKitchen([...KITCHEN, { name: 'fennel', bestBefore: TOMORROW }]), 'fennel'),
    ).toBeGreaterThan(undatedCount);
  });

  it('returns other titles when the first set is excluded', () => {
    const firstSet = composeForKitchen(KITCHEN);
    const secondSet = composeForKitchen(KITCHEN, { excludedIds: listIds(firstSet) });
    expect(uniq([...firstSet, ...secondSet].map(({ title }) => title))).toHaveLength(16);
  });
});

describe('own recipes', () => {
  function findOwnRecipe(recipeOverrides, requestOverrides, items = KITCHEN) {
    const recipe = buildRecipe(
      'Rice pudding',
      [buildIngredient('rice', 200, 'g'), buildIngredient('milk', 400, 'ml')],
      recipeOverrides,
    );
    return composeForKitchen(items, { ...requestOverrides, ownRecipes: [recipe] }).find(
      ({ origin }) => origin === 'own',
    );
  }

  it('keeps the id of a suggested own recipe', () => {
    expect(findOwnRecipe({ id: 'own-1' }).id).toBe('own-1');
  });

  it('scales an own recipe to the household', () => {
    expect(findOwnRecipe({ servings: 2 }, { householdSize: 4 })).toMatchObject({
      servings: 4,
      ingredients: [{ quantity: 400 }, { quantity: 800 }],
    });
  });

  it.each([
    ['is for another meal type', { mealType: 'breakfast' }, {}],
    ['exceeds the time limit', { minutes: 31 }, { time: 30 }],
    ['has unknown minutes under a time limit', { minutes: null }, { time: 90 }],
    ['needs a missing appliance', { appliances: ['grill'] }, {}],
    ['breaks a diet', {}, { diets: ['vegan'] }],
    [
      'has an unknown ingredient under a diet',
      { ingredients: [buildIngredient('rice'), buildIngredient('xyzzy')] },
      { diets: ['nut-free'] },
    ],
  ])('omits an own recipe that %s', (_, recipeOverrides, requestOverrides) => {
    expect(findOwnRecipe(recipeOverrides, requestOverrides)).toBeUndefined();
  });

  it('omits an own recipe that would use expired dairy', () => {
    expect(findOwnRecipe({}, {}, ['rice', { name: 'milk', bestBefore: YESTERDAY }])).toBeUndefined();
  });
});
