import { SPELLING_VARIANTS } from './data/spelling-variants';
import { foldText } from './fold-text';
import { splitList } from './split-list';

const WORD_SEPARATORS = /[\s,.;:!?*"“”()[\]/_®™\-‐‑–—]+/;

const STANDARD_SPELLINGS = new Map(
  Object.entries(SPELLING_VARIANTS).flatMap(([standard, variants]) =>
    splitList(variants).map((variant): [string, string] => [variant, standard]),
  ),
);

/** Splits a name into folded words in their standard spelling. */
export function tokenizeName(name: string): string[] {
  return foldText(name.replace(/[&+]/g, ' and '))
    .split(WORD_SEPARATORS)
    .filter((word) => word !== '')
    .map((word) => STANDARD_SPELLINGS.get(word) ?? word);
}
