import range from 'lodash/range';
import type { Box } from '@domain/scan/detection';
import { getBoundingBox, getContainment } from '../box-geometry';
import { INGREDIENT_PREFIXES, INGREDIENT_SUFFIXES } from './data/label-words';
import { findNextLine, type LabelLine, removeSmallPrint } from './label-lines';
import type { LabelTerm } from './label-terms';
import { matchTerm } from './match-term';
import { estimateReadConfidence } from './read-confidence';

const MAX_TERM_WORD_COUNT = 5;
const MAX_PHRASE_LINE_COUNT = 3;
/** How many words before a food are searched for an ingredient prefix, as in "with real butter". */
const PREFIX_WINDOW = 2;
/** A longer line is a sentence, which mentions foods without naming the product. */
const MAX_TITLE_WORD_COUNT = 6;
const MIN_READ_CONFIDENCE = 0.4;

/** An occurrence of a food's name or brand in the text of the photo. */
export interface Mention {
  term: LabelTerm;
  /** The line on which the term starts. */
  line: LabelLine;
  box: Box;
  /** The index in `line.words` of the term's first word. */
  wordIndex: number;
  /** The probability that the packaging shows this term. */
  readConfidence: number;
  /** True when the surrounding words show that the term is not the product's name. */
  isIngredient: boolean;
}

interface PhraseWord {
  word: string;
  line: LabelLine;
}

/** Returns the words of `line`, followed by those of the lines that continue it. */
function listPhraseWords(
  line: LabelLine | undefined,
  lines: readonly LabelLine[],
  lineCount: number,
): PhraseWord[] {
  if (line === undefined || lineCount === 0) return [];
  const followingWords = listPhraseWords(findNextLine(line, lines), lines, lineCount - 1);
  return [...line.words.map((word) => ({ word, line })), ...followingWords];
}

function isIngredientContext(line: LabelLine, phrase: PhraseWord[], start: number, end: number): boolean {
  const precedingWords = line.words.slice(Math.max(0, start - PREFIX_WINDOW), start);
  // In "low fat milk" and "no pulp orange juice", the prefix applies to the word between.
  const hasClaim = /^(fat|sodium|salt|sugar|pulp|moisture|calorie|stir)$/.test(precedingWords.at(-1) ?? '');
  const hasPrefix = !hasClaim && precedingWords.some((word) => INGREDIENT_PREFIXES.has(word));
  return (
    hasPrefix ||
    INGREDIENT_SUFFIXES.has(phrase[end]?.word ?? '') ||
    line.words.length - (end - start) >= MAX_TITLE_WORD_COUNT
  );
}

function findLineMentions(line: LabelLine, lines: readonly LabelLine[]): Mention[] {
  const phrase = listPhraseWords(line, lines, MAX_PHRASE_LINE_COUNT);
  return line.words.flatMap((_, start) =>
    range(start + 1, Math.min(start + MAX_TERM_WORD_COUNT, phrase.length) + 1).flatMap((end) => {
      const span = phrase.slice(start, end);
      const words = span.map(({ word }) => word);
      const match = matchTerm(words);
      if (match === null) return [];
      return {
        term: match.term,
        line,
        box: getBoundingBox(span.map((phraseWord) => phraseWord.line.box)),
        wordIndex: start,
        readConfidence: estimateReadConfidence(match, words.join(''), line.score),
        isIngredient: match.term.source !== 'brand' && isIngredientContext(line, phrase, start, end),
      };
    }),
  );
}

/** True for "cream" inside "sour cream". */
function isPartOf(part: Mention, whole: Mention): boolean {
  return (
    whole.term.key.length > part.term.key.length &&
    whole.term.key.includes(part.term.key) &&
    whole.readConfidence >= part.readConfidence * 0.8 &&
    getContainment(part.box, whole.box) > 0.6
  );
}

export function findMentions(allLines: readonly LabelLine[]): Mention[] {
  const lines = removeSmallPrint(allLines);
  const mentions = lines
    .flatMap((line) => findLineMentions(line, lines))
    .filter((mention) => mention.readConfidence >= MIN_READ_CONFIDENCE);
  return mentions.filter((mention) => !mentions.some((other) => isPartOf(mention, other)));
}
