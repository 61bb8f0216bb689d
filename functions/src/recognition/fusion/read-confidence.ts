import type { TermMatch } from './match-term';

// Evidence and costs are measured in letters.
const EVEN_ODDS_EVIDENCE = 2.5;
const EDIT_COST = 2.5;
const IMPLAUSIBLE_EDIT_COST = 4;
/** Aliases and brands far outnumber the names in common use, so they match by chance more often. */
const RARE_TERM_COST = 0.75;
/** A reading this confident has no wrong letters, so a near match is a different word or a cropped one. */
const ERROR_FREE_SCORE = 0.97;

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
  return 1 / (1 + Math.exp(-2 * (evidence - EVEN_ODDS_EVIDENCE)));
}
