import { distance } from 'fastest-levenshtein';

function isTransposition(first: string, second: string): boolean {
  const index = first.split('').findIndex((letter, letterIndex) => letter !== second[letterIndex]);
  return (
    first.slice(0, index) + first.charAt(index + 1) + first.charAt(index) + first.slice(index + 2) === second
  );
}

function startsWithTypo(text: string, query: string): boolean {
  return (
    [-1, 0, 1].some((offset) => distance(text.slice(0, query.length + offset), query) <= 1) ||
    isTransposition(text.slice(0, query.length), query)
  );
}

/**
 * Whether `query` starts a word of `text` but for one wrong, missing, extra or swapped letter. In both, each
 * word is preceded by a space. A typo in the first letter counts only when `query` is the whole text.
 */
export function matchesWithTypo(text: string, query: string): boolean {
  const wordStart = query.slice(0, 2);
  for (let index = text.indexOf(wordStart); index !== -1; index = text.indexOf(wordStart, index + 1)) {
    if (startsWithTypo(text.slice(index), query)) return true;
  }
  return Math.abs(text.length - query.length) <= 1 && distance(text, query) <= 1;
}
