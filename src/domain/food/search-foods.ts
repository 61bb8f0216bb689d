import once from 'lodash/once';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { listFoods } from './catalog';
import { EVERYDAY_FOODS } from './data/everyday-foods';
import { findFood } from './find-food';
import { foldText } from './fold-text';
import { pluralizeWord, singularizeWord } from './inflect-word';
import { matchesWithTypo } from './match-typo';
import { memoizeByName } from './memoize-by-name';
import { normalizeName } from './normalize-name';
import { splitList } from './split-list';
import { tokenizeName } from './tokenize-name';

interface SearchEntry {
  name: string;
  normalizedName: string;
  /** The folded words, each preceded by a space, so that a substring search finds word prefixes. */
  searchText: string;
  /** Added to the cost of a match. The cheapest results come first. */
  baseCost: number;
}

interface SearchResult {
  entry: SearchEntry;
  cost: number;
}

const MIN_TYPO_QUERY_LENGTH = 4;
const COSTS = { household: -10, exactMatch: -3, rareFood: 2, alias: 1.6, laterWord: 1.3 };

function createSearchText(words: readonly string[]): string {
  return ` ${words.join(' ')}`;
}

function splitWords(text: string): string[] {
  return foldText(text).split(/[ -]+/);
}

function createEntry(name: string, normalizedName: string, baseCost: number): SearchEntry {
  return { name, normalizedName, searchText: createSearchText(splitWords(name)), baseCost };
}

const getCatalogEntries = once((): SearchEntry[] => {
  const everydayNames = splitList(EVERYDAY_FOODS);
  const everydayCosts = new Map(everydayNames.map((name, index) => [name, index / everydayNames.length]));
  return listFoods().flatMap(({ name, aliases, brands }) => {
    const cost = everydayCosts.get(name) ?? COSTS.rareFood;
    const aliasEntries = [...aliases, ...brands].map((alias) => createEntry(alias, name, cost + COSTS.alias));
    return [createEntry(name, name, cost), ...aliasEntries];
  });
});

const getHouseholdEntry = memoizeByName((name) => createEntry(name, normalizeName(name), COSTS.household));

/** True for the half-typed plural "tomatoe" or "berri" of the entry. */
function isPluralPrefix(searchText: string, queryText: string): boolean {
  return (
    queryText.startsWith(searchText.slice(0, -1)) &&
    searchText.replace(/[a-z]+$/, pluralizeWord).startsWith(queryText)
  );
}

function getMatchCost(searchText: string, queryText: string, queryWords: readonly string[]): number {
  if (searchText === queryText) return COSTS.exactMatch;
  if (searchText.startsWith(queryText) || isPluralPrefix(searchText, queryText)) return 0;
  return queryWords.every((word) => searchText.includes(word)) ? COSTS.laterWord : Infinity;
}

function findPrefixMatches(entries: readonly SearchEntry[], words: readonly string[]): SearchResult[] {
  const queryText = createSearchText(words);
  const queryWords = words.map((word) => createSearchText([word]));
  const results: SearchResult[] = [];
  for (const entry of entries) {
    const cost = entry.baseCost + getMatchCost(entry.searchText, queryText, queryWords);
    if (cost < Infinity) results.push({ entry, cost });
  }
  return results;
}

function findTypoMatches(entries: readonly SearchEntry[], words: readonly string[]): SearchResult[] {
  const queryText = createSearchText(words);
  if (queryText.trim().length < MIN_TYPO_QUERY_LENGTH) return [];
  return entries
    .filter(({ searchText }) => matchesWithTypo(searchText, queryText))
    .map((entry) => ({ entry, cost: entry.baseCost }));
}

function searchEntries(query: string, householdNames: readonly string[], limit: number): string[] {
  const standardWords = tokenizeName(query).map(singularizeWord);
  if (standardWords.length === 0) return [];

  const entries = [...householdNames.map(getHouseholdEntry), ...getCatalogEntries()];
  const spellings = uniqBy([splitWords(query), standardWords], createSearchText);
  const prefixMatches = spellings.flatMap((words) => findPrefixMatches(entries, words));
  const results =
    prefixMatches.length > 0 ? prefixMatches : spellings.flatMap((words) => findTypoMatches(entries, words));

  const rankedResults = sortBy(
    results,
    ({ cost }) => cost,
    ({ entry }) => entry.name.length,
  );
  return uniqBy(rankedResults, ({ entry }) => entry.normalizedName)
    .slice(0, limit)
    .map(({ entry }) => entry.name);
}

/** Completes "frozen bro" to "frozen broccoli", a food that the catalog derives and does not list. */
function completeLastWord(query: string, limit: number): string[] {
  const words = query.trim().toLowerCase().split(/\s+/);
  if (words.length < 2) return [];
  return searchEntries(words.at(-1) ?? '', [], limit)
    .map((name) => [...words.slice(0, -1), name].join(' '))
    .filter((name) => findFood(name) !== null);
}

/** Suggests at most one name per food, in the wording that matches the query. */
export function searchFoodNames(query: string, householdNames: readonly string[], limit: number): string[] {
  const names = searchEntries(query, householdNames, limit);
  return names.length > 0 ? names : completeLastWord(query, limit);
}
