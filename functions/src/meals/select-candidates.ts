import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';
import { MAX_SUGGESTION_COUNT } from '@domain/recipe/meal-suggester';
import type { Candidate } from './candidate';

/** Variety never displaces the first meals that need no shopping. */
const MIN_COMPLETE_MEAL_COUNT = 3;
const MAX_REWARDED_KITCHEN_FOOD_COUNT = 5;

const WEIGHTS = {
  neededCompleteMeal: 100,
  missingIngredient: -12,
  missingMainIngredient: -8,
  kitchenFood: 1,
  protein: 4,
  ownRecipe: 14,
  useSoonFood: 10,
  repeatedMainIngredient: -14,
  repeatedFamily: -6,
  repeatedTitleFood: -2,
  shownDish: -200,
};

function countMatches(candidates: readonly Candidate[], isMatch: (candidate: Candidate) => boolean): number {
  return candidates.filter(isMatch).length;
}

function isComplete({ coverage }: Candidate): boolean {
  return coverage.missing.length === 0;
}

function scoreMerit(candidate: Candidate): number {
  return (
    WEIGHTS.missingIngredient * candidate.coverage.missing.length +
    WEIGHTS.missingMainIngredient * Number(candidate.isMainMissing) +
    WEIGHTS.kitchenFood * Math.min(candidate.kitchenFoodCount, MAX_REWARDED_KITCHEN_FOOD_COUNT) +
    WEIGHTS.protein * Number(candidate.hasProtein) +
    WEIGHTS.ownRecipe * Number(candidate.recipe.origin === 'own')
  );
}

/** Scores what `candidate` adds to the meals that are already `selected`. */
function scoreContribution(candidate: Candidate, selected: readonly Candidate[]): number {
  const { mainGroup, titleGroups, useSoonGroups, recipe } = candidate;
  const isNeeded = isComplete(candidate) && countMatches(selected, isComplete) < MIN_COMPLETE_MEAL_COUNT;
  // The reward for a food halves with each selected meal that already uses it.
  const useSoonShare = sumBy(
    useSoonGroups,
    (group) => 0.5 ** countMatches(selected, (other) => other.useSoonGroups.includes(group)),
  );
  const titleRepeatCount = sumBy(titleGroups, (group) =>
    countMatches(selected, (other) => other.titleGroups.includes(group)),
  );
  return (
    WEIGHTS.neededCompleteMeal * Number(isNeeded) +
    WEIGHTS.useSoonFood * useSoonShare +
    WEIGHTS.repeatedMainIngredient * countMatches(selected, (other) => other.mainGroup === mainGroup) +
    WEIGHTS.repeatedFamily *
      countMatches(selected, (other) => other.recipe.dishFamily === recipe.dishFamily) +
    WEIGHTS.repeatedTitleFood * titleRepeatCount
  );
}

/** Greedily selects different dishes. Another variant of an excluded recipe's dish is the last resort. */
export function selectCandidates(
  candidates: readonly Candidate[],
  excludedIds: readonly string[],
): Candidate[] {
  const excludedIdSet = new Set(excludedIds);
  const shownDishNames = new Set(
    candidates.filter(({ recipe }) => excludedIdSet.has(recipe.id)).map(({ dishName }) => dishName),
  );
  const selected: Candidate[] = [];
  let remaining = candidates.filter(
    ({ recipe, kitchenFoodCount }) => kitchenFoodCount > 0 && !excludedIdSet.has(recipe.id),
  );

  while (selected.length < MAX_SUGGESTION_COUNT) {
    const best = maxBy(
      remaining,
      (candidate) =>
        scoreMerit(candidate) +
        scoreContribution(candidate, selected) +
        WEIGHTS.shownDish * Number(shownDishNames.has(candidate.dishName)),
    );
    if (!best) break;
    selected.push(best);
    remaining = remaining.filter(({ dishName }) => dishName !== best.dishName);
  }
  return selected;
}
