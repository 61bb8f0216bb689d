import type { Food } from './food';
import { splitAlternatives } from './split-alternatives';
import { findCombinedFoods } from './staples';

/** Returns every food that an ingredient name mentions, with null for each unknown one. Never empty. */
export function resolveIngredient(name: string): (Food | null)[] {
  return splitAlternatives(name).flatMap((alternative): (Food | null)[] => {
    const foods = findCombinedFoods(alternative);
    return foods.length > 0 ? foods : [null];
  });
}
