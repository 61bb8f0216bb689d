import { flattenGroups } from './flatten-groups';

const EGG = { id: 'egg' };
const MILK = { id: 'milk' };

describe('flattenGroups', () => {
  it('omits an empty group', () => {
    const groups = [
      { key: 'pantry', rows: [] },
      { key: 'fridge', rows: [EGG] },
    ];
    expect(flattenGroups(groups, new WeakMap())).toMatchObject([{ group: { key: 'fridge' } }, { row: EGG }]);
  });

  it('reuses the entry of an unchanged row', () => {
    const entryCache = new WeakMap();
    const [, previousEntry] = flattenGroups([{ key: 'fridge', rows: [EGG, MILK] }], entryCache);
    const [, entry] = flattenGroups([{ key: 'fridge', rows: [EGG, { ...MILK }] }], entryCache);
    expect(entry).toBe(previousEntry);
  });

  it('updates the entry of a row that becomes the last one', () => {
    const entryCache = new WeakMap();
    flattenGroups([{ key: 'fridge', rows: [EGG, MILK] }], entryCache);
    const [, entry] = flattenGroups([{ key: 'fridge', rows: [EGG] }], entryCache);
    expect(entry).toMatchObject({ isLast: true });
  });

  it('updates the entry of a row that moves to another group', () => {
    const entryCache = new WeakMap();
    flattenGroups([{ key: 'dairy', rows: [EGG] }], entryCache);
    const [, entry] = flattenGroups([{ key: 'checked', rows: [EGG] }], entryCache);
    expect(entry).toMatchObject({ groupKey: 'checked' });
  });
});
