import { type ClassScores, FOOD_CLASSES } from './labeler-classes';

const MIN_EDIBLE_SCORE = 0.25;
/** A second view rarely changes the result when the best food class scores outside this range. */
const MIN_UNCERTAIN_SCORE = 0.1;
const MAX_UNCERTAIN_SCORE = 0.8;

/** True when `scores` indicate a food or a drink whose class is uncertain. */
export function needsSecondView(scores: ClassScores): boolean {
  if (scores.food + scores.drink < MIN_EDIBLE_SCORE) return false;
  const bestScore = Math.max(...FOOD_CLASSES.map((foodClass) => scores[foodClass]));
  return bestScore >= MIN_UNCERTAIN_SCORE && bestScore < MAX_UNCERTAIN_SCORE;
}
