import { findFood } from '@domain/food/find-food';
import type { Food } from '@domain/food/food';

/** Resolves a name from one of recognition's own tables, where an unknown name is a programming error. */
export function requireFood(name: string): Food {
  const food = findFood(name);
  if (food === null) throw new Error(`"${name}" is not in the food catalog.`);
  return food;
}
