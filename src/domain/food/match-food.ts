import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import type { Diet } from '@domain/profile/profile';
import { findFood } from './find-food';
import { listLineage } from './food-index';
import { listAcceptedNames } from './list-accepted-names';
import { listSubstitutes } from './list-substitutes';
import { memoizeByName } from './memoize-by-name';
import { normalizeName } from './normalize-name';
import { splitAlternatives } from './split-alternatives';
import { findCombinedFoods, isStapleFood } from './staples';

export interface FoodMatcher<Item> {
  /** Returns the items that count as the ingredient: the same food first, then its kinds. */
  findMatches(ingredientName: string): Item[];
  /** Returns diet-safe items that could stand in for the ingredient but do not count as it. */
  findSubstitutes(ingredientName: string): Item[];
}

const FRESH_INGREDIENT = /\bfresh\b(?!.*\b(or|ground)\b)/i;
const PRESERVED_FOOD = /^(dried|canned|ground|frozen) /;

/** Staples are plain salt, black pepper, water and plain cooking oil. */
export const isStaple = memoizeByName((name): boolean =>
  splitAlternatives(name)
    .map(findCombinedFoods)
    .some((foods) => foods.length > 0 && foods.every(isStapleFood)),
);

const listLineageNames = memoizeByName((name): string[] => {
  const food = findFood(name);
  return food ? listLineage(food).map((member) => member.name) : [normalizeName(name)];
});

/** True when `name` is the food `ancestorName` itself or one of its kinds, at any depth. */
export function isKindOf(name: string, ancestorName: string): boolean {
  return listLineageNames(name).includes(normalizeName(ancestorName));
}

function suitsDiets(name: string, diets: readonly Diet[]): boolean {
  return diets.every((diet) => findFood(name)?.diets.includes(diet));
}

/** Returns the canonical names of the other ingredients that the named food counts as. */
function listSuppliedNames(name: string): string[] {
  const food = findFood(name);
  if (!food) return [];
  const [, ...ancestors] = listLineage(food);
  // Thyme provides its own form, dried thyme, which lemon thyme must not inherit.
  const inheritedNames = ancestors.flatMap((ancestor) => [
    ancestor.name,
    ...ancestor.provides.filter((providedName) => !isKindOf(providedName, ancestor.name)),
  ]);
  return [...food.provides, ...inheritedNames];
}

function indexItems<Item>(items: readonly Item[], listKeys: (item: Item) => string[]): Map<string, Item[]> {
  const index = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of listKeys(item)) {
      const bucket = index.get(key) ?? [];
      bucket.push(item);
      index.set(key, bucket);
    }
  }
  return index;
}

/** Indexes `items` once, so that the cost of a lookup does not depend on their number. */
export function createFoodMatcher<Item extends { name: string }>(
  items: readonly Item[],
  diets: readonly Diet[],
): FoodMatcher<Item> {
  const itemsByName = indexItems(items, ({ name }) => [normalizeName(name)]);
  const itemsBySuppliedName = indexItems(items, ({ name }) =>
    suitsDiets(name, diets) ? listSuppliedNames(name) : [],
  );

  function findItems(keys: readonly string[]): Item[] {
    return uniq([
      ...keys.flatMap((key) => itemsByName.get(key) ?? []),
      ...keys.flatMap((key) => itemsBySuppliedName.get(key) ?? []),
    ]);
  }

  function findMatches(ingredientName: string): Item[] {
    const matches = findItems(listAcceptedNames(ingredientName));
    if (!FRESH_INGREDIENT.test(ingredientName)) return matches;
    return matches.filter(({ name }) => !PRESERVED_FOOD.test(normalizeName(name)));
  }

  function findSubstitutes(ingredientName: string): Item[] {
    const keys = listAcceptedNames(ingredientName);
    const candidates = findItems([...keys, ...keys.flatMap(listSubstitutes)]);
    return difference(candidates, findMatches(ingredientName)).filter(({ name }) => suitsDiets(name, diets));
  }

  return { findMatches, findSubstitutes };
}
