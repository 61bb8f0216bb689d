import once from 'lodash/once';
import without from 'lodash/without';
import { listFoods } from '@domain/food/catalog';
import type { Food } from '@domain/food/food';
import { lookUpTerm } from '@domain/food/food-index';
import { pluralizeWord, singularizeWord } from '@domain/food/inflect-word';
import { splitList } from '@domain/food/split-list';
import { tokenizeName } from '@domain/food/tokenize-name';
import { BRANDS_BY_FOOD } from './data/brands';
import { NON_PRODUCT_TERMS } from './data/label-words';
import { PACKAGE_WORDING_BY_FOOD } from './data/package-wording';
import { TRANSLATIONS_BY_FOOD } from './data/translations';
import { requireFood } from './require-food';

/** A phrase that identifies a food on packaging. */
export interface LabelTerm {
  words: string[];
  /** The words without spaces, because OCR drops and inserts spaces. */
  key: string;
  food: Food;
  source: 'name' | 'alias' | 'brand';
}

function createTerm(words: string[], food: Food, source: LabelTerm['source']): LabelTerm {
  return { words, key: words.join(''), food, source };
}

function createInflectedTerms(phrase: string, food: Food, source: LabelTerm['source']): LabelTerm[] {
  const words = tokenizeName(phrase);
  const pluralWords = words.map((word, index) =>
    index === words.length - 1 ? pluralizeWord(singularizeWord(word)) : word,
  );
  // A plural can be another food: "peppers" are not "pepper".
  return [createTerm(words, food, source), createTerm(pluralWords, lookUpTerm(pluralWords) ?? food, source)];
}

function listCatalogTerms(food: Food): LabelTerm[] {
  return [
    ...food.brands.map((brand) => createTerm(tokenizeName(brand), food, 'brand')),
    ...food.aliases.flatMap((alias) => createInflectedTerms(alias, food, 'alias')),
    ...createInflectedTerms(food.name, food, 'name'),
  ];
}

function listTableTerms(table: Record<string, string>, source: LabelTerm['source']): LabelTerm[] {
  return Object.entries(table).flatMap(([name, phrases]) =>
    splitList(phrases).map((phrase) => createTerm(tokenizeName(phrase), requireFood(name), source)),
  );
}

/** OCR often omits an ampersand, and reads "HALF & HALF" as "HALFHALF". */
function removeConjunction({ words, food, source }: LabelTerm): LabelTerm {
  return createTerm(without(words, 'and'), food, source);
}

export const getLabelTermsByKey = once((): ReadonlyMap<string, LabelTerm> => {
  // A later term replaces an earlier one with the same key.
  const terms = [
    ...listTableTerms(TRANSLATIONS_BY_FOOD, 'alias'),
    ...listFoods().flatMap(listCatalogTerms),
    ...listTableTerms(BRANDS_BY_FOOD, 'brand'),
    ...listTableTerms(PACKAGE_WORDING_BY_FOOD, 'brand'),
  ];
  const productTerms = terms.filter((term) => !NON_PRODUCT_TERMS.has(singularizeWord(term.key)));
  const shortenedTerms = productTerms.filter(({ words }) => words.includes('and')).map(removeConjunction);
  return new Map([...shortenedTerms, ...productTerms].map((term) => [term.key, term]));
});
