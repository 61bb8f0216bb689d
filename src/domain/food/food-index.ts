import once from 'lodash/once';
import { listFoods } from './catalog';
import type { Food } from './food';
import { singularizeWord } from './inflect-word';
import { tokenizeName } from './tokenize-name';

/** The singular key has no spaces, so that "bread crumbs" and "breadcrumbs" are one term. */
function createKeys(words: readonly string[]): { exactKey: string; singularKey: string } {
  return { exactKey: words.join(' '), singularKey: words.map(singularizeWord).join('') };
}

const getTermIndex = once((): Map<string, Food> => {
  const index = new Map<string, Food>();
  for (const food of listFoods()) {
    for (const term of [food.name, ...food.aliases, ...food.brands]) {
      const { exactKey, singularKey } = createKeys(tokenizeName(term));
      index.set(exactKey, food);
      if (!index.has(singularKey)) index.set(singularKey, food);
    }
  }
  return index;
});

/** Looks up a whole name, alias or brand. The exact form wins, since "peppers" are not "pepper". */
export function lookUpTerm(words: readonly string[]): Food | null {
  const { exactKey, singularKey } = createKeys(words);
  return getTermIndex().get(exactKey) ?? getTermIndex().get(singularKey) ?? null;
}

const getNameIndex = once(() => new Map(listFoods().map((food) => [food.name, food])));

export function getCatalogFood(canonicalName: string): Food | null {
  return getNameIndex().get(canonicalName) ?? null;
}

/** False for the name of a derived variant or compound. */
export function isCatalogName(name: string): boolean {
  return getNameIndex().has(name);
}

/** Returns the food followed by its ancestors, nearest first. */
export function listLineage(food: Food): Food[] {
  const parent = food.parent === null ? null : getCatalogFood(food.parent);
  return parent ? [food, ...listLineage(parent)] : [food];
}
