import { inferUnit } from '@domain/amount/infer-unit';
import type { Unit } from '@domain/amount/unit';
import { findFood } from '@domain/food/find-food';
import type { ParsedLine } from '@domain/parsing/parse-line';
import type { StorageLocation } from './location';

export interface TypedFood {
  name: string;
  quantity: number | null;
  unit: Unit | null;
}

/**
 * Resolves the unit of a bare number: "2 tomatoes" is pieces and "flour 500" is grams,
 * whereas "milk 2" leaves the unit to the row that it is merged into.
 */
export function toTypedFood({ name, quantity, unit, hasExplicitUnit }: ParsedLine): TypedFood {
  if (hasExplicitUnit || quantity === null || findFood(name)?.unit === 'pcs') return { name, quantity, unit };
  const usualUnit = getUsualUnit(name, quantity, undefined);
  return { name, quantity, unit: usualUnit === 'g' || usualUnit === 'ml' ? usualUnit : null };
}

export function getUsualLocation(name: string): StorageLocation {
  return findFood(name)?.location ?? 'fridge';
}

/** Returns the unit that `quantity` of the food most likely has. `listedUnit` is that of its existing row. */
export function getUsualUnit(name: string, quantity: number | null, listedUnit: Unit | undefined): Unit {
  const unit = listedUnit ?? findFood(name)?.unit ?? 'pcs';
  return quantity === null ? unit : inferUnit(quantity, unit);
}
