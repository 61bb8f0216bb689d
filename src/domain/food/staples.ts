import { findFood } from './find-food';
import type { Food } from './food';
import { listLineage } from './food-index';

const STAPLE_NAMES = new Set(['salt', 'black pepper', 'water', 'oil']);
const CONJUNCTIONS = /\band\b|\s['’]?n['’]?\s|[&+]|,(?=[^,]*\b(?:pepper|salt|oil)\b)/i;

export function isStapleFood(food: Food): boolean {
  return listLineage(food).some(({ name }) => STAPLE_NAMES.has(name));
}

function isSeasoning(food: Food | null): food is Food {
  return food !== null && (food.category === 'spice' || isStapleFood(food));
}

/**
 * Returns the one food of a name, or the several of "salt and pepper". Only spices and staples are split,
 * because other names with "and" are dishes, such as "fish and chips".
 */
export function findCombinedFoods(name: string): Food[] {
  const food = findFood(name);
  if (food) return [food];
  const foods = name
    .split(CONJUNCTIONS)
    .filter((part) => part.trim() !== '')
    .map(findFood);
  return foods.every(isSeasoning) ? foods : [];
}
