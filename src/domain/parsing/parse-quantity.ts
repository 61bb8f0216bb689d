import { createFailure, createSuccess, type Result } from '@core/result';
import { roundQuantity } from '@domain/amount/amount';
import { LIMITS } from '@domain/validation/limits';
import { matchNumeral } from './match-number';
import { normalizeLine } from './normalize-text';

export type QuantityProblem = 'not-a-number' | 'not-positive' | 'too-large';

const MINUS_SIGN = /^[-−–] ?/;
// The field holds "2." while the user is typing "2.5".
const TRAILING_DECIMAL_SEPARATOR = /[.,]$/;

/** Rounds `value` and checks it against the range of a stored quantity. */
export function validateQuantity(value: number): Result<number, QuantityProblem> {
  if (Number.isNaN(value)) return createFailure('not-a-number');
  if (value > LIMITS.quantity) return createFailure('too-large');
  const quantity = roundQuantity(value);
  return quantity > 0 ? createSuccess(quantity) : createFailure('not-positive');
}

/** Parses the text of a quantity field. Blank text is the unknown quantity, null. */
export function parseQuantity(text: string): Result<number | null, QuantityProblem> {
  const signedText = normalizeLine(text);
  if (signedText === '') return createSuccess(null);
  const numeral = matchNumeral(signedText.replace(MINUS_SIGN, '').replace(TRAILING_DECIMAL_SEPARATOR, ''));
  if (!numeral || numeral.rest !== '') return createFailure('not-a-number');
  return validateQuantity(MINUS_SIGN.test(signedText) ? -numeral.value : numeral.value);
}
