import memoize from 'lodash/memoize';
import {
  CATEGORY_ADJECTIVES,
  CATEGORY_PARTS,
  GENERAL_DESCRIPTORS,
  LABEL_ADJECTIVES,
  MAKERS,
  MEASURE_NOUNS,
} from './data/descriptors';
import { foldText } from './fold-text';
import type { Food } from './food';
import { listLineage } from './food-index';
import { singularizeWord } from './inflect-word';
import { splitList } from './split-list';

const MEASUREMENT = /^[\d¼½¾⅓⅔]+(%|g|kg|ml|l|oz|lb|cm)?$/;

const getWordSet = memoize((list: string | undefined) => new Set(splitList(list)));

/** True for "cheese" beside "cheddar" and for "pasta" beside "penne". */
function repeatsLineageName(word: string, food: Food): boolean {
  return listLineage(food).some(({ name }) => name.split(' ').includes(word));
}

function isBrandWord(word: string, food: Food): boolean {
  return (
    getWordSet(MAKERS).has(word) ||
    listLineage(food).some(({ brands }) => brands.map(foldText).includes(word))
  );
}

function isPart(word: string, food: Food): boolean {
  if (word === 'leaf' && food.provides.includes('leafy green')) return true;
  return getWordSet(CATEGORY_PARTS[food.category]).has(word);
}

function isCategoryAdjective(word: string, food: Food): boolean {
  return getWordSet(CATEGORY_ADJECTIVES[food.category]).has(word);
}

/** Whether `word` can follow the name of `food` without changing the food. */
export function isTrailingDescriptor(word: string, food: Food): boolean {
  const singularWord = singularizeWord(word);
  const canFollowName = word.endsWith('ed') || getWordSet(LABEL_ADJECTIVES).has(word);
  return (
    getWordSet(GENERAL_DESCRIPTORS).has(word) ||
    isPart(singularWord, food) ||
    (canFollowName && isCategoryAdjective(word, food)) ||
    MEASUREMENT.test(word) ||
    repeatsLineageName(singularWord, food)
  );
}

/** Whether `word` can precede the name of `food` without changing the food. */
export function isLeadingDescriptor(word: string, food: Food): boolean {
  return (
    isTrailingDescriptor(word, food) ||
    isCategoryAdjective(word, food) ||
    isBrandWord(word, food) ||
    getWordSet(MEASURE_NOUNS).has(singularizeWord(word))
  );
}
