import { applyQualifiers, removeQualifiers } from './apply-qualifiers';
import { CUTTING_NOTE, DESCRIPTOR_PHRASES } from './data/descriptors';
import type { Food } from './food';
import { lookUpTerm } from './food-index';
import { isLeadingDescriptor, isTrailingDescriptor } from './is-descriptor';
import { memoizeByName } from './memoize-by-name';
import { resolveCompound } from './resolve-compound';
import { tokenizeName } from './tokenize-name';

const MAX_TERM_WORD_COUNT = 5;
const NAME_WITH_SUFFIX = /^([^,(]+)[,(](.+)$/;
/** Matches "loin of pork", which the catalog lists as "pork loin". */
const PART_OF_FOOD = /\b(\w+) of ([^,(]+)/i;
const DESCRIPTOR_PHRASE = new RegExp(`\\b(${DESCRIPTOR_PHRASES.join('|')})\\b`, 'g');
/** "Pepper" alone is the spice, but a pepper that has a size or is cut is the vegetable. */
const VEGETABLE_PEPPER =
  /\b(large|medium|small|sliced|diced|chopped) pepper$|^pepper (\w+ly )?(sliced|diced|chopped|deseeded)\b/;

/** Returns null unless each of the surrounding words is a qualifier or a descriptor of the food. */
function applyModifiers(
  food: Food,
  leadingWords: readonly string[],
  trailingWords: readonly string[],
): Food | null {
  const hasOnlyModifiers =
    removeQualifiers(leadingWords).every((word) => isLeadingDescriptor(word, food)) &&
    removeQualifiers(trailingWords).every((word) => isTrailingDescriptor(word, food));
  return hasOnlyModifiers ? applyQualifiers(food, [...leadingWords, ...trailingWords]) : null;
}

/** Finds the longest term that accounts, together with its modifiers, for all the words. */
function resolveWords(
  words: readonly string[],
  resolveTerm: (term: readonly string[]) => Food | null,
): Food | null {
  for (let length = Math.min(words.length, MAX_TERM_WORD_COUNT); length > 0; length--) {
    for (let start = words.length - length; start >= 0; start--) {
      const end = start + length;
      const baseFood = resolveTerm(words.slice(start, end));
      const food = baseFood && applyModifiers(baseFood, words.slice(0, start), words.slice(end));
      if (food) return food;
    }
  }
  return null;
}

function resolveName(name: string): Food | null {
  const allWords = tokenizeName(name);
  const listedFood = lookUpTerm(allWords);
  if (listedFood) return listedFood;

  const words = tokenizeName(
    allWords
      .join(' ')
      .replace(DESCRIPTOR_PHRASE, '')
      .replace(CUTTING_NOTE, '')
      .replace(VEGETABLE_PEPPER, 'bell pepper'),
  );
  return resolveWords(words, lookUpTerm) ?? resolveCompound(allWords) ?? resolveWords(words, resolveCompound);
}

/** Resolves an inverted name ("milk, almond") or a name followed by its synonym. */
function resolveSuffixedName(name: string): Food | null {
  const [, head, suffix] = NAME_WITH_SUFFIX.exec(name.trim()) ?? [];
  if (head === undefined || suffix === undefined) return null;
  const headFood = resolveName(head);
  return headFood && headFood.name === resolveName(suffix)?.name
    ? headFood
    : resolveName(`${suffix} ${head}`);
}

function resolvePartName(name: string): Food | null {
  return PART_OF_FOOD.test(name) ? resolveName(name.replace(PART_OF_FOOD, '$2 $1')) : null;
}

/** Returns the food that the whole name denotes. One unexplained word makes the name unknown. */
export const findFood = memoizeByName(
  (name): Food | null => resolveName(name) ?? resolveSuffixedName(name) ?? resolvePartName(name),
);
