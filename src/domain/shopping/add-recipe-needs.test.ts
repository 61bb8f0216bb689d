import times from 'lodash/times';
import {
  buildIngredient,
  buildRecipe,
  buildRows,
  ROW_CONTEXT,
} from '@domain/household/__fixtures__/row-builders';
import { scaleRecipe } from '@domain/recipe/scale-recipe';
import {
  addLine,
  addPlannedRecipe,
  addRecipe,
  checkAllItems,
  summarizeList,
} from './__fixtures__/shopping-actions';
import { addRecipeNeeds, areNeedsListed, createRecipeNeeds } from './add-recipe-needs';
import { shoppingItemSchema } from './shopping-item';
import { listSourceTitles } from './shopping-list';

const pancakes = buildRecipe('Pancakes', [buildIngredient('milk', 200, 'ml')]);
const soup = buildRecipe('Soup', [buildIngredient('milk', 300, 'ml')]);
const pancakeNeeds = createRecipeNeeds(pancakes, pancakes.ingredients);
const rowsWithPancakes = addRecipe(buildRows(), pancakes);

function addTomatoRecipes(recipeCount) {
  const recipes = times(recipeCount, (index) =>
    buildRecipe(`Salad ${index}`, [buildIngredient('tomato', 1)]),
  );
  return recipes.reduce((rows, recipe) => addRecipe(rows, recipe), buildRows());
}

describe('addRecipeNeeds', () => {
  it('links the row to the recipe', () => {
    expect(rowsWithPancakes.shopping).toMatchObject([
      { name: 'milk', quantity: 200, unit: 'ml', fromRecipeId: 'pancakes' },
    ]);
  });

  it('returns no changes for a source that is already listed', () => {
    expect(addRecipeNeeds(addRecipe(rowsWithPancakes, soup), pancakeNeeds, ROW_CONTEXT)).toEqual([]);
  });

  it('sums two recipes in one row', () => {
    expect(summarizeList(addRecipe(rowsWithPancakes, soup))).toEqual(['milk 500 ml']);
  });

  it('records the title of each recipe', () => {
    expect(listSourceTitles(addRecipe(rowsWithPancakes, soup).shopping[0])).toEqual(['Pancakes', 'Soup']);
  });

  it('sums quantities that have no unit', () => {
    expect(summarizeList(addTomatoRecipes(3))).toEqual(['tomato 3']);
  });

  it('keeps the total and a valid row above the source limit', () => {
    expect(shoppingItemSchema.parse(addTomatoRecipes(103).shopping[0]).quantity).toBe(103);
  });

  it('keeps amounts of different dimensions in one row', () => {
    expect(summarizeList(addRecipe(addLine(buildRows(), 'milk', 1, 'pack'), pancakes))).toEqual([
      'milk 1 pack 200 ml',
    ]);
  });

  it('updates the amount when the servings change', () => {
    expect(summarizeList(addRecipe(rowsWithPancakes, scaleRecipe(pancakes, 4)))).toEqual(['milk 400 ml']);
  });

  it('replaces an unplanned source with a planned one', () => {
    const rows = addPlannedRecipe(rowsWithPancakes, pancakes, '2027-01-04');
    expect(rows.shopping).toMatchObject([{ quantity: 200, sources: [{ planEntryId: rows.plan[0].id }] }]);
  });

  it('adds no unplanned source for a recipe that the plan has listed', () => {
    const rows = addPlannedRecipe(buildRows(), pancakes, '2027-01-04');
    expect(addRecipeNeeds(rows, pancakeNeeds, ROW_CONTEXT)).toEqual([]);
  });

  it('replaces the source of a cleared plan entry', () => {
    const rows = { ...addPlannedRecipe(buildRows(), pancakes, '2027-01-04'), plan: [] };
    expect(summarizeList(addPlannedRecipe(rows, pancakes, '2027-01-05'))).toEqual(['milk 200 ml']);
  });

  it('keeps the amount of a stored row that has no optional fields', () => {
    const item = { ...addLine(buildRows(), 'milk', 1, 'l').shopping[0], manualAmounts: [] };
    expect(summarizeList(addRecipe(buildRows({ shopping: [item] }), pancakes))).toEqual(['milk 1.2 L']);
  });

  describe('with a checked row', () => {
    const rows = checkAllItems(rowsWithPancakes);

    it('puts another recipe in a new row', () => {
      expect(summarizeList(addRecipe(rows, soup))).toEqual(['milk 200 ml checked', 'milk 300 ml']);
    });

    it('does not list the same recipe again once it is planned', () => {
      expect(summarizeList(addPlannedRecipe(rows, pancakes, '2027-01-04'))).toEqual(['milk 200 ml checked']);
    });

    it('lists only the remainder when the servings increase', () => {
      expect(summarizeList(addRecipe(rows, scaleRecipe(pancakes, 3)))).toEqual([
        'milk 200 ml checked',
        'milk 100 ml',
      ]);
    });
  });
});

describe('createRecipeNeeds', () => {
  it('sums a food that the recipe requires in two rows', () => {
    const pie = buildRecipe('Pie', [buildIngredient('butter', 100, 'g'), buildIngredient('butter', 25, 'g')]);
    expect(createRecipeNeeds(pie, [pie.ingredients[1]])).toMatchObject([
      { amounts: [{ quantity: 125, unit: 'g' }] },
    ]);
  });
});

describe('areNeedsListed', () => {
  it('is true after the needs are added', () => {
    expect(areNeedsListed(rowsWithPancakes, pancakeNeeds)).toBe(true);
  });

  it('is false when only another recipe lists the food', () => {
    expect(areNeedsListed(addRecipe(buildRows(), soup), pancakeNeeds)).toBe(false);
  });
});
