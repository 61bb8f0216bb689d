import sumBy from 'lodash/sumBy';
import type { Step } from '../foods/cooking-facts';
import { countRepetitions, MICROWAVE_VERB } from './batching';
import type { RenderedStep } from './render-step';

interface Allowance {
  minutes: number;
  minutesPerServing: number;
}

/** Something that proceeds unattended until a later step needs it. */
interface BackgroundTask {
  endMinute: number;
  isNeededBy(step: RenderedStep): boolean;
}

const ROUNDING_MINUTES = 5;
const BATCH_CHANGE_MINUTES = 0.6;
/** Matches only the upper bound of "8 to 10 minutes". */
const STATED_TIME = /(\d+) (second|minute|hour)s?( on each side)?/g;
const MINUTES_PER_UNIT = new Map([
  ['second', 1 / 60],
  ['minute', 1],
  ['hour', 60],
]);
const USES_PREHEATED_APPLIANCE = /\b(bake|roast|air-fry|grill)\b/i;

const TIMED_STEP_HANDLING: Allowance = { minutes: 0.4, minutesPerServing: 0.06 };
const UNTIMED_STEP_HANDLING: Allowance = { minutes: 0.5, minutesPerServing: 0.15 };
/** Waiting that a step implies without stating it. Only the first match applies. */
const HEATING_ALLOWANCES: readonly (Allowance & { pattern: RegExp })[] = [
  { pattern: /high pressure/, minutes: 7, minutesPerServing: 0.8 },
  { pattern: /pot of (salted )?water/, minutes: 4, minutesPerServing: 0.6 },
  { pattern: /saucepan of (salted )?water/, minutes: 2.5, minutesPerServing: 0.3 },
  { pattern: /to a (boil|simmer)/, minutes: 1.5, minutesPerServing: 0.4 },
  { pattern: /simmer/i, minutes: 0, minutesPerServing: 0.25 },
];

function applyAllowance({ minutes, minutesPerServing }: Allowance, servings: number): number {
  return minutes + minutesPerServing * servings;
}

export function sumStatedMinutes(text: string): number {
  return sumBy(
    [...text.matchAll(STATED_TIME)],
    ([, count, unit = '', perSide]) => Number(count) * (MINUTES_PER_UNIT.get(unit) ?? 0) * (perSide ? 2 : 1),
  );
}

function estimateStepMinutes(step: Step, servings: number): number {
  const activeMinutes = sumStatedMinutes(step.text) + (step.unstatedMinutes ?? 0);
  const repetitionCount = countRepetitions(step, servings);
  const handling = activeMinutes > 0 ? TIMED_STEP_HANDLING : UNTIMED_STEP_HANDLING;
  const heating = HEATING_ALLOWANCES.find(({ pattern }) => pattern.test(step.text));
  return (
    activeMinutes * repetitionCount +
    BATCH_CHANGE_MINUTES * (repetitionCount - 1) +
    applyAllowance(handling, servings) +
    (heating ? applyAllowance(heating, servings) : 0)
  );
}

function shareMicrowave(first: Step, second: Step): boolean {
  return MICROWAVE_VERB.test(first.text) && MICROWAVE_VERB.test(second.text);
}

/**
 * Returns the time from the first step to serving. Steps follow each other, except that a side and the
 * preheating run in the background, and a step that begins with "Meanwhile" starts with the step before it.
 */
export function estimateMinutes(
  steps: readonly RenderedStep[],
  servings: number,
  preheatMinutes: number,
): number {
  const backgroundTasks: BackgroundTask[] = [
    { endMinute: preheatMinutes, isNeededBy: ({ text }) => USES_PREHEATED_APPLIANCE.test(text) },
  ];
  let currentMinute = 0;
  let startMinute = 0;

  for (const [index, step] of steps.entries()) {
    const previousStep = steps[index - 1];
    const isConcurrent =
      step.text.startsWith('Meanwhile') && previousStep && !shareMicrowave(previousStep, step);
    const awaitedMinutes = backgroundTasks
      .filter((task) => task.isNeededBy(step))
      .map((task) => task.endMinute);
    startMinute = Math.max(isConcurrent ? startMinute : currentMinute, ...awaitedMinutes);
    const endMinute = startMinute + estimateStepMinutes(step, servings);

    const { side } = step;
    // A side that is made in batches needs attention throughout.
    if (side && !step.servingsPerBatch) {
      backgroundTasks.push({
        endMinute,
        isNeededBy: (laterStep) =>
          laterStep.slotNames.includes(side.slotName) || shareMicrowave(step, laterStep),
      });
      currentMinute = Math.max(currentMinute, startMinute + applyAllowance(TIMED_STEP_HANDLING, servings));
    } else {
      currentMinute = Math.max(currentMinute, endMinute);
    }
  }

  const totalMinutes = Math.max(currentMinute, ...backgroundTasks.map((task) => task.endMinute));
  return Math.ceil(Math.round(totalMinutes) / ROUNDING_MINUTES) * ROUNDING_MINUTES;
}
