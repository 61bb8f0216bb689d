import { LIMITS } from '@domain/validation/limits';
import { roundQuantity } from './amount';

const STEP_BY_UNIT = new Map<string | null, number>([
  ['g', 50],
  ['ml', 50],
  ['kg', 0.5],
  ['l', 0.5],
  ['cup', 0.5],
]);

/**
 * Moves to the next multiple of the unit's step in `direction`.
 * Returns null when that would leave the valid range of quantities.
 */
export function stepQuantity(quantity: number | null, unit: string | null, direction: 1 | -1): number | null {
  const step = STEP_BY_UNIT.get(unit) ?? 1;
  const stepCount = roundQuantity((quantity ?? 0) / step);
  const next = (direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1) * step;
  return next > 0 && next <= LIMITS.quantity ? next : null;
}
