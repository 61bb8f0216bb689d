import { findFood } from './find-food';
import type { Food } from './food';
import { listLineage } from './food-index';

const STAPLE_NAMES = new Set(['salt', 'black pepper', 'water', 'oil']);
const CONJUNCTIONS = /\band\b|\s['’]?n['’]?\s|[&+]|,(?=[^,]*\b(?:pepper|salt|oil)\b)/i;

function isStapleFood(food: Food | null): food is Food {
  return food !== null && listLineage(food).some(({ name }) => STAPLE_NAMES.has(name));
}

/** Returns the staples that make up a name such as "salt and pepper", or none if any part is not a staple. */
export function findStaples(name: string): Food[] {
  const food = findFood(name);
  const foods = food
    ? [food]
    : name
        .split(CONJUNCTIONS)
        .filter((part) => part.trim() !== '')
        .map(findFood);
  return foods.every(isStapleFood) ? foods : [];
}
