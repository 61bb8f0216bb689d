import { buildItem, ROW_CONTEXT } from '@domain/household/__fixtures__/row-builders';
import { mergeItems } from './merge-items';

const CONTEXT = { today: '2027-01-08', createId: ROW_CONTEXT.createId };

function buildIncoming(name, overrides = {}) {
  return {
    name,
    quantity: null,
    unit: null,
    location: 'fridge',
    bestBefore: null,
    source: 'manual',
    ...overrides,
  };
}

function mergeOne(inventory, name, overrides) {
  return mergeItems(inventory, [buildIncoming(name, overrides)], CONTEXT).outcomes[0];
}

describe('quantities and units', () => {
  it('adds to the row with the same normalized name and unit', () => {
    const eggs = buildItem('egg', { quantity: 2 });
    expect(mergeOne([eggs], 'Eggs', { quantity: 4, unit: 'pcs' }).item).toEqual({ ...eggs, quantity: 6 });
  });

  it('prefers the row at the same location', () => {
    const inventory = [
      buildItem('apple', { quantity: 1, location: 'counter' }),
      buildItem('apple', { quantity: 2 }),
    ];
    expect(mergeOne(inventory, 'apple', { quantity: 1, unit: 'pcs' }).previous).toBe(inventory[1]);
  });

  it('creates a row for another unit', () => {
    const outcome = mergeOne([buildItem('milk', { quantity: 1, unit: 'l' })], 'milk', {
      quantity: 500,
      unit: 'ml',
    });
    expect(outcome).toMatchObject({ type: 'created', item: { quantity: 500, unit: 'ml' } });
  });

  it("takes the existing row's unit when none is given", () => {
    const outcome = mergeOne([buildItem('milk', { quantity: 1, unit: 'l' })], 'milk', { quantity: 2 });
    expect(outcome.item).toMatchObject({ quantity: 3, unit: 'l' });
  });

  it('does not add a small bare count to grams', () => {
    const outcome = mergeOne([buildItem('cheddar', { quantity: 250, unit: 'g' })], 'cheddar', {
      quantity: 2,
    });
    expect(outcome).toMatchObject({ type: 'created', item: { quantity: 2, unit: 'pcs' } });
  });

  it('writes nothing for an unknown quantity of a listed food, whatever its unit', () => {
    const inventory = [buildItem('milk', { quantity: 1, unit: 'l' })];
    expect(mergeItems(inventory, [buildIncoming('milk', { unit: 'pack' })], CONTEXT).changes).toEqual([]);
  });

  it('fills in a row whose quantity was unknown', () => {
    const rice = buildItem('rice');
    expect(mergeOne([rice], 'rice', { quantity: 1, unit: 'kg' }).item).toEqual({
      ...rice,
      quantity: 1,
      unit: 'kg',
    });
  });

  it('sums decimals without floating-point error', () => {
    const inventory = [buildItem('milk', { quantity: 0.1, unit: 'l' })];
    expect(mergeOne(inventory, 'milk', { quantity: 0.2, unit: 'l' }).item.quantity).toBe(0.3);
  });

  it.each([
    [1_000, 'merged'],
    [1_001, 'overflow'],
  ])('reports 9,000 g plus %d g as %s', (quantity, expectedType) => {
    const inventory = [buildItem('flour', { quantity: 9_000, unit: 'g' })];
    expect(mergeOne(inventory, 'flour', { quantity, unit: 'g' }).type).toBe(expectedType);
  });

  it('merges repeats within one batch into one change', () => {
    const incomingItems = [buildIncoming('lemon', { quantity: 2 }), buildIncoming('lemons', { quantity: 3 })];
    expect(mergeItems([], incomingItems, CONTEXT).changes).toMatchObject([{ row: { quantity: 5 } }]);
  });
});

describe('best-before dates', () => {
  const expiredMilk = buildItem('milk', { quantity: 1, unit: 'l', bestBefore: '2027-01-07' });
  const freshMilk = { quantity: 2, unit: 'l', bestBefore: '2027-01-20' };

  it('keeps the earlier date', () => {
    const outcome = mergeOne([{ ...expiredMilk, bestBefore: '2027-01-08' }], 'milk', freshMilk);
    expect(outcome.item.bestBefore).toBe('2027-01-08');
  });

  it('reports a conflict when the existing date has passed', () => {
    expect(mergeOne([expiredMilk], 'milk', freshMilk).type).toBe('expiry-conflict');
  });

  it('replaces the expired food when told to', () => {
    const outcome = mergeOne([expiredMilk], 'milk', { ...freshMilk, replacesExpired: true });
    expect(outcome.item).toEqual({ ...expiredMilk, ...freshMilk });
  });

  it('adds to the expired food when told to keep it', () => {
    const outcome = mergeOne([expiredMilk], 'milk', { ...freshMilk, replacesExpired: false });
    expect(outcome.item).toEqual({ ...expiredMilk, quantity: 3 });
  });
});

describe('a recount', () => {
  it.each([
    [6, 4, 6],
    [2, 4, 4],
  ])('of %d listed and %d seen leaves %d', (listed, seen, expected) => {
    const outcome = mergeOne([buildItem('egg', { quantity: listed })], 'egg', {
      quantity: seen,
      unit: 'pcs',
      isRecount: true,
    });
    expect(outcome.item.quantity).toBe(expected);
  });

  it('creates no second row when the listed food has another unit', () => {
    const inventory = [buildItem('tomato', { quantity: 500, unit: 'g' })];
    const incoming = buildIncoming('tomato', { quantity: 3, unit: 'pcs', isRecount: true });
    expect(mergeItems(inventory, [incoming], CONTEXT).changes).toEqual([]);
  });

  it('creates no row for a general food when a kind of it is listed', () => {
    const incoming = buildIncoming('cheese', { quantity: 1, unit: 'pcs', isRecount: true });
    expect(mergeItems([buildItem('cheddar')], [incoming], CONTEXT).changes).toEqual([]);
  });

  it('does not add again food that the first scan merged into another location', () => {
    const inventory = [buildItem('egg', { quantity: 6, location: 'counter' })];
    const incoming = buildIncoming('egg', { quantity: 4, unit: 'pcs', isRecount: true });
    expect(mergeItems(inventory, [incoming], CONTEXT).changes).toEqual([]);
  });

  it('still creates food that is not listed', () => {
    expect(mergeOne([], 'egg', { quantity: 4, isRecount: true }).type).toBe('created');
  });
});
