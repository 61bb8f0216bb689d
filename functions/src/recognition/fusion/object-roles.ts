import maxBy from 'lodash/maxBy';
import type { Box } from '@domain/scan/detection';
import { getArea, getContainment } from '../box-geometry';
import type { ObjectFinding } from '../finder';

const MIN_PACKAGE_OBJECTNESS = 0.23;
const MIN_PACKAGE_RATING = 0.08;
/** Text this much smaller than an object is on something else inside it, such as a jar on a shelf. */
const MAX_PACKAGE_TO_TEXT_AREA_RATIO = 50;

export function getPackageScore({ classScores }: ObjectFinding): number {
  const { packagedGoods, bottle, tinCan, box, container, drink } = classScores;
  return Math.max(packagedGoods, bottle, tinCan, box, container, drink);
}

/** The score that the object is part of the kitchen, such as a shelf or a drawer. */
export function getFixtureScore({ classScores }: ObjectFinding): number {
  return Math.max(classScores.furniture, classScores.homeAppliance);
}

/** The labeler recognizes few bags and wrappers as packages, so a well-defined object also qualifies. */
function ratePackage(object: ObjectFinding): number {
  return object.objectness * (0.25 + getPackageScore(object)) * (1 - getFixtureScore(object));
}

/** Returns the object on which the text in `textBox` is most probably printed. */
export function findPackage(textBox: Box, objects: readonly ObjectFinding[]): ObjectFinding | undefined {
  const candidates = objects.filter(
    (object) =>
      object.objectness >= MIN_PACKAGE_OBJECTNESS &&
      getContainment(textBox, object.box) >= 0.75 &&
      getArea(object.box) <= getArea(textBox) * MAX_PACKAGE_TO_TEXT_AREA_RATIO &&
      ratePackage(object) >= MIN_PACKAGE_RATING,
  );
  return maxBy(candidates, ratePackage);
}
