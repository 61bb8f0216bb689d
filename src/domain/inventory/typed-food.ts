import type { Unit } from '@domain/amount/unit';
import { findFood } from '@domain/food/find-food';
import type { ParsedLine } from '@domain/parsing/parse-line';
import { canAdoptUnit } from './find-merge-target';
import type { StorageLocation } from './location';

export interface TypedFood {
  name: string;
  quantity: number | null;
  unit: Unit | null;
}

/** "2 tomatoes" means pieces, whereas "milk 2" leaves the unit to the row that it is merged into. */
export function toTypedFood({ name, quantity, unit, hasExplicitUnit }: ParsedLine): TypedFood {
  const isUnitKnown = hasExplicitUnit || findFood(name)?.unit === 'pcs';
  return { name, quantity, unit: isUnitKnown ? unit : null };
}

export function getUsualLocation(name: string): StorageLocation {
  return findFood(name)?.location ?? 'fridge';
}

/** Returns the unit that `quantity` of the food most likely has. `listedUnit` is that of its existing row. */
export function getUsualUnit(name: string, quantity: number | null, listedUnit: Unit | undefined): Unit {
  const unit = listedUnit ?? findFood(name)?.unit ?? 'pcs';
  return quantity === null || canAdoptUnit(quantity, unit) ? unit : 'pcs';
}
