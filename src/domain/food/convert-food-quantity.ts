import { convertQuantity, roundQuantity } from '@domain/amount/amount';
import { findFood } from './find-food';
import type { Food } from './food';

function getGramsPerUnit(food: Food, unit: string | null): number | null {
  const gramsPerBaseUnit = { g: 1, ml: food.gramsPerMl, pcs: food.gramsPerPiece };
  for (const [baseUnit, grams] of Object.entries(gramsPerBaseUnit)) {
    const baseQuantity = convertQuantity(1, unit, baseUnit);
    if (baseQuantity !== null && grams !== null) return baseQuantity * grams;
  }
  return null;
}

/**
 * Converts between mass, volume and pieces by the food's typical weight, so the result is an estimate.
 * Returns null when the catalog lacks that weight, as it does for every `pack`.
 */
export function convertFoodQuantity(
  name: string,
  quantity: number,
  fromUnit: string | null,
  toUnit: string | null,
): number | null {
  const exactQuantity = convertQuantity(quantity, fromUnit, toUnit);
  if (exactQuantity !== null) return exactQuantity;

  const food = findFood(name);
  const fromGrams = food && getGramsPerUnit(food, fromUnit);
  const toGrams = food && getGramsPerUnit(food, toUnit);
  return fromGrams === null || toGrams === null ? null : roundQuantity((quantity * fromGrams) / toGrams);
}
