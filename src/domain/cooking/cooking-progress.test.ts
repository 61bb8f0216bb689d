import { buildRecipe } from '@domain/household/__fixtures__/row-builders';
import { createProgress, isProgressExpired, listCheckedIndexes } from './cooking-progress';

const DAY_MS = 24 * 3600 * 1000;
const recipe = buildRecipe('Soup', [], { steps: ['Chop.', 'Simmer.', 'Serve.'] });
const progress = createProgress(recipe, [0, 1], 0);

it('unchecks a step whose text was edited', () => {
  expect(listCheckedIndexes([progress], { ...recipe, steps: ['Chop.', 'Fry.', 'Serve.'] })).toEqual([0]);
});

it('ignores the progress of another recipe', () => {
  expect(listCheckedIndexes([progress], { ...recipe, id: 'stew' })).toEqual([]);
});

it.each([
  [2, false],
  [7, true],
])('after %i days, expiry is %s', (dayCount, expected) => {
  expect(isProgressExpired(progress, dayCount * DAY_MS)).toBe(expected);
});
