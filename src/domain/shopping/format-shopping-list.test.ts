import upperFirst from 'lodash/upperFirst';
import { buildRows } from '@domain/household/__fixtures__/row-builders';
import { addLine, checkAllItems } from './__fixtures__/shopping-actions';
import { formatShoppingList } from './format-shopping-list';

const rows = addLine(addLine(addLine(buildRows(), 'milk'), 'tomatoes', 2, 'pcs'), 'tomato', 200, 'g');

describe('formatShoppingList', () => {
  it('writes each row with all its amounts under its aisle', () => {
    expect(formatShoppingList(rows.shopping, upperFirst)).toBe(
      'Produce:\n- Tomatoes 2 pcs + 200 g\n\nDairy:\n- Milk',
    );
  });

  it('omits checked rows', () => {
    expect(formatShoppingList(checkAllItems(rows).shopping, upperFirst)).toBe('');
  });
});
