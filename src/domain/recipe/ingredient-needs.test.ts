import { createFoodMatcher } from '@domain/food/match-food';
import {
  applyChanges,
  buildIngredient,
  buildItem,
  buildRecipe,
  buildRows,
  ROW_CONTEXT,
} from '@domain/household/__fixtures__/row-builders';
import { addRecipeNeeds, createRecipeNeeds } from '@domain/shopping/add-recipe-needs';
import { createNeedsByIndex, getListStatus, removeNeed } from './ingredient-needs';
import { groupIngredients } from './ingredient-status';

const milk = buildIngredient('milk', 500, 'ml');

function getNeededAmounts(ingredients, items) {
  const groups = groupIngredients(ingredients, {
    matcher: createFoodMatcher(items, []),
    diets: [],
    today: '2027-01-07',
  });
  return createNeedsByIndex(buildRecipe('Pancakes', ingredients), groups, null).get(0)?.amounts;
}

function buildMilkNeed(title, quantity) {
  const recipe = buildRecipe(title, [{ ...milk, quantity }]);
  return createRecipeNeeds(recipe, recipe.ingredients)[0];
}

function buildListedRows(...needs) {
  return applyChanges(buildRows(), addRecipeNeeds(buildRows(), needs, ROW_CONTEXT));
}

const pancakeNeed = buildMilkNeed('Pancakes', 200);
const soupNeed = buildMilkNeed('Soup', 300);
const checkedRows = buildRows({
  shopping: buildListedRows(pancakeNeed).shopping.map((item) => ({ ...item, checked: true })),
});

describe('createNeedsByIndex', () => {
  it('sums the rows of a missing food', () => {
    expect(getNeededAmounts([milk, { ...milk, quantity: 100 }], [])).toEqual([{ quantity: 600, unit: 'ml' }]);
  });

  it('needs only the shortfall of a short item', () => {
    expect(getNeededAmounts([milk], [buildItem('milk', { quantity: 200, unit: 'ml' })])).toEqual([
      { quantity: 300, unit: 'ml' },
    ]);
  });

  it('needs the whole amount of an expired item', () => {
    expect(getNeededAmounts([milk], [buildItem('milk', { bestBefore: '2027-01-01' })])).toEqual([
      { quantity: 500, unit: 'ml' },
    ]);
  });

  it('has no need for a covered ingredient', () => {
    expect(getNeededAmounts([milk], [buildItem('milk')])).toBeUndefined();
  });

  it('has no need for a staple', () => {
    expect(getNeededAmounts([buildIngredient('salt')], [])).toBeUndefined();
  });
});

describe('getListStatus', () => {
  it.each([
    ['absent', buildRows()],
    ['listed', buildListedRows(pancakeNeed)],
    ['checked', checkedRows],
    ['amount-differs', buildListedRows(buildMilkNeed('Pancakes', 400))],
    ['unrelated', buildListedRows(soupNeed)],
  ])('returns "%s"', (expectedStatus, rows) => {
    expect(getListStatus(rows, pancakeNeed)).toBe(expectedStatus);
  });
});

describe('removeNeed', () => {
  it('deletes a row that only this recipe needs', () => {
    expect(removeNeed(buildListedRows(pancakeNeed).shopping, pancakeNeed)).toMatchObject([
      { type: 'delete' },
    ]);
  });

  it("keeps another recipe's share", () => {
    expect(removeNeed(buildListedRows(pancakeNeed, soupNeed).shopping, pancakeNeed)).toMatchObject([
      { row: { quantity: 300, fromRecipeId: 'soup' } },
    ]);
  });

  it('does not change a checked row', () => {
    expect(removeNeed(checkedRows.shopping, pancakeNeed)).toEqual([]);
  });
});
