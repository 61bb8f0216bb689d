import clamp from 'lodash/clamp';
import { LIMITS } from '@domain/validation/limits';
import { convertQuantity, roundQuantity, type Amount } from './amount';

const METRIC_UNITS = [
  { smallUnit: 'g', largeUnit: 'kg' },
  { smallUnit: 'ml', largeUnit: 'l' },
];

/** In order of preference. */
const SPOON_AND_CUP_MEASURES = [
  { unit: 'cup', step: 1 / 4, minQuantity: 1 / 4 },
  { unit: 'cup', step: 1 / 3, minQuantity: 1 / 4 },
  { unit: 'tbsp', step: 1, minQuantity: 1 },
  { unit: 'tbsp', step: 1 / 2, minQuantity: 1 },
  { unit: 'tsp', step: 1 / 2, minQuantity: 1 / 2 },
];
const MAX_RELATIVE_ERROR = 0.06;
/** The smallest positive result of `roundQuantity`. */
const MIN_QUANTITY = 1e-6;

function roundToStep(quantity: number, step: number): number {
  const stepCount = Math.max(1, Math.round(roundQuantity(quantity / step)));
  return roundQuantity(stepCount * step);
}

function getMetricStep(quantity: number): number {
  if (quantity < 1) return 0.1;
  if (quantity < 5) return 0.5;
  if (quantity < 20) return 1;
  if (quantity < 500) return 5;
  if (quantity < 1000) return 10;
  return 50;
}

function getCountStep(quantity: number): number {
  if (quantity < 0.3) return 1 / 4;
  if (quantity < 3) return 1 / 2;
  return 1;
}

export function isSpoonOrCup(unit: string | null): boolean {
  return SPOON_AND_CUP_MEASURES.some((measure) => measure.unit === unit);
}

/**
 * Expresses a mass or volume in g or ml below 1,000, and in kg or l from there. `adjustQuantity` receives
 * the quantity in g or ml. Returns null for any other unit.
 */
export function convertToMetric(
  quantity: number,
  unit: string | null,
  adjustQuantity: (smallQuantity: number) => number = roundQuantity,
): Amount | null {
  for (const { smallUnit, largeUnit } of METRIC_UNITS) {
    const converted = convertQuantity(quantity, unit, smallUnit);
    if (converted === null) continue;
    const adjusted = adjustQuantity(converted);
    const metricUnit = adjusted < 1000 ? smallUnit : largeUnit;
    return { quantity: convertQuantity(adjusted, smallUnit, metricUnit), unit: metricUnit };
  }
  return null;
}

function roundSpoonOrCup(quantity: number, unit: string | null): Amount {
  for (const measure of SPOON_AND_CUP_MEASURES) {
    const exact = convertQuantity(quantity, unit, measure.unit) ?? 0;
    const rounded = roundToStep(exact, measure.step);
    // An amount written in spoons stays in spoons until it fills a cup.
    const minQuantity = measure.unit === 'cup' && unit !== 'cup' ? 1 : measure.minQuantity;
    if (rounded >= minQuantity && Math.abs(rounded - exact) <= exact * MAX_RELATIVE_ERROR) {
      return { quantity: rounded, unit: measure.unit };
    }
  }
  const teaspoons = convertQuantity(quantity, unit, 'tsp') ?? 0;
  return { quantity: roundToStep(teaspoons, teaspoons < 1 / 4 ? 1 / 8 : 1 / 4), unit: 'tsp' };
}

function roundToMeasurable(quantity: number, unit: string | null): Amount {
  if (isSpoonOrCup(unit)) return roundSpoonOrCup(quantity, unit);
  const metricAmount = convertToMetric(quantity, unit, (exact) => roundToStep(exact, getMetricStep(exact)));
  return metricAmount ?? { quantity: roundToStep(quantity, getCountStep(quantity)), unit };
}

export function clampAmount({ quantity, unit }: Amount): Amount {
  return { quantity: quantity === null ? null : clamp(quantity, MIN_QUANTITY, LIMITS.quantity), unit };
}

/** Multiplies `amount` by `factor` and rounds it to a measurable amount, which may have another unit. */
export function scaleAmount({ quantity, unit }: Amount, factor: number): Amount {
  if (quantity === null || factor === 1) return { quantity, unit };
  return clampAmount(roundToMeasurable(quantity * factor, unit));
}
