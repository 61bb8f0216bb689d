import { createFoodMatcher } from '@domain/food/match-food';
import {
  applyChanges,
  buildIngredient,
  buildItem,
  buildRecipe,
  buildRows,
  ROW_CONTEXT,
} from '@domain/household/__fixtures__/row-builders';
import { addRecipe, planDinner, summarizeList } from '@domain/shopping/__fixtures__/shopping-actions';
import { addRecipeNeeds } from '@domain/shopping/add-recipe-needs';
import { listWeekDates } from './week';
import { computeWeekNeeds } from './week-needs';

const dates = listWeekDates('2027-01-07', 1);
const [monday, , , thursday, friday, saturday, sunday] = dates;
const chili = buildRecipe('Chili', [buildIngredient('ground beef', 500, 'g')]);

function planDinners(recipe, dinnerDates, rows = buildRows()) {
  return dinnerDates.reduce((current, date) => planDinner(current, recipe, date), rows);
}

function computeNeedsOnThursday(rows, householdSize = 2) {
  const matcher = createFoodMatcher(rows.inventory, []);
  return computeWeekNeeds({ rows, dates, today: thursday, householdSize, matcher });
}

function addWeekNeeds(rows, group = 'missing') {
  const needs = computeNeedsOnThursday(rows)[group].flatMap((need) => need.recipeNeeds);
  return applyChanges(rows, addRecipeNeeds(rows, needs, ROW_CONTEXT));
}

describe('computeWeekNeeds', () => {
  const twoMealRows = planDinners(chili, [thursday, friday]);

  it('sums a missing food across meals', () => {
    expect(computeNeedsOnThursday(twoMealRows).missing).toMatchObject([
      { amounts: [{ quantity: 1, unit: 'kg' }] },
    ]);
  });

  it("scales a meal to its entry's servings", () => {
    const rows = planDinners(chili, [friday]);
    const plan = [{ ...rows.plan[0], servings: 3 }];
    expect(computeNeedsOnThursday({ ...rows, plan }).missing[0].amounts).toEqual([
      { quantity: 750, unit: 'g' },
    ]);
  });

  describe('when the stock covers only the first of two meals in different weeks', () => {
    const nextDates = listWeekDates('2027-01-14', 1);
    const inventory = [buildItem('ground beef', { quantity: 600, unit: 'g' })];
    const rows = planDinners(chili, [sunday, nextDates[0]], buildRows({ inventory }));

    it('reports no shortfall in the first week', () => {
      expect(computeNeedsOnThursday(rows).shortfalls).toEqual([]);
    });

    it('reports the remainder in the second week', () => {
      const matcher = createFoodMatcher(inventory, []);
      const needs = computeWeekNeeds({ rows, dates: nextDates, today: thursday, householdSize: 2, matcher });
      expect(needs.shortfalls).toMatchObject([{ amounts: [{ quantity: 400, unit: 'g' }] }]);
    });
  });

  it('omits cooked meals', () => {
    const plan = twoMealRows.plan.map((entry) => ({ ...entry, cookedRecipeId: chili.id }));
    expect(computeNeedsOnThursday({ ...twoMealRows, plan }).missing).toEqual([]);
  });

  it('returns needs that can be added twice with the same result', () => {
    expect(summarizeList(addWeekNeeds(addWeekNeeds(twoMealRows)))).toEqual(['ground beef 1 kg']);
  });

  it('flags a need that is on the list', () => {
    expect(computeNeedsOnThursday(addWeekNeeds(twoMealRows)).missing[0].isListed).toBe(true);
  });

  it('does not flag a need that is listed for only one of its meals', () => {
    expect(computeNeedsOnThursday(addRecipe(twoMealRows, chili)).missing[0].isListed).toBe(false);
  });

  it('scales to the household size', () => {
    const rows = planDinners(buildRecipe('Pilaf', [buildIngredient('rice', 200, 'g')]), [friday]);
    expect(computeNeedsOnThursday(rows, 4).missing[0].amounts).toEqual([{ quantity: 400, unit: 'g' }]);
  });

  it('separates the needs of past meals', () => {
    expect(computeNeedsOnThursday(planDinners(chili, [monday, friday])).missing).toMatchObject([
      { isPast: false, meals: [{ entry: { date: friday } }] },
      { isPast: true, meals: [{ entry: { date: monday } }] },
    ]);
  });

  it('ignores other weeks', () => {
    expect(computeNeedsOnThursday(planDinners(chili, ['2027-01-11'])).missing).toEqual([]);
  });

  it('ignores an entry whose recipe is deleted', () => {
    expect(computeNeedsOnThursday({ ...twoMealRows, recipes: [] }).missing).toEqual([]);
  });

  describe('with too little of a food', () => {
    const toast = buildRecipe('Toast', [buildIngredient('cheese', 100, 'g')]);
    const stockedRows = buildRows({ inventory: [buildItem('cheese', { quantity: 250, unit: 'g' })] });
    const fourMealRows = planDinners(toast, [thursday, friday, saturday, sunday], stockedRows);

    it('reports a shortfall and nothing missing', () => {
      expect(computeNeedsOnThursday(fourMealRows)).toMatchObject({
        missing: [],
        shortfalls: [{ amounts: [{ quantity: 150, unit: 'g' }] }],
      });
    });

    it('returns needs for only the shortfall', () => {
      expect(summarizeList(addWeekNeeds(fourMealRows, 'shortfalls'))).toEqual(['cheese 150 g']);
    });

    it('does not count past meals', () => {
      expect(
        computeNeedsOnThursday(planDinners(toast, [monday, friday, sunday], stockedRows)).shortfalls,
      ).toEqual([]);
    });
  });
});
