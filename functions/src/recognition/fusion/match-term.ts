import { distance } from 'fastest-levenshtein';
import groupBy from 'lodash/groupBy';
import minBy from 'lodash/minBy';
import once from 'lodash/once';
import range from 'lodash/range';
import { PACKAGING_WORDS } from './data/label-words';
import { getLabelTermsByKey, type LabelTerm } from './label-terms';
import { isKnownWord } from './label-vocabulary';

/** A term tolerates one wrong, missing or extra letter for each this many letters. */
const LETTERS_PER_EDIT = 5;
const MIN_CORRECTABLE_LENGTH = 5;
/** Brands are so numerous that illegible text is often within one edit of a shorter one. */
const MIN_CORRECTABLE_BRAND_LENGTH = 7;
const MAX_EDIT_COUNT = 2;

export interface TermMatch {
  term: LabelTerm;
  editCount: number;
}

function isCorrectableTerm({ key, source }: LabelTerm): boolean {
  return source !== 'brand' || key.length >= MIN_CORRECTABLE_BRAND_LENGTH;
}

const getTermsByLength = once(() =>
  groupBy([...getLabelTermsByKey().values()].filter(isCorrectableTerm), (term) => term.key.length),
);

function findClosestTerm(key: string): TermMatch | null {
  const lengths = range(
    Math.max(MIN_CORRECTABLE_LENGTH, key.length - MAX_EDIT_COUNT),
    key.length + MAX_EDIT_COUNT + 1,
  );
  const closeTerms = lengths.flatMap((length) => {
    const maxEditCount = Math.min(MAX_EDIT_COUNT, length / LETTERS_PER_EDIT);
    return (getTermsByLength()[length] ?? []).filter((term) => distance(key, term.key) <= maxEditCount);
  });
  const matches = closeTerms.map((term) => ({ term, editCount: distance(key, term.key) }));
  return minBy(matches, (match) => match.editCount) ?? null;
}

/** True for "smoothe", which is more probably "smooth" than "smoothie". */
function resemblesPackagingWord(key: string): boolean {
  return [...PACKAGING_WORDS].some((word) => distance(key, word) <= 1);
}

/** Returns the term that all of `words` spell. Only text with an unknown word can be an OCR error. */
export function matchTerm(words: readonly string[]): TermMatch | null {
  const key = words.join('');
  const term = getLabelTermsByKey().get(key);
  if (term) return { term, editCount: 0 };
  const isCorrectable =
    key.length >= MIN_CORRECTABLE_LENGTH && !words.every(isKnownWord) && !resemblesPackagingWord(key);
  return isCorrectable ? findClosestTerm(key) : null;
}
