import {
  applyChanges,
  buildIngredient,
  buildRecipe,
  buildRows,
} from '@domain/household/__fixtures__/row-builders';
import { addPlannedRecipe, planDinner, summarizeList } from '@domain/shopping/__fixtures__/shopping-actions';
import { removePlanShare } from '@domain/shopping/plan-share';
import { clearPlanEntry, copyPlanEntry, findPlanEntry, movePlanEntry, planNote } from './edit-plan';

const monday = { date: '2027-01-04', slot: 'dinner' };
const tuesday = { date: '2027-01-05', slot: 'dinner' };
const pilaf = buildRecipe('Pilaf', [buildIngredient('rice', 200, 'g')]);
const congee = buildRecipe('Congee', [buildIngredient('rice', 50, 'g')]);
const rows = addPlannedRecipe(buildRows(), pilaf, monday.date);
const [entry] = rows.plan;

describe('planRecipe', () => {
  it("fills the slot with the recipe's id and title", () => {
    expect(findPlanEntry(rows.plan, monday)).toMatchObject({ recipeId: 'pilaf', title: 'Pilaf', note: null });
  });

  it('stores a recipe that is not stored yet', () => {
    expect(rows.recipes).toMatchObject([{ id: 'pilaf' }]);
  });

  it("keeps the replaced recipe's share separate from the new recipe's", () => {
    const replacedRows = addPlannedRecipe(rows, congee, monday.date);
    const changes = removePlanShare(replacedRows, entry);
    expect(summarizeList(applyChanges(replacedRows, changes))).toEqual(['rice 50 g']);
  });
});

describe('planNote', () => {
  it("replaces the slot's recipe", () => {
    expect(applyChanges(rows, planNote(monday, 'Leftovers')).plan).toMatchObject([
      { recipeId: null, note: 'Leftovers' },
    ]);
  });
});

describe('clearPlanEntry', () => {
  it('deletes only the entry', () => {
    expect(applyChanges(rows, clearPlanEntry(entry))).toEqual({ ...rows, plan: [] });
  });
});

describe('copyPlanEntry', () => {
  it('keeps the original entry', () => {
    expect(applyChanges(rows, copyPlanEntry(entry, tuesday))).toEqual(planDinner(rows, pilaf, tuesday.date));
  });
});

describe('movePlanEntry', () => {
  const movedRows = applyChanges(rows, movePlanEntry(rows, entry, tuesday));

  it('empties the original slot', () => {
    expect(movedRows.plan).toMatchObject([{ ...tuesday, recipeId: 'pilaf' }]);
  });

  it('links the shopping sources to the new slot', () => {
    expect(movedRows.shopping[0].sources).toMatchObject([{ planEntryId: movedRows.plan[0].id }]);
  });

  it('returns no changes for the same slot', () => {
    expect(movePlanEntry(rows, entry, monday)).toEqual([]);
  });

  it('lists the recipe once when the target slot held the same recipe', () => {
    const twoMealRows = addPlannedRecipe(rows, pilaf, tuesday.date);
    const changes = movePlanEntry(twoMealRows, entry, tuesday);
    expect(summarizeList(applyChanges(twoMealRows, changes))).toEqual(['rice 200 g']);
  });
});

describe('a cooked entry', () => {
  const cookedEntry = { ...entry, cookedRecipeId: 'pilaf' };

  it('stays cooked when it is moved', () => {
    const { plan } = applyChanges(rows, movePlanEntry(rows, cookedEntry, tuesday));
    expect(findPlanEntry(plan, tuesday).cookedRecipeId).toBe('pilaf');
  });

  it('is copied as uncooked', () => {
    const { plan } = applyChanges(rows, copyPlanEntry(cookedEntry, tuesday));
    expect(findPlanEntry(plan, tuesday).cookedRecipeId).toBeNull();
  });
});
