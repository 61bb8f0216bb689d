import {
  applyChanges,
  buildIngredient,
  buildRecipe,
  buildRows,
} from '@domain/household/__fixtures__/row-builders';
import { movePlanEntry, swapPlanEntries } from '@domain/plan/edit-plan';
import {
  addLine,
  addPlannedRecipe,
  addRecipe,
  checkAllItems,
  planDinner,
  summarizeList,
} from './__fixtures__/shopping-actions';
import { listShareReductions, removePlanShare } from './plan-share';

const pizza = buildRecipe('Pizza', [buildIngredient('tomato', 200, 'g')]);
const ragu = buildRecipe('Ragu', [buildIngredient('tomato', 350, 'g'), buildIngredient('carrot', 1)]);
const plannedRows = addPlannedRecipe(addPlannedRecipe(buildRows(), pizza, '2027-01-04'), ragu, '2027-01-05');
const [pizzaEntry, raguEntry] = plannedRows.plan;
const removeRaguShare = (rows) => applyChanges(rows, removePlanShare(rows, raguEntry));

describe('listShareReductions', () => {
  it('returns what would remain of each affected row', () => {
    expect(listShareReductions(addLine(plannedRows, 'milk'), raguEntry)).toMatchObject([
      { item: { name: 'tomato', quantity: 550 }, remainingAmounts: [{ quantity: 200, unit: 'g' }] },
      { item: { name: 'carrot' }, remainingAmounts: null },
    ]);
  });

  it('returns nothing for a note', () => {
    expect(listShareReductions(plannedRows, { ...raguEntry, recipeId: null })).toEqual([]);
  });
});

describe('removePlanShare', () => {
  it("subtracts only the entry's amounts", () => {
    expect(summarizeList(removeRaguShare(plannedRows))).toEqual(['tomato 200 g']);
  });

  it('keeps a typed row that has no quantity', () => {
    expect(summarizeList(removeRaguShare(addLine(plannedRows, 'carrot')))).toEqual([
      'tomato 200 g',
      'carrot',
    ]);
  });

  it('does not change checked rows', () => {
    expect(removePlanShare(checkAllItems(plannedRows), raguEntry)).toEqual([]);
  });

  it('keeps the share of another entry with the same recipe', () => {
    const rows = addPlannedRecipe(plannedRows, ragu, '2027-01-06');
    expect(summarizeList(removeRaguShare(rows))).toEqual(['tomato 550 g', 'carrot 1']);
  });

  it('removes sources that were added before the recipe was planned', () => {
    const rows = planDinner(addRecipe(buildRows(), ragu), ragu, raguEntry.date);
    expect(summarizeList(removeRaguShare(rows))).toEqual([]);
  });

  it('combines the reduction with a move that relinks the same row', () => {
    const changes = removePlanShare(plannedRows, raguEntry, (rows) =>
      movePlanEntry(rows, pizzaEntry, raguEntry),
    );
    expect(applyChanges(plannedRows, changes).shopping).toMatchObject([
      { name: 'tomato', quantity: 200, sources: [{ recipeId: pizza.id, planEntryId: raguEntry.id }] },
    ]);
  });
});

describe('swapPlanEntries', () => {
  const swappedRows = applyChanges(plannedRows, swapPlanEntries(plannedRows, pizzaEntry, raguEntry));

  it('exchanges the recipes of both slots', () => {
    expect(swappedRows.plan).toMatchObject([
      { date: pizzaEntry.date, recipeId: ragu.id },
      { date: raguEntry.date, recipeId: pizza.id },
    ]);
  });

  it("links each source to its recipe's new slot", () => {
    expect(swappedRows.shopping[0].sources).toMatchObject([
      { recipeId: pizza.id, planEntryId: raguEntry.id },
      { recipeId: ragu.id, planEntryId: pizzaEntry.id },
    ]);
  });
});
