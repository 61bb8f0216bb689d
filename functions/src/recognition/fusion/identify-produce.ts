import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { splitList } from '@domain/food/split-list';
import { getIou } from '../box-geometry';
import type { ObjectFinding } from '../finder';
import { APPEARANCE_RULES, type AppearanceRule } from './data/appearance-rules';
import type { FoodCandidate } from './food-candidate';
import { requireFood } from './require-food';

const MIN_VOTER_IOU = 0.2;
/** The weight of an implicit vote for no food, which discounts a box that few others support. */
const BACKGROUND_VOTE_WEIGHT = 0.1;
/** The vote at which a name is as often right as wrong. */
const EVEN_ODDS_VOTE = 0.32;
const MIN_VOTE = 0.02;

function getRuleScore(rule: AppearanceRule, { classScores, color }: ObjectFinding): number {
  const hasExpectedColor = rule.hasColor?.(color) ?? true;
  return hasExpectedColor ? classScores[rule.labelerClass] * (rule.reliability ?? 1) : 0;
}

/** Averages each rule's score over the boxes that overlap `object`, and returns the rules best first. */
function rankRules(
  object: ObjectFinding,
  objects: readonly ObjectFinding[],
): { rule: AppearanceRule; vote: number }[] {
  const voters = objects
    .filter((voter) => getIou(voter.box, object.box) >= MIN_VOTER_IOU)
    .map((voter) => ({ voter, weight: getIou(voter.box, object.box) * voter.objectness }));
  const totalWeight = BACKGROUND_VOTE_WEIGHT + sumBy(voters, 'weight');
  const votes = APPEARANCE_RULES.map((rule) => ({
    rule,
    vote: sumBy(voters, ({ voter, weight }) => weight * getRuleScore(rule, voter)) / totalWeight,
  }));
  return sortBy(
    votes.filter(({ vote }) => vote >= MIN_VOTE),
    ({ vote }) => -vote,
  );
}

/** Raw scores are not probabilities. Measured odds of a right name grow with about the square of the vote. */
function calibrateVote(vote: number): number {
  const odds = (vote / EVEN_ODDS_VOTE) ** 2;
  return odds / (1 + odds);
}

/** Returns a candidate for each box that resembles a food. Several can describe the same object. */
export function identifyProduce(objects: readonly ObjectFinding[]): FoodCandidate[] {
  return objects.flatMap((object) => {
    const [best, runnerUp] = rankRules(object, objects);
    if (best === undefined) return [];
    const runnerUpNames = runnerUp && runnerUp.vote >= best.vote / 4 ? [runnerUp.rule.food] : [];
    return {
      food: requireFood(best.rule.food),
      box: object.box,
      objectness: object.objectness,
      confidence: calibrateVote(best.vote),
      alternatives: [...runnerUpNames, ...splitList(best.rule.lookalikes)],
      isFromLabel: false,
      packSize: null,
    };
  });
}
