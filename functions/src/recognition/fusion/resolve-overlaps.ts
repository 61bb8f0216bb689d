import sortBy from 'lodash/sortBy';
import { LIKELY_CONFIDENCE } from '@domain/scan/detection';
import { getContainment, getIou, getOverlap } from '../box-geometry';
import type { FoodCandidate } from './food-candidate';

const MIN_CONTAINMENT = 0.7;
const SAME_OBJECT_IOU = 0.4;

/** A food seen inside a named package is the picture on it, or its contents. */
function isOnPackage(candidate: FoodCandidate, packages: readonly FoodCandidate[]): boolean {
  return packages.some(
    ({ box, confidence }) =>
      confidence >= LIKELY_CONFIDENCE && getContainment(candidate.box, box) >= MIN_CONTAINMENT,
  );
}

function contradictsCandidate(stronger: FoodCandidate, weaker: FoodCandidate): boolean {
  if (stronger.food === weaker.food) return false;
  // A loose box around several foods does not overrule a well-outlined object inside it.
  const isNested = getOverlap(stronger.box, weaker.box) >= 0.8 && stronger.objectness >= weaker.objectness;
  return isNested || getIou(stronger.box, weaker.box) >= SAME_OBJECT_IOU;
}

/** Leaves one food for each object: its label's if that is legible, and otherwise the most confident. */
export function resolveOverlaps(
  packages: readonly FoodCandidate[],
  produce: readonly FoodCandidate[],
): FoodCandidate[] {
  const accepted: FoodCandidate[] = [];
  for (const candidate of sortBy(produce, ({ confidence }) => -confidence)) {
    const isContradicted = accepted.some((stronger) => contradictsCandidate(stronger, candidate));
    if (!isContradicted && !isOnPackage(candidate, packages)) accepted.push(candidate);
  }
  return [...packages, ...accepted];
}
