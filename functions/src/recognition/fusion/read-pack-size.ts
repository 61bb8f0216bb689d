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

const METRIC_SIZE = /(?<![\d/]|\d[.,])(\d+(?:[.,]\d+)?) ?(kg|g|ml|cl|l|liters?|litres?)(?![a-z\d])/i;
const US_SIZE = /(?<![\d/]|\d[.,])(\d+(?:\.\d+)?) ?(fl\.? ?oz|oz|lbs?|gal|gallon|quart|pint)(?![a-z\d])/i;
const PIECE_COUNT = /(?<![\d.,])(\d\d?) ?(?:ct|count|[a-z ]{0,24}eggs)\b/i;
const NUTRITION_TEXT = /serving|\bper\b|protein|portion/i;

export interface PackSize {
  quantity: number;
  unit: Unit;
}

function matchSize(text: string, pattern: RegExp): PackSize | null {
  const [, number, unitText] = pattern.exec(text) ?? [];
  const amount = unitText ? parseAmountText(`${number} ${unitText.toLowerCase()}`) : null;
  const unit = amount?.conversion?.unit;
  if (!amount || !unit) return null;
  const size = convertQuantity(amount.quantity, unit, 'g') ?? convertQuantity(amount.quantity, unit, 'ml');
  return size !== null && size >= MIN_SIZE && size <= MAX_SIZE ? { quantity: amount.quantity, unit } : null;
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
    .map(({ text }) => text);
  const candidates = [
    ...(food.unit === 'pcs' ? texts.map(matchPieceCount) : []),
    ...texts.map((text) => matchSize(text, METRIC_SIZE)),
    ...texts.map((text) => matchSize(text, US_SIZE)),
  ];
  return candidates.find((candidate) => candidate !== null) ?? null;
}
