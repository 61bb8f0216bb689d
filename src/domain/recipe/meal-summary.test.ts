import { createFoodMatcher } from '@domain/food/match-food';
import { buildIngredient, buildItem, buildRecipe } from '@domain/household/__fixtures__/row-builders';
import { summarizeMeals } from './meal-summary';

const QUERY = {
  mealType: 'dinner',
  time: 30,
  householdSize: 2,
  diets: ['vegetarian'],
  appliances: ['stovetop'],
};
const omelet = buildRecipe('Omelet', [buildIngredient('egg'), buildIngredient('spinach')], { origin: 'ai' });
const ownOmelet = { ...omelet, origin: 'own' };

function summarizeSuggestion(recipe, { items = [], storedRecipes = [] } = {}) {
  const matcher = createFoodMatcher(items, QUERY.diets);
  return summarizeMeals([recipe], { query: QUERY, storedRecipes, matcher, today: '2027-01-07' });
}

describe('summarizeMeals', () => {
  it('lists the required items that expire soon, the most urgent first', () => {
    const egg = buildItem('egg', { bestBefore: '2027-01-09' });
    const spinach = buildItem('spinach', { bestBefore: '2027-01-07' });
    const milk = buildItem('milk', { bestBefore: '2027-01-07' });
    expect(summarizeSuggestion(omelet, { items: [egg, spinach, milk] })[0].useSoonItems).toEqual([
      spinach,
      egg,
    ]);
  });

  it('names the ingredients that the kitchen has too little of', () => {
    const recipe = { ...omelet, ingredients: [buildIngredient('egg', 4, 'pcs')] };
    const [summary] = summarizeSuggestion(recipe, { items: [buildItem('egg', { quantity: 1 })] });
    expect(summary.shortNames).toEqual(['egg']);
  });

  it('uses the stored version of an edited own recipe', () => {
    const editedRecipe = { ...ownOmelet, title: 'Green omelet' };
    expect(summarizeSuggestion(ownOmelet, { storedRecipes: [editedRecipe] })[0].recipe).toBe(editedRecipe);
  });

  it('omits an own recipe that was deleted', () => {
    expect(summarizeSuggestion(ownOmelet)).toEqual([]);
  });

  it.each([
    ['time', { minutes: 31 }],
    ['appliance', { appliances: ['oven'] }],
    ['diet', { ingredients: [buildIngredient('bacon')] }],
  ])('omits a recipe that breaks the %s constraint', (_constraint, overrides) => {
    expect(summarizeSuggestion({ ...omelet, ...overrides })).toEqual([]);
  });
});
