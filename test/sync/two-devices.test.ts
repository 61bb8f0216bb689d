import range from 'lodash/range';
import { runSchedule } from './run-schedule';

// `npm run bench:sync` runs 1,000 seeds.
it.each(range(1, 11))('keeps the sync invariants on two devices under schedule %d', async (seed) => {
  await expect(runSchedule(seed)).resolves.toBeUndefined();
});
