import isEqual from 'lodash/isEqual';
import { DIETS, type Diet } from '@domain/profile/profile';
import { QUALIFIERS, type Qualifier } from './data/qualifiers';
import type { Food, FoodCategory } from './food';
import { isCatalogName, listLineage, lookUpTerm } from './food-index';
import { splitList } from './split-list';
import { tokenizeName } from './tokenize-name';

const QUALIFIERS_BY_SPELLING = new Map(
  QUALIFIERS.flatMap((qualifier) =>
    splitList(qualifier.spellings).map((spelling): [string, Qualifier] => [spelling, qualifier]),
  ),
);
const QUALIFIER_PATTERN = new RegExp(`\\b(${[...QUALIFIERS_BY_SPELLING.keys()].join('|')})\\b`, 'g');

const IMITATION_CATEGORIES: Partial<Record<FoodCategory, FoodCategory>> = {
  meat: 'plant-protein',
  seafood: 'plant-protein',
  egg: 'plant-protein',
  dairy: 'dairy-alternative',
};

export function removeQualifiers(words: readonly string[]): string[] {
  return words
    .join(' ')
    .replace(QUALIFIER_PATTERN, '')
    .split(' ')
    .filter((word) => word !== '');
}

function hasQualifier(food: Food, qualifier: Qualifier): boolean {
  return ` ${food.name} `.includes(` ${qualifier.name} `);
}

function isSoldAs(food: Food, qualifier: Qualifier): boolean {
  return food.aisle === qualifier.overrides?.aisle;
}

/** True for "frozen" on ice cream, for "dried" on lentils and for "vegan" on tofu. */
function isRedundant(food: Food, qualifier: Qualifier): boolean {
  if (hasQualifier(food, qualifier) || isSoldAs(food, qualifier)) return true;
  return qualifier.guaranteedDiets?.every((diet) => food.diets.includes(diet)) ?? false;
}

function lookUpVariant(food: Food, qualifier: Qualifier): Food | null {
  return lookUpTerm(tokenizeName(`${qualifier.name} ${food.name}`));
}

/** Finds the listed variant of the nearest ancestor with the same diets: canned tomato for plum tomato. */
function findAncestorVariant(food: Food, qualifier: Qualifier): Food | null {
  if (!isCatalogName(food.name)) return null;
  const ancestors = listLineage(food).filter(({ diets }) => isEqual(diets, food.diets));
  return ancestors.map((ancestor) => lookUpVariant(ancestor, qualifier)).find(Boolean) ?? null;
}

function deriveVariantDiets(food: Food, qualifier: Qualifier): Diet[] {
  const guaranteedDiets = QUALIFIERS.filter(
    (other) => other === qualifier || hasQualifier(food, other),
  ).flatMap((other) => other.guaranteedDiets ?? []);
  return DIETS.filter(
    (diet) =>
      guaranteedDiets.includes(diet) ||
      (food.diets.includes(diet) && !qualifier.uncertainDiets?.includes(diet)),
  );
}

function deriveVariant(food: Food, qualifier: Qualifier, isKind: boolean): Food {
  const nearestListedName = isCatalogName(food.name) ? food.name : food.parent;
  const isImitation = !isKind && qualifier.guaranteedDiets !== undefined;
  return {
    ...food,
    ...qualifier.overrides,
    name: `${qualifier.name} ${food.name}`,
    aliases: [],
    brands: [],
    parent: isKind ? nearestListedName : null,
    // Vegan cheddar counts as vegan cheese.
    provides: listLineage(food).flatMap((ancestor) => lookUpVariant(ancestor, qualifier)?.name ?? []),
    category: isImitation ? (IMITATION_CATEGORIES[food.category] ?? food.category) : food.category,
    diets: findAncestorVariant(food, qualifier)?.diets ?? deriveVariantDiets(food, qualifier),
  };
}

function applyQualifier(food: Food, qualifier: Qualifier): Food | null {
  if (isRedundant(food, qualifier)) return food;
  const listedVariant =
    lookUpVariant(food, qualifier) ??
    (qualifier.isSharedByKinds ? findAncestorVariant(food, qualifier) : null);
  if (listedVariant) return listedVariant;

  const relation = qualifier.relations[food.category] ?? qualifier.relations.default;
  if (relation === undefined) return null;
  return relation === 'same' ? food : deriveVariant(food, qualifier, relation === 'kind');
}

/** Applies the qualifiers among `words`. Returns null when one has no meaning in the category of `food`. */
export function applyQualifiers(food: Food, words: readonly string[]): Food | null {
  const spellings: string[] = words.join(' ').match(QUALIFIER_PATTERN) ?? [];
  const qualifiers = new Set(spellings.map((spelling) => QUALIFIERS_BY_SPELLING.get(spelling)));
  // The fixed order of QUALIFIERS gives every word order the same canonical name.
  return QUALIFIERS.filter((qualifier) => qualifiers.has(qualifier)).reduceRight<Food | null>(
    (variant, qualifier) => variant && applyQualifier(variant, qualifier),
    food,
  );
}
