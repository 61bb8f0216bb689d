import sumBy from 'lodash/sumBy';
import type { DishFamily } from '@domain/recipe/dish-family';
import { MAX_SUGGESTION_COUNT } from '@domain/recipe/meal-suggester';
import type { MealSlot } from '@domain/recipe/recipe';
import type { Candidate, CandidateSource, MealFeatures } from './candidate';
import type { MealRequest } from './meal-request';

interface ScoredCandidate extends Candidate {
  dishName: string;
  score: number;
}

/** Variety never displaces the first meals that need no shopping. */
const MIN_COMPLETE_MEAL_COUNT = 3;
const MAX_REWARDED_KITCHEN_FOOD_COUNT = 5;
const LIGHT_FAMILIES: Record<MealSlot, readonly DishFamily[]> = {
  breakfast: [],
  lunch: ['porridge', 'pancakes'],
  dinner: ['wrap', 'sandwich', 'toast', 'salad', 'pancakes'],
};

const WEIGHTS = {
  neededCompleteMeal: 100,
  missingIngredient: -13,
  missingMainIngredient: -12,
  kitchenFood: 1,
  protein: 5,
  perishableProtein: 5,
  lightDish: -6,
  ownRecipe: 20,
  useSoonFood: 16,
  repeatedMainIngredient: -13,
  repeatedFamily: -6,
  repeatedFeaturedFood: -2,
  shownDish: -500,
};

function computeBaseScore(meal: MealFeatures, mealType: MealSlot): number {
  return (
    WEIGHTS.missingIngredient * meal.missingCount +
    WEIGHTS.missingMainIngredient * Number(meal.isMainMissing) +
    WEIGHTS.kitchenFood * Math.min(meal.kitchenFoodCount, MAX_REWARDED_KITCHEN_FOOD_COUNT) +
    WEIGHTS.protein * Number(meal.hasProtein) +
    WEIGHTS.perishableProtein * Number(meal.usesPerishableProtein) +
    WEIGHTS.lightDish * Number(LIGHT_FAMILIES[mealType].some((family) => family === meal.family)) +
    WEIGHTS.ownRecipe * Number(meal.isOwn)
  );
}

function createCounter<Value>(values: readonly Value[]): (value: Value) => number {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return (value) => counts.get(value) ?? 0;
}

/** Scores a meal by its base score and by what it adds to the `selected` meals. */
function createScorer(selected: readonly MealFeatures[], mealType: MealSlot): (meal: MealFeatures) => number {
  const needsCompleteMeal =
    selected.filter(({ missingCount }) => missingCount === 0).length < MIN_COMPLETE_MEAL_COUNT;
  const countMainUses = createCounter(selected.map(({ mainGroup }) => mainGroup));
  const countFamilyUses = createCounter(selected.map(({ family }) => family));
  const countFeaturedUses = createCounter(selected.flatMap(({ featuredGroups }) => featuredGroups));
  const countUseSoonUses = createCounter(selected.flatMap(({ useSoonGroups }) => useSoonGroups));

  return (meal) =>
    computeBaseScore(meal, mealType) +
    WEIGHTS.neededCompleteMeal * Number(needsCompleteMeal && meal.missingCount === 0) +
    // The reward for a food halves with each selected meal that already uses it.
    WEIGHTS.useSoonFood * sumBy(meal.useSoonGroups, (group) => 0.5 ** countUseSoonUses(group)) +
    WEIGHTS.repeatedMainIngredient * countMainUses(meal.mainGroup) +
    WEIGHTS.repeatedFamily * countFamilyUses(meal.family) +
    WEIGHTS.repeatedFeaturedFood * sumBy(meal.featuredGroups, countFeaturedUses);
}

function usesKitchenFood({ kitchenFoodCount }: MealFeatures): boolean {
  return kitchenFoodCount > 0;
}

/** Renders sources in order of their preview's score, until no remaining preview beats the best candidate. */
function findBestCandidate(
  sources: readonly CandidateSource[],
  scoreMeal: (meal: MealFeatures) => number,
  excludedIds: readonly string[],
): ScoredCandidate | null {
  const rankedSources = sources
    .map((source) => ({
      source,
      previewScore: Math.max(...source.previews.filter(usesKitchenFood).map(scoreMeal)),
    }))
    .filter(({ previewScore }) => previewScore > -Infinity)
    .sort((a, b) => b.previewScore - a.previewScore);

  function isExcluded({ recipe }: Candidate): boolean {
    return excludedIds.includes(recipe.id);
  }

  function wasDishShown(dishName: string): boolean {
    return (
      excludedIds.length > 0 &&
      sources.some((source) => source.dishName === dishName && source.listCandidates().some(isExcluded))
    );
  }

  let best: ScoredCandidate | null = null;
  for (const { source, previewScore } of rankedSources) {
    if (best && best.score >= previewScore) break;
    const penalty = wasDishShown(source.dishName) ? WEIGHTS.shownDish : 0;
    for (const candidate of source.listCandidates()) {
      if (isExcluded(candidate) || !usesKitchenFood(candidate.features)) continue;
      const score = scoreMeal(candidate.features) + penalty;
      if (!best || score > best.score) best = { ...candidate, dishName: source.dishName, score };
    }
  }
  return best;
}

/** Greedily selects different dishes. Another variant of an excluded recipe's dish is the last resort. */
export function selectCandidates(
  sources: readonly CandidateSource[],
  { mealType, excludedIds }: MealRequest,
): Candidate[] {
  const selected: ScoredCandidate[] = [];
  let remainingSources = sources;
  while (selected.length < MAX_SUGGESTION_COUNT) {
    const scoreMeal = createScorer(
      selected.map(({ features }) => features),
      mealType,
    );
    const best = findBestCandidate(remainingSources, scoreMeal, excludedIds);
    if (!best) break;
    selected.push(best);
    remainingSources = remainingSources.filter(({ dishName }) => dishName !== best.dishName);
  }
  return selected;
}
