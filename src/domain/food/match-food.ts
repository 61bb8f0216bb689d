import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import type { Diet } from '@domain/profile/profile';
import { QUALIFIERS } from './data/qualifiers';
import { findFood } from './find-food';
import { listLineage } from './food-index';
import { listSubstitutes } from './list-substitutes';
import { memoizeByName } from './memoize-by-name';
import { normalizeName } from './normalize-name';
import { splitAlternatives } from './split-alternatives';
import { findStaples } from './staples';

export interface FoodMatcher<Item> {
  /** Returns the items that count as the ingredient: the same food first, then its kinds. */
  findMatches(ingredientName: string): Item[];
  /** Returns diet-safe items that could stand in for the ingredient but do not count as it. */
  findSubstitutes(ingredientName: string): Item[];
}

const FRESH_INGREDIENT = /\bfresh\b(?!.*\b(or|ground)\b)/i;
const PRESERVED_FOOD = /^(dried|canned|ground|frozen) /;
const OPTIONAL_PREFIXES = QUALIFIERS.filter(({ acceptsBaseFood }) => acceptsBaseFood).map(
  ({ name }) => `${name} `,
);

/** Staples are plain salt, black pepper, water and plain cooking oil. */
export const isStaple = memoizeByName((name): boolean =>
  splitAlternatives(name).some((alternative) => findStaples(alternative).length > 0),
);

/** True when `name` is the food `ancestorName` itself or one of its kinds, at any depth. */
export function isKindOf(name: string, ancestorName: string): boolean {
  const food = findFood(name);
  const lineageNames = food ? listLineage(food).map((member) => member.name) : [normalizeName(name)];
  return lineageNames.includes(normalizeName(ancestorName));
}

/** A recipe that asks for frozen spinach or cooked rice is also served by spinach or rice. */
function listAcceptedNames(normalizedName: string): string[] {
  const prefix = OPTIONAL_PREFIXES.find((candidate) => normalizedName.startsWith(candidate));
  const baseFood = prefix === undefined ? null : findFood(normalizedName.slice(prefix.length));
  const isSameCategory = baseFood !== null && baseFood.category === findFood(normalizedName)?.category;
  return isSameCategory ? [normalizedName, baseFood.name] : [normalizedName];
}

const listIngredientKeys = memoizeByName((ingredientName): string[] =>
  uniq([...splitAlternatives(ingredientName), ingredientName].map(normalizeName).flatMap(listAcceptedNames)),
);

function suitsDiets(name: string, diets: readonly Diet[]): boolean {
  return diets.every((diet) => findFood(name)?.diets.includes(diet));
}

/** Returns the canonical names of all the ingredients that the named food counts as. */
function listSuppliedNames(name: string): string[] {
  const food = findFood(name);
  return food ? listLineage(food).flatMap((member) => [member.name, ...member.provides]) : [];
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
    const matches = findItems(listIngredientKeys(ingredientName));
    if (!FRESH_INGREDIENT.test(ingredientName)) return matches;
    return matches.filter(({ name }) => !PRESERVED_FOOD.test(normalizeName(name)));
  }

  function findSubstitutes(ingredientName: string): Item[] {
    const keys = listIngredientKeys(ingredientName);
    const candidates = findItems([...keys, ...keys.flatMap(listSubstitutes)]);
    return difference(candidates, findMatches(ingredientName)).filter(({ name }) => suitsDiets(name, diets));
  }

  return { findMatches, findSubstitutes };
}
