import mapValues from 'lodash/mapValues';
import { LABELER_CLASS_INDEXES } from './labeler-classes';
import { needsSecondView } from './needs-second-view';

const ZERO_SCORES = mapValues(LABELER_CLASS_INDEXES, () => 0);

describe('needsSecondView', () => {
  it.each([
    [true, 'a food with an uncertain class', { food: 0.9, tomato: 0.4 }],
    [false, 'a food with a conclusive class', { food: 0.9, tomato: 0.9 }],
    [false, 'a food that matches no class', { food: 0.6, vegetable: 0.5 }],
    [false, 'an inedible object', { food: 0.1, tomato: 0.4 }],
  ])('returns %s for %s', (expected, _, scores) => {
    expect(needsSecondView({ ...ZERO_SCORES, ...scores })).toBe(expected);
  });
});
