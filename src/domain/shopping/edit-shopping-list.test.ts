import {
  applyChanges,
  buildIngredient,
  buildRecipe,
  buildRows,
} from '@domain/household/__fixtures__/row-builders';
import { addLine, addPlannedRecipe, checkAllItems, summarizeList } from './__fixtures__/shopping-actions';
import { clearCheckedItems, editShoppingItem, setItemChecked } from './edit-shopping-list';
import { removePlanShare } from './plan-share';

const pancakes = buildRecipe('Pancakes', [buildIngredient('milk', 200, 'ml')]);
const rowsWithCheckedEggs = addLine(checkAllItems(addLine(buildRows(), 'egg', 2)), 'egg', 4);

function editFirstItem(rows, name, amounts) {
  return applyChanges(rows, editShoppingItem(rows.shopping, rows.shopping[0], { name, amounts }));
}

describe('addTypedLines', () => {
  it('sums lines that name the same food', () => {
    expect(summarizeList(addLine(addLine(buildRows(), 'Lemons', 2), 'lemon', 1))).toEqual(['Lemons 3']);
  });

  it('keeps a known quantity when a line has none', () => {
    expect(summarizeList(addLine(addLine(buildRows(), 'milk', 1, 'l'), 'milk'))).toEqual(['milk 1 L']);
  });

  it('does not add to a checked row', () => {
    expect(summarizeList(rowsWithCheckedEggs)).toEqual(['egg 2 checked', 'egg 4']);
  });
});

describe('editShoppingItem', () => {
  const plannedRows = addPlannedRecipe(buildRows(), pancakes, '2027-01-04');
  const editedRows = editFirstItem(plannedRows, 'milk', [{ quantity: 1, unit: 'l' }]);
  const removeShare = (rows) => applyChanges(rows, removePlanShare(rows, rows.plan[0]));

  it('keeps the edited total when the same source is added again', () => {
    expect(summarizeList(addPlannedRecipe(editedRows, pancakes, '2027-01-04'))).toEqual(['milk 1 L']);
  });

  it('keeps the edited total when its source is removed', () => {
    expect(summarizeList(removeShare(editedRows))).toEqual(['milk 1 L']);
  });

  it('adds a new source to the edited total', () => {
    expect(summarizeList(addPlannedRecipe(editedRows, pancakes, '2027-01-05'))).toEqual(['milk 1.2 L']);
  });

  it('does not make an unchanged amount manual', () => {
    const rows = editFirstItem(plannedRows, 'Milk', [{ quantity: 200, unit: 'ml' }]);
    expect(summarizeList(removeShare(rows))).toEqual([]);
  });

  it('merges a row that is renamed to a listed food', () => {
    const rows = addLine(addLine(buildRows(), 'lime', 1), 'lemon', 2);
    expect(summarizeList(editFirstItem(rows, 'lemon', [{ quantity: 1, unit: null }]))).toEqual(['lemon 3']);
  });
});

describe('setItemChecked', () => {
  it('merges an unchecked row with the other unchecked row of its food', () => {
    const { shopping } = rowsWithCheckedEggs;
    const changes = setItemChecked(shopping, shopping[0], false);
    expect(summarizeList(applyChanges(rowsWithCheckedEggs, changes))).toEqual(['egg 6']);
  });
});

describe('clearCheckedItems', () => {
  it('deletes only the checked rows', () => {
    const changes = clearCheckedItems(rowsWithCheckedEggs.shopping);
    expect(summarizeList(applyChanges(rowsWithCheckedEggs, changes))).toEqual(['egg 4']);
  });
});
