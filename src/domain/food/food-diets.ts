import { DIETS, type Diet } from '@domain/profile/profile';
import { resolveIngredient } from './resolve-ingredient';

/** An unknown name suits no diet, and "A or B" suits only the diets that both suit. */
export function listCompatibleDiets(name: string): Diet[] {
  const foods = resolveIngredient(name);
  return DIETS.filter((diet) => foods.every((food) => food?.diets.includes(diet)));
}

/** A name is safe only when `brokenDiets` is empty and `isUnknown` is false. */
export function checkDiets(
  name: string,
  diets: readonly Diet[],
): { brokenDiets: Diet[]; isUnknown: boolean } {
  const foods = resolveIngredient(name);
  return {
    brokenDiets: diets.filter((diet) => foods.some((food) => food !== null && !food.diets.includes(diet))),
    isUnknown: foods.includes(null),
  };
}
