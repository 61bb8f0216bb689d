import { normalizeDigits, numericQuantity } from 'numeric-quantity';

/** A value parsed from the start of a string, and the text that follows it. */
export interface PrefixMatch<Value> {
  value: Value;
  rest: string;
}

const NUMBER_WORDS = new Map(
  Object.entries({
    one: 1,
    two: 2,
    three: 3,
    four: 4,
    five: 5,
    six: 6,
    seven: 7,
    eight: 8,
    nine: 9,
    ten: 10,
    eleven: 11,
    twelve: 12,
    thirteen: 13,
    fourteen: 14,
    fifteen: 15,
    sixteen: 16,
    seventeen: 17,
    eighteen: 18,
    nineteen: 19,
    twenty: 20,
    thirty: 30,
    forty: 40,
    fifty: 50,
    sixty: 60,
    seventy: 70,
    eighty: 80,
    ninety: 90,
  }),
);
const DENOMINATOR_WORDS = new Map(Object.entries({ half: 2, third: 3, quarter: 4, fourth: 4, eighth: 8 }));

const DIGIT = '\\p{Nd}';
const FRACTION_GLYPH = '[¼-¾⅐-⅞]';
const SLASH_FRACTION = `[${DIGIT}¹²³⁴-⁹]+ ?[/⁄∕] ?[${DIGIT}₀-₉]+`;
const NUMERAL_FORMS = [
  `${DIGIT}+(?: and | & |[ -])?${FRACTION_GLYPH}`,
  `${DIGIT}+(?: and | & |[ -])${SLASH_FRACTION}`,
  FRACTION_GLYPH,
  SLASH_FRACTION,
  // A space groups thousands only before a zero or in a final amount: "2 400 g cans" is two numbers.
  '\\d+ 0\\d\\d(?!\\d)',
  '\\d \\d{3}(?= ?(?:g|ml)?$)',
  `[.,]?${DIGIT}+(?:[.,٫．٬'’]${DIGIT}+)*`,
];
const NUMERAL = new RegExp(`^(?:${NUMERAL_FORMS.join('|')})`, 'iu');
const COMMA_GROUPED_NUMERAL = /^[1-9]\d{0,2}(?:,\d{3})+(?:\.\d+)?$/;
const DECIMAL_COMMA_NUMERAL = /^(?:\d*|\d{1,3}(?:\.\d{3})+),\d+$/;
const FRACTION_WORDS = /^(?:(an?|one|two|three)[ -])?(half|third|quarter|fourth|eighth)s?(?=$|[ -])/i;
const COMPOUND_NUMBER_WORDS = /^([a-z]+ty)[ -](one|two|three|four|five|six|seven|eight|nine)\b/i;
const FIRST_WORD = /^[a-z]+(?=$|[\s-])/i;
const HUNDRED_SUFFIX = /^ hundred\b/i;
const HALF_SUFFIX = /^[ -](?:and|&)[ -](?:a[ -]|one[ -])?half\b/i;
const RANGE_SEPARATOR = /^(?:-? to | or | ?[-–—~] ?)/i;

/** Returns NaN for a malformed numeral, such as "1/0" or "1.2.3". */
function convertNumeral(numeral: string): number {
  const asciiNumeral = normalizeDigits(numeral)
    .replace(/ and | & |-/i, ' ')
    .replace(/[٬'’]| (?=\d{3}$)/g, '')
    .replace(/[٫．]/, '.')
    .replace('∕', '/');
  const hasDecimalComma = asciiNumeral.includes(',') && !COMMA_GROUPED_NUMERAL.test(asciiNumeral);
  if (hasDecimalComma && !DECIMAL_COMMA_NUMERAL.test(asciiNumeral)) return NaN;
  const decimalSeparator = hasDecimalComma ? ',' : '.';
  const value = numericQuantity(asciiNumeral, { decimalSeparator, round: false });
  return Number.isFinite(value) ? value : NaN;
}

/** Matches a number written in digits. The value is NaN when the numeral is malformed. */
export function matchNumeral(text: string): PrefixMatch<number> | null {
  const numeral = NUMERAL.exec(text)?.[0];
  return numeral ? { value: convertNumeral(numeral), rest: text.slice(numeral.length) } : null;
}

function getWordValue(word = ''): number | undefined {
  return NUMBER_WORDS.get(word.toLowerCase());
}

function matchFractionWords(text: string): PrefixMatch<number> | null {
  const [phrase = '', numeratorWord, denominatorWord = ''] = FRACTION_WORDS.exec(text) ?? [];
  const denominator = DENOMINATOR_WORDS.get(denominatorWord.toLowerCase());
  if (!denominator) return null;
  return { value: (getWordValue(numeratorWord) ?? 1) / denominator, rest: text.slice(phrase.length) };
}

function matchCompoundNumberWords(text: string): PrefixMatch<number> | null {
  const [phrase = '', tensWord, onesWord] = COMPOUND_NUMBER_WORDS.exec(text) ?? [];
  const tens = getWordValue(tensWord);
  const ones = getWordValue(onesWord);
  return tens && ones ? { value: tens + ones, rest: text.slice(phrase.length) } : null;
}

function matchNumberWord(text: string): PrefixMatch<number> | null {
  const word = FIRST_WORD.exec(text)?.[0] ?? '';
  const value = /^an? /i.test(text) ? 1 : getWordValue(word);
  if (!value) return null;
  const rest = text.slice(word.length);
  return { value: HUNDRED_SUFFIX.test(rest) ? value * 100 : value, rest: rest.replace(HUNDRED_SUFFIX, '') };
}

/** Adds 0.5 to `match.value` when `match.rest` starts with "and a half". */
export function applyHalfSuffix(match: PrefixMatch<number>): PrefixMatch<number> {
  if (!Number.isInteger(match.value) || !HALF_SUFFIX.test(match.rest)) return match;
  return { value: match.value + 0.5, rest: match.rest.replace(HALF_SUFFIX, '') };
}

/** Matches a number written in digits or in words. The article "a" has the value 1. */
export function matchNumber(text: string): PrefixMatch<number> | null {
  const match =
    matchNumeral(text) ?? matchFractionWords(text) ?? matchCompoundNumberWords(text) ?? matchNumberWord(text);
  return match && applyHalfSuffix(match);
}

/** Applies `matcher` to the text after `prefix`. Returns null when `text` does not start with `prefix`. */
export function matchAfterPrefix<Value>(
  text: string,
  prefix: RegExp,
  matcher: (text: string) => PrefixMatch<Value> | null,
): PrefixMatch<Value> | null {
  return prefix.test(text) ? matcher(text.replace(prefix, '')) : null;
}

/** Matches one value, or a range of two ("2 to 3"), whose value is the lower bound. */
export function matchRange<Value>(
  text: string,
  matcher: (text: string) => PrefixMatch<Value> | null,
): PrefixMatch<Value> | null {
  const lowerBound = matcher(text);
  if (!lowerBound) return null;
  const upperBound = matchAfterPrefix(lowerBound.rest, RANGE_SEPARATOR, matcher);
  return { value: lowerBound.value, rest: (upperBound ?? lowerBound).rest };
}
