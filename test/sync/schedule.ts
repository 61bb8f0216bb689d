import fc from 'fast-check';
import type { CollectionName } from '@domain/household/collections';
import { COLLECTION_NAMES } from '@infrastructure/sync/row-version';

const STEP_COUNT = 30;
const HOUR_MS = 60 * 60 * 1000;
const YEAR_MS = 365 * 24 * HOUR_MS;

export type Action =
  | { type: 'edit' | 'delete'; collection: CollectionName }
  | { type: 'merge' | 'disconnect' | 'reconnect' | 'restart' | 'flush' }
  | { type: 'set-clock'; skewMs: number }
  | { type: 'wait'; durationMs: number };

interface Schedule {
  initialSkewsMs: [number, number];
  steps: { deviceIndex: 0 | 1; action: Action }[];
}

const skewMs = fc.constantFrom(0, 0, 200, -200, 30_000, -30_000, HOUR_MS, -HOUR_MS, YEAR_MS, -YEAR_MS);

function createActionArbitrary(collections: CollectionName[]): fc.Arbitrary<Action> {
  const collection = fc.constantFrom(...collections);
  return fc.oneof(
    { weight: 6, arbitrary: fc.record({ type: fc.constant('edit'), collection }) },
    { weight: 3, arbitrary: fc.record({ type: fc.constant('delete'), collection }) },
    { weight: 3, arbitrary: fc.constant({ type: 'merge' }) },
    { weight: 1, arbitrary: fc.constant({ type: 'disconnect' }) },
    { weight: 2, arbitrary: fc.constant({ type: 'reconnect' }) },
    { weight: 2, arbitrary: fc.constant({ type: 'restart' }) },
    { weight: 3, arbitrary: fc.constant({ type: 'flush' }) },
    { weight: 1, arbitrary: fc.record({ type: fc.constant('set-clock'), skewMs }) },
    { weight: 4, arbitrary: fc.record({ type: fc.constant('wait'), durationMs: fc.nat(40) }) },
  );
}

/** A schedule edits only two collections, so that the devices often conflict. */
const scheduleArbitrary: fc.Arbitrary<Schedule> = fc
  .subarray([...COLLECTION_NAMES], { minLength: 2, maxLength: 2 })
  .chain((collections) => {
    const step = fc.record({
      deviceIndex: fc.constantFrom(0, 1),
      action: createActionArbitrary(collections),
    });
    return fc.record({
      initialSkewsMs: fc.tuple(skewMs, skewMs),
      steps: fc.array(step, { minLength: STEP_COUNT, maxLength: STEP_COUNT }),
    });
  });

export function generateSchedule(seed: number): Schedule {
  const [schedule] = fc.sample(fc.noBias(scheduleArbitrary), { seed, numRuns: 1 });
  if (!schedule) throw new Error(`fast-check generated no schedule for seed ${seed}.`);
  return schedule;
}
