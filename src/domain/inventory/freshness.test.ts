import { listUseSoonItems } from './freshness';

it('lists dates from today to three days ahead, the earliest first', () => {
  const items = ['2027-02-02', '2027-01-29', null, '2027-02-03', '2027-01-30'].map((bestBefore) => ({
    bestBefore,
  }));
  expect(listUseSoonItems(items, '2027-01-30')).toEqual([
    { bestBefore: '2027-01-30' },
    { bestBefore: '2027-02-02' },
  ]);
});
