import { findFood } from './find-food';
import { foldText } from './fold-text';
import { singularizeWord } from './inflect-word';

function normalizeUnknownName(name: string): string {
  const foldedName = foldText(name);
  return foldedName === '' ? name.trim() : foldedName.replace(/[a-z]+$/, singularizeWord);
}

/** Returns the key on which rows merge: the canonical name, or else the folded name in the singular. */
export function normalizeName(name: string): string {
  const food = findFood(name);
  if (!food) return normalizeUnknownName(name);
  // A compound's name can itself reduce: "roast turkey sausage" gives "deli turkey sausage".
  return findFood(food.name)?.name ?? food.name;
}
