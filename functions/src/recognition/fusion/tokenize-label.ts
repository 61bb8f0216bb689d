import minBy from 'lodash/minBy';
import range from 'lodash/range';
import { tokenizeName } from '@domain/food/tokenize-name';
import { isKnownWord, isLabelWord } from './label-vocabulary';

const MIN_SEGMENT_LENGTH = 3;
const SHORT_SEGMENTS = new Set(['of', 'in', 'no']);
/** A label word of this length is unlikely to be an accidental prefix or suffix of another word. */
const MIN_AFFIX_LENGTH = 6;

function isSegment(text: string): boolean {
  return text.length >= MIN_SEGMENT_LENGTH ? isLabelWord(text) : SHORT_SEGMENTS.has(text);
}

/** Returns the fewest label words that spell `token` exactly, or undefined when there are none. */
function segmentToken(token: string): string[] | undefined {
  const segmentationsByLength = new Map<number, string[] | undefined>([[0, []]]);
  for (const end of range(1, token.length + 1)) {
    const candidates = range(end).flatMap((start) => {
      const leadingWords = segmentationsByLength.get(start);
      const word = token.slice(start, end);
      return leadingWords && isSegment(word) ? [[...leadingWords, word]] : [];
    });
    segmentationsByLength.set(
      end,
      minBy(candidates, (words) => words.length),
    );
  }
  return segmentationsByLength.get(token.length);
}

/** Splits the longest known prefix or suffix from `token`, or returns undefined when it has none. */
function splitAffix(token: string): string[] | undefined {
  for (let length = token.length - MIN_SEGMENT_LENGTH; length >= MIN_AFFIX_LENGTH; length -= 1) {
    if (isLabelWord(token.slice(-length))) return [token.slice(0, -length), token.slice(-length)];
    if (isLabelWord(token.slice(0, length))) return [token.slice(0, length), token.slice(length)];
  }
  return undefined;
}

function splitToken(token: string): string[] {
  if (isKnownWord(token)) return [token];
  return segmentToken(token) ?? splitAffix(token) ?? [token];
}

/** Splits a line of OCR output into folded words, restoring the spaces that OCR dropped. */
export function tokenizeLabel(text: string): string[] {
  const spacedText = text
    .replace(/(?<=[a-z])0(?=[a-z])/gi, 'o')
    .replace(/(?<=[a-z]{2})(?=[A-Z])/g, ' ')
    .replace(/\d+/g, ' $& ')
    .replace(/[^\p{Script=Latin}\d&'’]/gu, ' ');
  return tokenizeName(spacedText).flatMap(splitToken);
}
