import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import type { Box, Detection, UnnamedObject } from '@domain/scan/detection';
import { getOverlap, suppressDuplicates } from '../box-geometry';
import type { ObjectFinding } from '../finder';
import { MAX_ALTERNATIVE_COUNT, MIN_LISTED_CONFIDENCE } from './create-detections';
import type { FoodCandidate } from './food-candidate';
import { getFixtureScore, getPackageScore } from './object-roles';

const MAX_UNNAMED_OBJECT_COUNT = 8;
const MIN_RATING = 0.16;

function rateObject(object: ObjectFinding): number {
  const groceryScore = Math.max(object.classScores.food, getPackageScore(object));
  return object.objectness * groceryScore * (1 - getFixtureScore(object));
}

function isOverlapping(first: Box, second: Box): boolean {
  return getOverlap(first, second) > 0.35;
}

function listGuesses(box: Box, produce: readonly FoodCandidate[]): string[] {
  const candidate = produce.find((other) => other.box === box);
  return candidate
    ? uniq([candidate.food.name, ...candidate.alternatives]).slice(0, MAX_ALTERNATIVE_COUNT)
    : [];
}

/** Returns the clearest foods and packages that no detection covers. */
export function selectUnnamedObjects(
  objects: readonly ObjectFinding[],
  produce: readonly FoodCandidate[],
  detections: readonly Detection[],
): UnnamedObject[] {
  // One more tomato in a heap of listed tomatoes needs no question, even if it was not counted.
  const repeats = produce.filter(
    ({ food, confidence }) =>
      confidence >= MIN_LISTED_CONFIDENCE && detections.some(({ name }) => name === food.name),
  );
  const namedBoxes = detections.flatMap(({ boxes }) => boxes);
  const unnamed = objects.filter(
    (object) =>
      rateObject(object) >= MIN_RATING &&
      !repeats.some(({ box }) => box === object.box) &&
      !namedBoxes.some((box) => isOverlapping(box, object.box)),
  );
  return suppressDuplicates(
    sortBy(unnamed, (object) => -rateObject(object)),
    isOverlapping,
  )
    .slice(0, MAX_UNNAMED_OBJECT_COUNT)
    .map(({ box }) => ({ box, guesses: listGuesses(box, produce) }));
}
