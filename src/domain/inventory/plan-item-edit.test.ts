import { applyChanges, buildItem, buildRows } from '@domain/household/__fixtures__/row-builders';
import { planItemEdit } from './plan-item-edit';

const CONTEXT = { today: '2025-03-10', createId: () => 'unused' };
const lemon = buildItem('lemon', { quantity: 2, unit: 'pcs', location: 'fridge' });
const lime = buildItem('lime', { quantity: 3, unit: 'pcs', location: 'fridge' });

function editLime(edit) {
  const inventory = [lemon, lime];
  const { changes } = planItemEdit(inventory, { ...lime, ...edit }, CONTEXT);
  return applyChanges(buildRows({ inventory }), changes).inventory;
}

describe('planItemEdit', () => {
  it('replaces an edited quantity', () => {
    expect(editLime({ quantity: 1 })).toMatchObject([lemon, { name: 'lime', quantity: 1 }]);
  });

  it('updates normalizedName after a rename', () => {
    expect(editLime({ name: 'Oranges' })).toMatchObject([lemon, { normalizedName: 'orange' }]);
  });

  it('merges an item that is renamed to a food in the same location', () => {
    expect(editLime({ name: 'lemon' })).toMatchObject([{ id: lemon.id, quantity: 5 }]);
  });

  it('keeps a renamed item in another location separate', () => {
    expect(editLime({ name: 'lemon', location: 'counter' })).toHaveLength(2);
  });

  it('keeps a renamed item with another unit separate', () => {
    expect(editLime({ name: 'lemon', unit: 'kg' })).toHaveLength(2);
  });
});
