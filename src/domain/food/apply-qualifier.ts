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

/** Separates the qualifiers in `words` from the other words. */
export function extractQualifiers(words: readonly string[]): {
  qualifiers: Qualifier[];
  otherWords: string[];
} {
  const text = words.join(' ');
  const spellings: string[] = text.match(QUALIFIER_PATTERN) ?? [];
  return {
    qualifiers: QUALIFIERS.filter((qualifier) =>
      spellings.some((spelling) => QUALIFIERS_BY_SPELLING.get(spelling) === qualifier),
    ),
    otherWords: text
      .replace(QUALIFIER_PATTERN, '')
      .split(' ')
      .filter((word) => word !== ''),
  };
}

function hasQualifier(food: Food, qualifier: Qualifier): boolean {
  return food.name.split(' ').includes(qualifier.name);
}

/** True for "frozen" on ice cream and for "vegan" on tofu. */
function isRedundant(food: Food, qualifier: Qualifier): boolean {
  if (hasQualifier(food, qualifier) || food.aisle === qualifier.name) return true;
  return qualifier.guaranteedDiets?.every((diet) => food.diets.includes(diet)) ?? false;
}

function lookUpVariant(food: Food, qualifier: Qualifier): Food | null {
  return lookUpTerm(tokenizeName(`${qualifier.name} ${food.name}`));
}

/** A kind takes its ancestor's listed variant when both suit the same diets: canned plum tomato is canned tomato. */
function findListedVariant(food: Food, qualifier: Qualifier): Food | null {
  const candidates = isCatalogName(food.name) && qualifier.isSharedByKinds ? listLineage(food) : [food];
  for (const candidate of candidates.filter(({ diets }) => isEqual(diets, food.diets))) {
    const variant = lookUpVariant(candidate, qualifier);
    if (variant) return variant === candidate ? food : variant;
  }
  return null;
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

/** Returns the variant of `food`, or null when the qualifier has no meaning in the food's category. */
export function applyQualifier(food: Food, qualifier: Qualifier): Food | null {
  if (isRedundant(food, qualifier)) return food;
  const listedVariant = findListedVariant(food, qualifier);
  if (listedVariant) return listedVariant;

  const relation = qualifier.relations[food.category] ?? qualifier.relations.default;
  if (relation === undefined) return null;
  if (relation === 'same') return food;

  const nearestListedName = isCatalogName(food.name) ? food.name : food.parent;
  const isImitation = relation === 'separate' && qualifier.guaranteedDiets !== undefined;
  return {
    ...food,
    ...qualifier.overrides,
    name: `${qualifier.name} ${food.name}`,
    aliases: [],
    brands: [],
    provides: [],
    parent: relation === 'kind' ? nearestListedName : null,
    category: isImitation ? (IMITATION_CATEGORIES[food.category] ?? food.category) : food.category,
    diets: deriveVariantDiets(food, qualifier),
  };
}
