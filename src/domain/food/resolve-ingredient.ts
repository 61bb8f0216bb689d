import { findFood } from './find-food';
import type { Food } from './food';
import { splitAlternatives } from './split-alternatives';
import { findStaples } from './staples';

/** Returns every food that an ingredient name mentions, with null for each unknown one. Never empty. */
export function resolveIngredient(name: string): (Food | null)[] {
  return splitAlternatives(name).flatMap((alternative) => {
    const staples = findStaples(alternative);
    return staples.length > 0 ? staples : [findFood(alternative)];
  });
}
