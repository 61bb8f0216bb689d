import fc from 'fast-check';
import uniq from 'lodash/uniq';
import { UNITS } from '@domain/amount/unit';
import {
  applyChanges,
  buildIngredient,
  buildRecipe,
  buildRows,
} from '@domain/household/__fixtures__/row-builders';
import { clearPlanEntry, movePlanEntry } from '@domain/plan/edit-plan';
import { addLine, addPlannedRecipe, addRecipe, checkAllItems } from './__fixtures__/shopping-actions';
import { editShoppingItem, setItemChecked } from './edit-shopping-list';
import { removePlanShare } from './plan-share';
import { shoppingItemSchema } from './shopping-item';

const dates = fc.constantFrom('2027-01-04', '2027-01-05', '2027-01-06');
const ingredients = fc
  .tuple(
    fc.constantFrom('milk', 'tomato'),
    fc.constantFrom(null, 1 / 3, 2, 750, 10_000),
    fc.constantFrom(null, ...UNITS),
  )
  .map((fields) => buildIngredient(...fields));
const recipes = fc
  .tuple(fc.constantFrom('Soup', 'Pie'), fc.array(ingredients, { minLength: 1, maxLength: 3 }))
  .map((fields) => buildRecipe(...fields));

/** Returns an action that applies `createChanges` to the first row of `collection`, if there is one. */
const createRowAction = (collection, createChanges) => (rows) =>
  applyChanges(
    rows,
    rows[collection].slice(0, 1).flatMap((row) => createChanges(rows, row)),
  );

const addActions = fc.oneof(
  recipes.map((recipe) => (rows) => addRecipe(rows, recipe)),
  fc.tuple(recipes, dates).map((args) => (rows) => addPlannedRecipe(rows, ...args)),
);
const actions = fc.oneof(
  { arbitrary: addActions, weight: 4 },
  ingredients.map((line) => (rows) => addLine(rows, line.name, line.quantity, line.unit)),
  ingredients.map((line) =>
    createRowAction('shopping', (rows, item) =>
      editShoppingItem(rows.shopping, item, { name: line.name, amounts: [line] }),
    ),
  ),
  dates.map((date) =>
    createRowAction('plan', (rows, entry) => movePlanEntry(rows, entry, { date, slot: 'dinner' })),
  ),
  fc.constant(checkAllItems),
  fc.constant(createRowAction('shopping', (rows, item) => setItemChecked(rows.shopping, item, false))),
  fc.constant(createRowAction('plan', (_, entry) => clearPlanEntry(entry))),
  fc.constant(createRowAction('plan', removePlanShare)),
);
const households = fc
  .array(actions, { maxLength: 12 })
  .map((sequence) => sequence.reduce((rows, action) => action(rows), buildRows()));
const options = { seed: 1, numRuns: 300 };

describe('a shopping list after any sequence of actions', () => {
  it('has only valid rows', () => {
    fc.assert(
      fc.property(households, ({ shopping }) => {
        expect(shopping.map((item) => shoppingItemSchema.parse(item))).toEqual(shopping);
      }),
      options,
    );
  });

  it('has at most one unchecked row per food', () => {
    fc.assert(
      fc.property(households, ({ shopping }) => {
        const names = shopping.filter((item) => !item.checked).map((item) => item.normalizedName);
        expect(names).toEqual(uniq(names));
      }),
      options,
    );
  });

  it('is unchanged when a recipe is added a second time', () => {
    fc.assert(
      fc.property(households, addActions, (rows, addAction) => {
        const expected = addAction(rows);
        expect(addAction(expected)).toEqual(expected);
      }),
      options,
    );
  });
});
