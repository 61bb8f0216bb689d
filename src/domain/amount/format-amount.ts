import round from 'lodash/round';
import type { Amount } from './amount';

const FRACTIONS = [
  { value: 1 / 8, glyph: '⅛' },
  { value: 1 / 4, glyph: '¼' },
  { value: 1 / 3, glyph: '⅓' },
  { value: 1 / 2, glyph: '½' },
  { value: 2 / 3, glyph: '⅔' },
  { value: 3 / 4, glyph: '¾' },
];
const FRACTION_TOLERANCE = 0.005;
const DECIMAL_UNITS = new Set<string | null>(['g', 'kg', 'ml', 'l']);

/** Metric units are written as decimals ("1.5"), all others with a fraction where one fits ("1½"). */
function formatQuantity(quantity: number, unit: string | null): string {
  const whole = Math.floor(quantity);
  const fraction = FRACTIONS.find(({ value }) => Math.abs(quantity - whole - value) < FRACTION_TOLERANCE);
  if (fraction && !DECIMAL_UNITS.has(unit)) {
    return whole === 0 ? fraction.glyph : `${whole}${fraction.glyph}`;
  }
  return String(quantity < 0.1 ? Number(quantity.toPrecision(2)) : round(quantity, 2));
}

/** Returns the text of a quantity field, which is blank for an unknown quantity. */
export function formatQuantityInput({ quantity, unit }: Amount): string {
  return quantity === null ? '' : formatQuantity(quantity, unit);
}

export function formatUnit(unit: string): string {
  // A lower-case "l" after a digit reads as the digit 1.
  return unit === 'l' ? 'L' : unit;
}

function inflectUnit(unit: string, quantity: number): string {
  if (unit === 'pcs' && quantity <= 1) return 'pc';
  const hasPlural = unit === 'cup' || unit === 'pack';
  return hasPlural && quantity > 1 ? `${unit}s` : formatUnit(unit);
}

/** Returns an empty string when the quantity is unknown. */
export function formatAmount({ quantity, unit }: Amount): string {
  if (quantity === null) return '';
  const quantityText = formatQuantity(quantity, unit);
  return unit === null ? quantityText : `${quantityText} ${inflectUnit(unit, quantity)}`;
}

/** Like formatAmount, but writes a count of pieces as a bare number. */
export function formatShortAmount({ quantity, unit }: Amount): string {
  return formatAmount({ quantity, unit: unit === 'pcs' ? null : unit });
}
