import trim from 'lodash/trim';
import { findLocation } from './locations';

const MAX_HEADING_LENGTH = 50;
const HEADING_MARKUP = /^#+ |:$|^\*\*[^*]+\*\*$|^[=-]{2,}.*[=-]{2}$/;
const EMOJI = /[\p{Extended_Pictographic}\ufe0f\u200d]/gu;
const METHOD_HEADING =
  /^(?:the |cooking )?(?:method|directions?|instructions?|preparation|procedure|steps|how to make(?: it)?|what to do)$/i;
const INGREDIENTS_HEADING =
  /^(?:the |main )?(?:ingredients?(?: list)?(?: \(.*\)| for .*)?|(?:what )?you(?:['’]ll| will)? need)$/i;
const LIST_TITLE =
  /^(?:[\w'’]+ ){0,2}(?:(?:shopping|grocery|food) list|groceries|shopping|inventory|list|to buy|to get)(?: for .*| [-–—(\d].*|, .*)?$/i;
// Section names that are never a food. "Fruit" and "Sauce" can be, and are headings only when marked as such.
const SECTION_NAME =
  /^(?:dairy|produce|bakery|frozen|household|other|misc|optional|to (?:serve|garnish|finish|decorate)|(?:wet|dry) ingredients|for (?:the )?[a-z -]+)$/i;

/** Returns `line` without heading markup and emoji. */
export function getHeadingText(line: string): string {
  return trim(line.replace(EMOJI, ''), '#*_=-:,;" \t');
}

/** Whether `line` is formatted as a heading: "Sauce:", "## Sauce" or "**Sauce**". */
export function isMarkedHeading(line: string): boolean {
  return line.length <= MAX_HEADING_LENGTH && HEADING_MARKUP.test(line);
}

export function isMethodHeading(line: string): boolean {
  return METHOD_HEADING.test(getHeadingText(line));
}

export function isIngredientsHeading(line: string): boolean {
  return INGREDIENTS_HEADING.test(getHeadingText(line));
}

/** Whether the words of `line` make it the title of a list or of a section, however it is formatted. */
export function isListHeading(line: string): boolean {
  const text = getHeadingText(line);
  if (text.length > MAX_HEADING_LENGTH || text.includes(':')) return false;
  if (findLocation(text)) return true;
  return LIST_TITLE.test(text) || SECTION_NAME.test(text) || INGREDIENTS_HEADING.test(text);
}
