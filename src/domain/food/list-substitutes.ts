import once from 'lodash/once';
import union from 'lodash/union';
import without from 'lodash/without';
import { INTERCHANGEABLE_FAMILIES, ONE_WAY_SUBSTITUTES, SUBSTITUTE_GROUPS } from './data/substitutes';
import { findFood } from './find-food';
import { listLineage } from './food-index';
import { splitList } from './split-list';

/** Variants that are separate foods, yet often stand in for the plain food and the reverse. */
const INTERCHANGEABLE_PREFIXES = ['canned ', 'vegan ', 'vegetarian ', 'dairy-free '];

const getSubstituteIndex = once((): Map<string, string[]> => {
  const index = new Map(Object.entries(ONE_WAY_SUBSTITUTES).map(([name, list]) => [name, splitList(list)]));
  for (const group of SUBSTITUTE_GROUPS.map(splitList)) {
    for (const name of group) index.set(name, union(index.get(name), without(group, name)));
  }
  return index;
});

function listVariantNames(name: string): string[] {
  const category = findFood(name)?.category;
  const prefixes = category === 'herb' || category === 'legume' ? ['dried '] : INTERCHANGEABLE_PREFIXES;
  return prefixes.map((prefix) => (name.startsWith(prefix) ? name.slice(prefix.length) : prefix + name));
}

const getInterchangeableFamilies = once(() => new Set(splitList(INTERCHANGEABLE_FAMILIES)));

function listFamilyNames(name: string): string[] {
  const food = findFood(name);
  const lineageNames = food ? listLineage(food).map((member) => member.name) : [];
  return lineageNames.filter((lineageName) => getInterchangeableFamilies().has(lineageName));
}

/** Returns the canonical names of foods that can stand in for the canonical `name`, best first. */
export function listSubstitutes(name: string): string[] {
  return union([name], listFamilyNames(name)).flatMap((relatedName) => [
    relatedName,
    ...listVariantNames(relatedName),
    ...(getSubstituteIndex().get(relatedName) ?? []),
  ]);
}
