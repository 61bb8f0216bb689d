import { applyQualifier, extractQualifiers } from './apply-qualifier';
import { DESCRIPTOR_PHRASES, USAGE_NOTE } from './data/descriptors';
import type { Food } from './food';
import { lookUpTerm } from './food-index';
import { singularizeWord } from './inflect-word';
import { isDescriptor } from './is-descriptor';
import { memoizeByName } from './memoize-by-name';
import { tokenizeName } from './tokenize-name';

const MAX_TERM_WORD_COUNT = 5;
const NAME_WITH_SUFFIX = /^([^,(]+)[,(](.+)$/;

/** Returns null unless every word in `modifiers` is a qualifier or a descriptor of the food. */
function applyModifiers(food: Food, modifiers: readonly string[]): Food | null {
  const { qualifiers, otherWords } = extractQualifiers(modifiers);
  if (!otherWords.every((word) => isDescriptor(singularizeWord(word), food))) return null;
  return qualifiers.reduceRight<Food | null>(
    (variant, qualifier) => variant && applyQualifier(variant, qualifier),
    food,
  );
}

/** Finds the longest term that accounts, together with its modifiers, for all the words. */
function resolveWords(words: readonly string[]): Food | null {
  for (let length = Math.min(words.length, MAX_TERM_WORD_COUNT); length > 0; length--) {
    for (let start = words.length - length; start >= 0; start--) {
      const end = start + length;
      const baseFood = lookUpTerm(words.slice(start, end));
      const food = baseFood && applyModifiers(baseFood, [...words.slice(0, start), ...words.slice(end)]);
      if (food) return food;
    }
  }
  return null;
}

function resolveName(name: string): Food | null {
  const words = tokenizeName(name);
  return (
    lookUpTerm(words) ??
    resolveWords(tokenizeName(words.join(' ').replace(USAGE_NOTE, '').replace(DESCRIPTOR_PHRASES, '')))
  );
}

/** Resolves an inverted name, "milk, almond", or a name with its synonym, "eggplant (aubergine)". */
function resolveSuffixedName(name: string): Food | null {
  const [, head, suffix] = NAME_WITH_SUFFIX.exec(name.trim()) ?? [];
  if (head === undefined || suffix === undefined) return null;
  const headFood = resolveName(head);
  return headFood && headFood.name === resolveName(suffix)?.name
    ? headFood
    : resolveName(`${suffix} ${head}`);
}

/** Returns the food that the whole name denotes. One unexplained word makes the name unknown. */
export const findFood = memoizeByName((name): Food | null => resolveName(name) ?? resolveSuffixedName(name));
