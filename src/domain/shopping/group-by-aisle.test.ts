import { buildRows } from '@domain/household/__fixtures__/row-builders';
import { addLine, checkAllItems } from './__fixtures__/shopping-actions';
import { groupByAisle } from './group-by-aisle';

const rows = ['dish sponge', 'milk', 'Onion', 'carrot'].reduce(
  (current, name) => addLine(current, name),
  buildRows(),
);

describe('groupByAisle', () => {
  it('orders rows by aisle, then by name', () => {
    expect(groupByAisle(rows.shopping).aisles).toMatchObject([
      { aisle: 'produce', items: [{ name: 'carrot' }, { name: 'Onion' }] },
      { aisle: 'dairy', items: [{ name: 'milk' }] },
      { aisle: 'other', items: [{ name: 'dish sponge' }] },
    ]);
  });

  it('separates the checked rows', () => {
    expect(groupByAisle(checkAllItems(rows).shopping)).toMatchObject({
      aisles: [],
      checkedItems: { length: 4 },
    });
  });
});
