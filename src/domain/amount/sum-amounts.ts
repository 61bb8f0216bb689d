import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';
import uniqWith from 'lodash/uniqWith';
import { convertQuantity, roundQuantity, type Amount } from './amount';
import { clampAmount, convertToMetric, isSpoonOrCup } from './scale-amount';

const MAX_SPOON_COUNT = 12;

function hasSameDimension(a: Amount, b: Amount): boolean {
  return convertQuantity(1, a.unit, b.unit) !== null;
}

/** Amounts that are unknown or cannot be converted to `unit` count as 0. */
function sumInUnit(amounts: readonly Amount[], unit: string | null): number {
  return roundQuantity(
    sumBy(amounts, (amount) => convertQuantity(amount.quantity ?? 0, amount.unit, unit) ?? 0),
  );
}

function sumSpoonsAndCups(amounts: readonly Amount[]): Amount | null {
  const unit = minBy(amounts, (amount) => convertQuantity(1, amount.unit, 'ml'))?.unit ?? null;
  const tablespoons = sumInUnit(amounts, 'tbsp');
  const total =
    unit === 'tsp' && Number.isInteger(tablespoons)
      ? { quantity: tablespoons, unit: 'tbsp' }
      : { quantity: sumInUnit(amounts, unit), unit };
  return unit === 'cup' || total.quantity <= MAX_SPOON_COUNT ? total : null;
}

function sumDimension(amounts: readonly Amount[], unit: string | null): Amount {
  if (amounts.length === 1) return { quantity: sumInUnit(amounts, unit), unit };
  const spoonTotal = amounts.every((amount) => isSpoonOrCup(amount.unit)) ? sumSpoonsAndCups(amounts) : null;
  // A sum in cups would be a repeating decimal, such as 200 ml = 0.8333 cup.
  const exactUnit = isSpoonOrCup(unit) ? 'ml' : unit;
  const quantity = sumInUnit(amounts, exactUnit);
  return spoonTotal ?? convertToMetric(quantity, exactUnit) ?? { quantity, unit };
}

/** Returns one total per dimension, in order of first appearance. Unknown quantities are omitted. */
export function sumAmounts(amounts: readonly Amount[]): Amount[] {
  const knownAmounts = amounts.filter(({ quantity }) => quantity !== null);
  return uniqWith(knownAmounts, hasSameDimension).map((first) => {
    const addends = knownAmounts.filter((amount) => hasSameDimension(amount, first));
    return clampAmount(sumDimension(addends, first.unit));
  });
}

/** Returns the positive remainder of each of `totals` after the `subtrahends` of its dimension. */
export function subtractAmounts(totals: readonly Amount[], subtrahends: readonly Amount[]): Amount[] {
  return totals
    .map(({ quantity, unit }) => ({
      quantity: roundQuantity((quantity ?? 0) - sumInUnit(subtrahends, unit)),
      unit,
    }))
    .filter(({ quantity }) => quantity > 0);
}
