import { stepQuantity } from './step-quantity';

it.each([
  [2, 'pcs', 1, 3],
  [null, 'pcs', 1, 1],
  [1, 'pcs', -1, null],
  [227, 'g', 1, 250],
  [227, 'g', -1, 200],
  [1, 'l', -1, 0.5],
  [10_000, 'g', 1, null],
])('steps %s %s by %d to %s', (quantity, unit, direction, expected) => {
  expect(stepQuantity(quantity, unit, direction)).toBe(expected);
});
