import { compareByCoverage, compareByTime } from './compare-recipes';

const recipes = [
  { id: 'low', coverage: { haveCount: 1, requiredCount: 3 }, minutes: 5 },
  { id: 'half', coverage: { haveCount: 2, requiredCount: 4 }, minutes: 10 },
  { id: 'full-untimed', coverage: { haveCount: 0, requiredCount: 0 }, minutes: null },
  { id: 'full-slow', coverage: { haveCount: 6, requiredCount: 6 }, minutes: 60 },
  { id: 'full-fast', coverage: { haveCount: 3, requiredCount: 3 }, minutes: 20 },
];
const sortIds = (compare) => [...recipes].sort(compare).map(({ id }) => id);

describe('compareByCoverage', () => {
  it('sorts by ratio, then by minutes', () => {
    expect(sortIds(compareByCoverage)).toEqual(['full-fast', 'full-slow', 'full-untimed', 'half', 'low']);
  });
});

describe('compareByTime', () => {
  it('sorts by minutes, with coverage below 50% last', () => {
    expect(sortIds(compareByTime)).toEqual(['half', 'full-fast', 'full-slow', 'full-untimed', 'low']);
  });
});
