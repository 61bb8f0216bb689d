import uniq from 'lodash/uniq';
import { QUALIFIERS } from './data/qualifiers';
import { findFood } from './find-food';
import { memoizeByName } from './memoize-by-name';
import { normalizeName } from './normalize-name';
import { splitAlternatives } from './split-alternatives';
import { findCombinedFoods, isStapleFood } from './staples';

const OPTIONAL_PREFIXES = QUALIFIERS.filter(({ acceptsBaseFood }) => acceptsBaseFood).map(
  ({ name }) => `${name} `,
);
/** Recipes use these words both for cut fresh tomatoes and for the canned product. */
const FRESH_OR_CANNED_TOMATO = /^\s*(chopped|diced) tomato(es)?\s*$/i;

/** Of "salt and paprika", only the paprika has to be in the kitchen. */
function getRequiredName(name: string): string {
  const [food, ...otherFoods] = findCombinedFoods(name).filter((part) => !isStapleFood(part));
  return food && otherFoods.length === 0 ? food.name : normalizeName(name);
}

/** A recipe that asks for frozen spinach or cooked rice is also served by spinach or rice. */
function addBaseName(normalizedName: string): string[] {
  const prefix = OPTIONAL_PREFIXES.find((candidate) => normalizedName.startsWith(candidate));
  const baseFood = prefix === undefined ? null : findFood(normalizedName.slice(prefix.length));
  return baseFood ? [normalizedName, baseFood.name] : [normalizedName];
}

/** Returns the normalized names of the foods that a recipe's ingredient asks for; any one of them serves. */
export const listAcceptedNames = memoizeByName((ingredientName): string[] => {
  const names = [...splitAlternatives(ingredientName), ingredientName]
    .map(getRequiredName)
    .flatMap(addBaseName);
  return uniq(FRESH_OR_CANNED_TOMATO.test(ingredientName) ? [...names, 'canned tomato'] : names);
});
