import type { TermMatch } from './match-term';

// Evidence and costs are measured in letters.
const EVEN_ODDS_EVIDENCE = 2.5;
const LOG_ODDS_PER_LETTER = 2;
const EDIT_COST = 2.5;
const IMPLAUSIBLE_EDIT_COST = 4;
/** Aliases and brands far outnumber the names in common use, so they match by chance more often. */
const RARE_TERM_COST = 0.75;
/** A reading this confident has no wrong letters, so a near match is a different word or a cropped one. */
const ERROR_FREE_SCORE = 0.97;
/** A corrected reading can be an unknown brand name, so it is never rated Sure. */
const MAX_CORRECTED_CONFIDENCE = 0.88;

/** Illegible text spells short terms by chance, so the evidence is the number of reliably read letters. */
export function estimateReadConfidence(
  { term, editCount }: TermMatch,
  readKey: string,
  score: number,
): number {
  const isCropped = term.key.includes(readKey) || readKey.includes(term.key);
  const editCost = isCropped || score < ERROR_FREE_SCORE ? EDIT_COST : IMPLAUSIBLE_EDIT_COST;
  const sourceCost = term.source === 'name' ? 0 : RARE_TERM_COST;
  const evidence = term.key.length * score - editCount * editCost - sourceCost;
  const confidence = 1 / (1 + Math.exp(-LOG_ODDS_PER_LETTER * (evidence - EVEN_ODDS_EVIDENCE)));
  return editCount === 0 ? confidence : Math.min(confidence, MAX_CORRECTED_CONFIDENCE);
}
