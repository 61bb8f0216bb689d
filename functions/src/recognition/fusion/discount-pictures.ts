import { getContainment } from '../box-geometry';
import type { ObjectFinding, TextFinding } from '../finder';
import type { FoodCandidate } from './food-candidate';
import { findPackage, getPackageScore } from './object-roles';

const MIN_TEXT_SCORE = 0.85;
const MIN_PACKAGE_SCORE = 0.3;
/** Low enough that the candidate is never kept by default. */
const PICTURE_DISCOUNT = 0.5;

/** Lowers the confidence of foods seen on a printed package, where they are as often a picture as real. */
export function discountPictures(
  produce: readonly FoodCandidate[],
  lines: readonly TextFinding[],
  objects: readonly ObjectFinding[],
): FoodCandidate[] {
  const printedPackages = lines
    .filter((line) => line.score >= MIN_TEXT_SCORE)
    .flatMap((line) => findPackage(line.box, objects) ?? [])
    .filter((object) => getPackageScore(object) >= MIN_PACKAGE_SCORE);
  return produce.map((candidate) => {
    const isOnPackage = printedPackages.some(({ box }) => getContainment(candidate.box, box) >= 0.8);
    // The labeler recognizes milk and other drinks by their containers.
    const isDrink = ['ml', 'l'].includes(candidate.food.unit) || candidate.food.category === 'alcohol';
    return isOnPackage && !isDrink
      ? { ...candidate, confidence: candidate.confidence * PICTURE_DISCOUNT }
      : candidate;
  });
}
