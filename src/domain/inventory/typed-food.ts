import { inferUnit } from '@domain/amount/infer-unit';
import type { Unit } from '@domain/amount/unit';
import { findFood } from '@domain/food/find-food';
import { appendPortionNoun } from '@domain/food/portions';
import { parseLine, type ParsedLine } from '@domain/parsing/parse-line';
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
export function toTypedFood({ name, quantity, unit, hasExplicitUnit, portionNoun }: ParsedLine): TypedFood {
  if (portionNoun) return { name: appendPortionNoun(name, portionNoun), quantity, unit };
  if (hasExplicitUnit || quantity === null || findFood(name)?.unit === 'pcs') return { name, quantity, unit };
  const usualUnit = getUsualUnit(name, quantity, undefined);
  return { name, quantity, unit: usualUnit === 'g' || usualUnit === 'ml' ? usualUnit : null };
}

/**
 * Parses the text of a name field that also holds an amount, such as "500 g rice". Returns null when it holds
 * none. A bare number next to an unknown food is a part of the name, as in "Batch 2".
 */
export function parseNameWithAmount(text: string): TypedFood | null {
  const line = parseLine(text);
  if (!line.ok || line.value.quantity === null) return null;
  return line.value.hasExplicitUnit || findFood(line.value.name) ? toTypedFood(line.value) : null;
}

export function getUsualLocation(name: string): StorageLocation {
  return findFood(name)?.location ?? 'fridge';
}

/** Returns the unit that `quantity` of the food most likely has. `listedUnit` is that of its existing row. */
export function getUsualUnit(name: string, quantity: number | null, listedUnit: Unit | undefined): Unit {
  const unit = listedUnit ?? findFood(name)?.unit ?? 'pcs';
  return quantity === null ? unit : inferUnit(quantity, unit);
}
