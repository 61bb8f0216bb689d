import { formatList } from '@core/format-list';
import type { Step } from '../foods/cooking-facts';
import { countMicrowaveBatches } from './cooking-time';

const MAX_SERVINGS_PER_PAN = 6;
const MIN_BATCHES_FOR_TWO_PANS = 3;
const STOVETOP_PAN = /(?<!sheet )\bpan\b|(?<!air-)\bfry\b/i;
export const MICROWAVE_VERB = /\bmicrowave(?!-safe)/i;

const CAPACITY_ADVICE = [
  { pattern: /saucepan|\bpot\b/, phrase: 'use your largest pots' },
  { pattern: /frying pan/, phrase: 'divide the frying between two large pans' },
  { pattern: /sheet pan/, phrase: 'spread the food over two or three sheet pans' },
  { pattern: MICROWAVE_VERB, phrase: 'microwave half at a time (the times are for each half)' },
];

function countBatches({ servingsPerBatch }: Step, servings: number): number {
  return servingsPerBatch ? Math.ceil(servings / servingsPerBatch) : 1;
}

function countPans(step: Step, servings: number): number {
  return countBatches(step, servings) >= MIN_BATCHES_FOR_TWO_PANS && STOVETOP_PAN.test(step.text) ? 2 : 1;
}

/** The number of times that `step` is done one after another. */
export function countRepetitions(step: Step, servings: number): number {
  if (!step.servingsPerBatch) return MICROWAVE_VERB.test(step.text) ? countMicrowaveBatches(servings) : 1;
  return Math.ceil(countBatches(step, servings) / countPans(step, servings));
}

export function appendBatchNote(step: Step, servings: number): string {
  if (countPans(step, servings) > 1) return `${step.text} Work in batches, with two pans going at once.`;
  return countBatches(step, servings) > 1 ? `${step.text} Work in batches.` : step.text;
}

/** Returns advice for a household whose food does not fit the one pan or bowl that `steps` name. */
export function listCapacityNotes(steps: readonly Step[], servings: number): string[] {
  if (servings <= MAX_SERVINGS_PER_PAN) return [];
  const text = steps.flatMap((step) => (step.servingsPerBatch ? [] : step.text)).join(' ');
  const advice = CAPACITY_ADVICE.filter(({ pattern }) => pattern.test(text)).map(({ phrase }) => phrase);
  return advice.length > 0 ? [`For this many servings, ${formatList(advice)}.`] : [];
}
