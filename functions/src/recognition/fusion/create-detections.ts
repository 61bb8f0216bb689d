import partition from 'lodash/partition';
import round from 'lodash/round';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import { convertQuantity, roundQuantity } from '@domain/amount/amount';
import { type Detection, LIKELY_CONFIDENCE } from '@domain/scan/detection';
import { LIMITS } from '@domain/validation/limits';
import { getArea, getContainment, getOverlap, suppressDuplicates } from '../box-geometry';
import type { FoodCandidate } from './food-candidate';

export const MIN_LISTED_CONFIDENCE = 0.25;
const MIN_RELATIVE_OBJECTNESS = 0.45;
const MAX_UNSURE_COUNT = 5;
export const MAX_ALTERNATIVE_COUNT = 3;

function removeOverlaps(ranked: readonly FoodCandidate[]): FoodCandidate[] {
  return suppressDuplicates(ranked, (first, second) => getOverlap(first, second) > 0.55);
}

/** True for a box around several well-outlined candidates, such as a bowl of eggs. */
function isGroup({ box, objectness }: FoodCandidate, ranked: readonly FoodCandidate[]): boolean {
  const members = ranked.filter(
    (other) =>
      other.objectness >= objectness / 2 &&
      getArea(other.box) < getArea(box) * 0.6 &&
      getContainment(other.box, box) > 0.8,
  );
  return removeOverlaps(members).length >= 2;
}

/** Returns one candidate for each physical object. Poorly outlined boxes are fragments of the others. */
function selectInstances(candidates: readonly FoodCandidate[]): FoodCandidate[] {
  const minObjectness = Math.max(...candidates.map(({ objectness }) => objectness)) * MIN_RELATIVE_OBJECTNESS;
  const outlined = candidates.filter(
    ({ isFromLabel, objectness }) => isFromLabel || objectness >= minObjectness,
  );
  const ranked = sortBy(outlined, ({ objectness }) => -objectness);
  return removeOverlaps(ranked.filter((candidate) => !isGroup(candidate, ranked)));
}

/** A package whose size is illegible is assumed to match the first one whose size was read. */
function sumPackSizes(instances: readonly FoodCandidate[]): Pick<Detection, 'quantity' | 'unit'> | null {
  const [reference] = instances.flatMap(({ packSize }) => packSize ?? []);
  if (reference === undefined) return null;
  const total = sumBy(
    instances,
    ({ packSize }) =>
      (packSize && convertQuantity(packSize.quantity, packSize.unit, reference.unit)) ?? reference.quantity,
  );
  return total <= LIMITS.quantity ? { quantity: roundQuantity(total), unit: reference.unit } : null;
}

function suggestAmount(
  best: FoodCandidate,
  instances: readonly FoodCandidate[],
): Pick<Detection, 'quantity' | 'unit'> {
  if (best.isFromLabel) return sumPackSizes(instances) ?? { quantity: instances.length, unit: 'pack' };
  // A photo shows how many apples there are, but not how many grams of grapes.
  return best.food.unit === 'pcs'
    ? { quantity: instances.length, unit: 'pcs' }
    : { quantity: null, unit: null };
}

function createDetection(best: FoodCandidate, ranked: readonly FoodCandidate[]): Detection {
  const instances = selectInstances(ranked.filter((candidate) => candidate.isFromLabel === best.isFromLabel));
  const confidence = round(best.confidence, 2);
  const alternatives = uniq(best.alternatives).filter((name) => name !== best.food.name);
  return {
    name: best.food.name,
    ...suggestAmount(best, instances),
    confidence,
    kept: confidence >= LIKELY_CONFIDENCE,
    boxes: instances.map(({ box }) => box),
    alternatives: alternatives.slice(0, MAX_ALTERNATIVE_COUNT),
    isFromLabel: best.isFromLabel,
  };
}

/** Returns one detection for each food, most confident first. */
export function createDetections(candidates: readonly FoodCandidate[]): Detection[] {
  const ranked = sortBy(
    candidates.filter(({ confidence }) => confidence >= MIN_LISTED_CONFIDENCE),
    ({ confidence }) => -confidence,
  );
  const detections = uniqBy(ranked, 'food').map((best) =>
    createDetection(
      best,
      ranked.filter(({ food }) => food === best.food),
    ),
  );
  const [kept, unsure] = partition(detections, 'kept');
  return [...kept, ...unsure.slice(0, MAX_UNSURE_COUNT)];
}
