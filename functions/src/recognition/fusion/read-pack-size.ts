import { convertQuantity } from '@domain/amount/amount';
import type { Unit } from '@domain/amount/unit';
import type { Food } from '@domain/food/food';
import { parseAmountText } from '@domain/parsing/match-amount';
import type { TextFinding } from '../finder';

/** A misread digit cannot be detected from context, so a size needs a better reading than a name. */
const MIN_SCORE = 0.85;
/** In grams or milliliters. Smaller amounts are nutrients, and larger ones have lost a decimal point. */
const MIN_SIZE = 50;
const MAX_SIZE = 5_000;
const SIZE_TOLERANCE = 0.1;

const METRIC_SIZE = /(?<![\d/]|\d[.,])(\d+(?:[.,]\d+)?) ?(kg|g|ml|cl|l|liters?|litres?)(?![a-z\d])/i;
const US_SIZE = /(?<![\d/]|\d[.,])(\d+(?:\.\d+)?) ?(fl\.? ?oz|oz|lbs?|gal|gallon|quart|pint)(?![a-z\d])/i;
const PIECE_COUNT = /(?<![\d.,])(\d\d?) ?(?:ct|count|[a-z ]{0,24}eggs)\b/i;
const NUTRITION_TEXT = /serving|\bper\b|protein|portion/i;

export interface PackSize {
  quantity: number;
  unit: Unit;
}

/** Returns the size in grams or milliliters. */
function getBaseQuantity({ quantity, unit }: PackSize): number {
  return convertQuantity(quantity, unit, 'g') ?? convertQuantity(quantity, unit, 'ml') ?? 0;
}

function matchSize(text: string, pattern: RegExp): PackSize | null {
  const [, number, unitText] = pattern.exec(text) ?? [];
  const amount = unitText ? parseAmountText(`${number} ${unitText.toLowerCase()}`) : null;
  const unit = amount?.conversion?.unit;
  if (!amount || !unit) return null;
  const size = { quantity: amount.quantity, unit };
  return getBaseQuantity(size) >= MIN_SIZE && getBaseQuantity(size) <= MAX_SIZE ? size : null;
}

/** True for a misread line such as "6 OZ (70g)". */
function hasConflictingSizes(text: string): boolean {
  const metricSize = matchSize(text, METRIC_SIZE);
  const usSize = matchSize(text, US_SIZE);
  if (metricSize === null || usSize === null) return false;
  return Math.abs(getBaseQuantity(metricSize) / getBaseQuantity(usSize) - 1) > SIZE_TOLERANCE;
}

function matchPieceCount(text: string): PackSize | null {
  const quantity = Number(PIECE_COUNT.exec(text)?.[1]);
  return quantity > 0 ? { quantity, unit: 'pcs' } : null;
}

/** Reads the net contents from a package's lines. A count is preferred, then a metric size. */
export function readPackSize(
  lines: readonly Pick<TextFinding, 'text' | 'score'>[],
  food: Food,
): PackSize | null {
  const texts = lines
    .filter(({ text, score }) => score >= MIN_SCORE && !NUTRITION_TEXT.test(text))
    // OCR often reads the O of "OZ" as a zero.
    .map(({ text }) => text.replace(/0z/i, 'oz'))
    .filter((text) => !hasConflictingSizes(text));
  const candidates = [
    ...(food.unit === 'pcs' ? texts.map(matchPieceCount) : []),
    ...texts.map((text) => matchSize(text, METRIC_SIZE)),
    ...texts.map((text) => matchSize(text, US_SIZE)),
  ];
  return candidates.find((candidate) => candidate !== null) ?? null;
}
