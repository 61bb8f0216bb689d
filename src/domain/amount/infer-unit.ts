import type { Unit } from './unit';

// Households keep fewer than this many kilograms or liters of a food, and more grams or milliliters.
const METRIC_SCALE_THRESHOLD = 20;

/** Returns the unit that a bare `quantity` means for a food measured in `usualUnit`. */
export function inferUnit(quantity: number, usualUnit: Unit): Unit {
  if (quantity < METRIC_SCALE_THRESHOLD) return usualUnit === 'g' || usualUnit === 'ml' ? 'pcs' : usualUnit;
  if (usualUnit === 'kg') return 'g';
  return usualUnit === 'l' ? 'ml' : usualUnit;
}
