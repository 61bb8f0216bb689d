import round from 'lodash/round';
import { convertQuantity } from '@domain/amount/amount';
import { applyHalfSuffix, matchAfterPrefix, matchNumber, matchRange, type PrefixMatch } from './match-number';
import { isMassOrVolume, matchUnit, type UnitConversion } from './match-unit';

/** `quantity` is in `conversion.unit`. `conversion` is null for a count that was typed without a unit. */
export interface TypedAmount {
  quantity: number;
  conversion: UnitConversion | null;
  /** The container that follows a mass or volume, as in "400 g can". */
  container?: UnitConversion;
}

interface Measure extends TypedAmount {
  conversion: UnitConversion;
}

const PIECES: UnitConversion = { id: 'portion', unit: 'pcs', factor: 1 };

const AMOUNT_PREFIX =
  /^(?:(?:about|around|roughly|approximately|approx\.?|ca\.|at least|up to|scant|heaped|heaping|(?:a )?(?:generous|good)(?! [a-z])|qty:?) |[~≈] ?|[x×*] ?(?=\d))/i;
const ARTICLE = /^an? /i;
const COUPLE = /^(?:a )?(?:couple|pair)\b/i;
const DOZEN = /^(?: of)?(?: a)?[ -]?(?:dozens?|doz|dz)\b\.?/i;
const MULTIPACK = /^(\d+(?=-)|[6-9]|\d\d|four(?=-)|six|twelve)[ -]?(?:pack|pk)\b/i;
const MULTIPLIER = /^ ?(?:[×*]|x(?![a-z])) ?/i;
// The text between a number and its unit: "half of a cup", "14-ounce".
const UNIT_PREFIX = /^(?: of)?(?: an?(?= ))?[\s-]?/i;
const AMBIGUOUS_NUMERAL = /^([1-9]\d?)[.,](\d{3})(?![\d.,])/;
const ADDITION_PREFIX = /^(?:,? plus | and | ?\+ ?| ?)(?=[\d¼-¾⅐-⅞])/i;
const EQUIVALENT_PREFIX = /^ ?\/ ?/;
const PARENTHESIZED_SIZE = /^ ?\([^()]*\d[^()]*\)/;

function matchCount(text: string): PrefixMatch<number> | null {
  if (COUPLE.test(text)) return { value: 2, rest: text.replace(COUPLE, '') };
  // In "a 400 g can" the article is not a count.
  return matchAfterPrefix(text, ARTICLE, matchNumber) ?? matchRange(text, matchNumber);
}

/**
 * Resolves a separator before three digits by the unit: "1.500 g" is 1500 g, and "1,500 kg" is 1.5 kg.
 * Returns null when `text` does not start with such a numeral.
 */
function resolveSeparator(text: string, conversion: UnitConversion): number | null {
  const [, leadingDigits, trailingDigits] = AMBIGUOUS_NUMERAL.exec(text) ?? [];
  if (!leadingDigits || !isMassOrVolume(conversion)) return null;
  const separator = conversion.id === 'gram' || conversion.id === 'milliliter' ? '' : '.';
  return Number(`${leadingDigits}${separator}${trailingDigits}`);
}

/** Matches a number and its unit. */
function matchMeasure(text: string): PrefixMatch<Measure> | null {
  const count = matchCount(text);
  const unit = count && matchUnit(count.rest.replace(UNIT_PREFIX, ''));
  if (!count || !unit) return null;
  const number = resolveSeparator(text, unit.value) ?? count.value;
  const { value, rest } = applyHalfSuffix({ value: number, rest: unit.rest });
  return { value: { quantity: value * unit.value.factor, conversion: unit.value }, rest };
}

/** Adds a second measure in another unit of the same dimension: "1 lb 4 oz", "1 cup plus 2 tbsp". */
function applyAddition(measure: PrefixMatch<Measure>): PrefixMatch<Measure> {
  const { quantity, conversion } = measure.value;
  const addition = matchAfterPrefix(measure.rest, ADDITION_PREFIX, matchMeasure);
  if (!addition) return measure;
  const addend = convertQuantity(addition.value.quantity, addition.value.conversion.unit, conversion.unit);
  // A second measure of about the same size is an equivalent, as in "200 g 7 oz".
  const isAddend = addend !== null && addend < conversion.factor && addend < quantity * 0.95;
  return { value: { quantity: isAddend ? quantity + addend : quantity, conversion }, rest: addition.rest };
}

/** Rounds a converted quantity to kitchen precision: 454 g, 7.1 g, 3.79 l. */
function roundConverted({ quantity, conversion }: Measure): number {
  if (conversion.factor === 1) return quantity;
  return quantity >= 20 ? round(quantity) : Number(quantity.toPrecision(3));
}

function matchFullMeasure(text: string): PrefixMatch<Measure> | null {
  const firstMeasure = matchRange(text, matchMeasure);
  if (!firstMeasure) return null;
  const { conversion } = firstMeasure.value;
  if (conversion.unit === 'pcs' || conversion.unit === 'pack') return firstMeasure;
  const measure = applyAddition(firstMeasure);
  const rest = (matchAfterPrefix(measure.rest, EQUIVALENT_PREFIX, matchFullMeasure) ?? measure).rest;
  const container = matchContainer(rest);
  return {
    value: { quantity: roundConverted(measure.value), conversion, container: container?.value },
    rest: container?.rest ?? rest,
  };
}

/** Matches the "bag" of "500 g bag of rice". A final word is the name, as in "1 tsp cloves". */
function matchContainer(text: string): PrefixMatch<UnitConversion> | null {
  const container = matchUnit(text.replace(PARENTHESIZED_SIZE, '').trimStart());
  if (!container || isMassOrVolume(container.value)) return null;
  return /^ [a-z]/i.test(container.rest) ? container : null;
}

/** Matches a count of items that each have a size: "2 x 400 g cans", "1 (14 oz) can", "2 x 500 g". */
function matchSizedCount(count: PrefixMatch<number>): PrefixMatch<TypedAmount> | null {
  const sizeText = count.rest.replace(MULTIPLIER, ' ');
  const size = matchAfterPrefix(sizeText, /^ (?:- )?/, matchMeasure);
  if (!size && !PARENTHESIZED_SIZE.test(sizeText)) return null;
  const equivalent = size && matchAfterPrefix(size.rest, EQUIVALENT_PREFIX, matchMeasure);
  const rest = ((equivalent ?? size)?.rest ?? sizeText).replace(PARENTHESIZED_SIZE, '');
  const container = matchUnit(rest.trimStart());
  if (container)
    return { value: { quantity: count.value, conversion: container.value }, rest: container.rest };
  if (size && isMassOrVolume(size.value.conversion) && MULTIPLIER.test(count.rest)) {
    return { value: { ...size.value, quantity: count.value * roundConverted(size.value) }, rest };
  }
  return { value: { quantity: count.value, conversion: null }, rest };
}

function matchPieceCount(text: string): PrefixMatch<TypedAmount> | null {
  const count = matchCount(text);
  if (!count) return null;
  if (DOZEN.test(count.rest)) {
    return { value: { quantity: count.value * 12, conversion: PIECES }, rest: count.rest.replace(DOZEN, '') };
  }
  const rest = count.rest.replace(MULTIPLIER, ' ');
  return matchSizedCount(count) ?? { value: { quantity: count.value, conversion: null }, rest };
}

/** Matches an amount at the start of `text`. The quantity is not validated, and can be NaN. */
export function matchAmount(text: string): PrefixMatch<TypedAmount> | null {
  const amountText = text.replace(AMOUNT_PREFIX, '');
  const multipackText = amountText.replace(ARTICLE, '');
  if (MULTIPACK.test(multipackText)) return matchMeasure(multipackText.replace(MULTIPACK, '$1 pcs'));
  return matchFullMeasure(amountText) ?? matchPieceCount(amountText);
}

/** Returns the amount that `text` consists of, or null when it contains anything else. */
export function parseAmountText(text: string): TypedAmount | null {
  const match = matchAmount(text);
  return match?.rest.trim() === '' ? match.value : null;
}
