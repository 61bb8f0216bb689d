import type { Technique } from '../foods/cooking-facts';
import type { CookingFood } from '../kitchen';

const MAX_MICROWAVE_SERVINGS = 6;
const MICROWAVE_TIME_PER_EXTRA_SERVING = 0.55;

export function countMicrowaveBatches(servings: number): number {
  return Math.ceil(servings / MAX_MICROWAVE_SERVINGS);
}

/** A microwave's time grows with its load. `minutes` is for one serving, and the result for one batch. */
export function scaleMicrowaveMinutes(minutes: number, servings: number): number {
  const servingsPerBatch = servings / countMicrowaveBatches(servings);
  return minutes * (1 + (servingsPerBatch - 1) * MICROWAVE_TIME_PER_EXTRA_SERVING);
}

export function getTechniqueMinutes(food: CookingFood, technique: Technique, servings: number): number {
  const minutes = food.facts.minutes?.[technique];
  if (minutes === undefined) throw new Error(`Food "${food.baseName}" has no minutes for "${technique}".`);
  return technique === 'microwave' ? scaleMicrowaveMinutes(minutes, servings) : minutes;
}
