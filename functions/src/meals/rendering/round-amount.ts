import { convertQuantity, type Amount } from '@domain/amount/amount';
import { convertToMetric, isSpoonOrCup } from '@domain/amount/scale-amount';

interface RoundingRule {
  /** The rule applies to quantities below this. */
  limit: number;
  step: number;
}

const METRIC_RULES: readonly RoundingRule[] = [
  { limit: 50, step: 5 },
  { limit: 200, step: 10 },
  { limit: 500, step: 25 },
  { limit: 1_000, step: 50 },
  { limit: Infinity, step: 100 },
];
const COUNT_RULES: readonly RoundingRule[] = [
  { limit: 0.375, step: 0.25 },
  { limit: 1.75, step: 0.5 },
  { limit: Infinity, step: 1 },
];
/** In teaspoons, of which a tablespoon holds 3 and a cup 48. */
const SPOON_RULES: readonly (RoundingRule & { unit: string })[] = [
  { limit: 0.2, step: 0.125, unit: 'tsp' },
  { limit: 1, step: 0.25, unit: 'tsp' },
  { limit: 2.75, step: 0.5, unit: 'tsp' },
  { limit: 9, step: 1.5, unit: 'tbsp' },
  { limit: 21, step: 3, unit: 'tbsp' },
  { limit: Infinity, step: 12, unit: 'cup' },
];

function applyRules(quantity: number, rules: readonly RoundingRule[]): number {
  const step = rules.find(({ limit }) => quantity < limit)?.step ?? 1;
  return Math.max(1, Math.round(quantity / step)) * step;
}

/** Rounds more coarsely than `scaleAmount`, because a portion is an estimate and not a written quantity. */
export function roundAmount(quantity: number, unit: string): Amount {
  if (isSpoonOrCup(unit)) {
    const teaspoons = convertQuantity(quantity, unit, 'tsp') ?? 0;
    const roundedUnit = SPOON_RULES.find(({ limit }) => teaspoons < limit)?.unit ?? unit;
    return {
      quantity: convertQuantity(applyRules(teaspoons, SPOON_RULES), 'tsp', roundedUnit),
      unit: roundedUnit,
    };
  }
  const metricAmount = convertToMetric(quantity, unit, (exact) => applyRules(exact, METRIC_RULES));
  return metricAmount ?? { quantity: applyRules(quantity, COUNT_RULES), unit };
}
