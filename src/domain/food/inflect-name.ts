import upperFirst from 'lodash/upperFirst';
import { COUNT_NOUNS, MASS_NOUNS, PLURAL_NOUNS, PROPER_NOUNS } from './data/nouns';
import { findFood } from './find-food';
import { foldText } from './fold-text';
import type { Food } from './food';
import { pluralizeWord, singularizeWord } from './inflect-word';
import { splitList } from './split-list';

const WORD = /[a-zà-ÿ'’]+/gi;
const LAST_WORD = /[a-zà-ÿ'’]+(?=\s*$)/i;
const SINGLE_ITEM_NAME = /vanilla bean$/i;

const pluralNouns = new Set(splitList(PLURAL_NOUNS));
const countNouns = new Set(splitList(COUNT_NOUNS));
const massNouns = new Set(splitList(MASS_NOUNS));
const properNouns = new Map(splitList(PROPER_NOUNS).map((noun) => [noun.toLowerCase(), noun]));

function getLastWord(name: string): string {
  return LAST_WORD.exec(name)?.[0].toLowerCase() ?? '';
}

function copyLetterCase(source: string, word: string): string {
  if (source === source.toUpperCase()) return word.toUpperCase();
  return source === upperFirst(source) ? upperFirst(word) : word;
}

function isBrand(name: string, food: Food): boolean {
  return food.brands.some((brand) => foldText(brand) === foldText(name));
}

/** Leaves unknown names and brands alone, and names that would become another food ("peppers"). */
function inflectLastWord(name: string, inflectWord: (word: string) => string): string {
  const food = findFood(name);
  if (!food || isBrand(name, food)) return name;
  const inflectedName = name.replace(LAST_WORD, (word) =>
    copyLetterCase(word, inflectWord(word.toLowerCase())),
  );
  return findFood(inflectedName)?.name === food.name ? inflectedName : name;
}

function hasPlural(name: string): boolean {
  const noun = singularizeWord(getLastWord(name));
  if (pluralNouns.has(noun) || countNouns.has(noun) || noun.endsWith('berry')) return true;
  return findFood(name)?.unit === 'pcs' && !massNouns.has(noun);
}

/** Changes only the grammatical number, and keeps the user's own word, letter case and accents. */
export function singularizeName(name: string): string {
  return inflectLastWord(name, singularizeWord);
}

/** Mass nouns and unknown names are returned unchanged. */
export function pluralizeName(name: string): string {
  return hasPlural(name) ? inflectLastWord(name, (word) => pluralizeWord(singularizeWord(word))) : name;
}

/** Formats a name for use inside a sentence: "rolled oat" becomes "rolled oats". */
export function formatInlineFoodName(name: string): string {
  const isPluralOnly = pluralNouns.has(getLastWord(name)) && !SINGLE_ITEM_NAME.test(name);
  const inflectedName = isPluralOnly ? pluralizeName(name) : name;
  return inflectedName.trim().replace(WORD, (word) => properNouns.get(word) ?? word);
}

/** Formats a name for a row or a title: "rolled oat" becomes "Rolled oats". */
export function formatFoodName(name: string): string {
  return upperFirst(formatInlineFoodName(name));
}
