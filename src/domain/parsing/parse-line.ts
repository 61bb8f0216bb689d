import { createFailure, createSuccess, type Result } from '@core/result';
import type { Unit } from '@domain/amount/unit';
import { findFood } from '@domain/food/find-food';
import { PORTION_NOUNS } from '@domain/food/portions';
import type { StorageLocation } from '@domain/inventory/location';
import { countCharacters } from '@domain/validation/field-schemas';
import { LIMITS } from '@domain/validation/limits';
import { cleanLine } from './clean-line';
import { extractAmount } from './extract-amount';
import { extractName } from './extract-name';
import { extractLocation } from './locations';
import { matchAmount, type TypedAmount } from './match-amount';
import { stripOptionalMarker, stripStockNote } from './notes';
import { validateQuantity, type QuantityProblem } from './parse-quantity';

export interface ParsedLine {
  name: string;
  quantity: number | null;
  unit: Unit | null;
  /** False for a bare count ("2 milk"), whose `unit` is only the default, "pcs". */
  hasExplicitUnit: boolean;
  /** What the pieces are: "clove" for "3 cloves garlic". */
  portionNoun?: string;
  /** Present when the text names a location. */
  location?: StorageLocation;
  optional: boolean;
}

export type LineProblem = QuantityProblem | 'no-name' | 'name-too-long';

type ParsedAmount = Pick<ParsedLine, 'quantity' | 'unit' | 'hasExplicitUnit'>;

/** A longer item is rejected unparsed, which bounds the parsing time of each item. */
export const MAX_ITEM_LENGTH = 300;
const BUTTER_NAME = /\b(?:butter|margarine)$/i;
const GRAMS_PER_BUTTER_STICK = 113;

function resolveAmount(amount: TypedAmount | null, name: string): Result<ParsedAmount, QuantityProblem> {
  if (!amount || amount.conversion?.unit === null) {
    return createSuccess({ quantity: null, unit: null, hasExplicitUnit: false });
  }
  const isButterStick = amount.conversion?.id === 'stick' && BUTTER_NAME.test(name);
  const quantity = validateQuantity(amount.quantity * (isButterStick ? GRAMS_PER_BUTTER_STICK : 1));
  if (!quantity.ok) return quantity;
  const unit = isButterStick ? 'g' : (amount.conversion?.unit ?? 'pcs');
  return createSuccess({ quantity: quantity.value, unit, hasExplicitUnit: amount.conversion !== null });
}

/** Returns "canned tomato" for "tomato". A food that is usually sold in cans, such as tuna, keeps `name`. */
function toCannedName(name: string): string {
  const cannedName = `canned ${name}`;
  const isDistinctFood = findFood(name)?.aisle !== 'canned' && findFood(cannedName)?.aisle === 'canned';
  return isDistinctFood ? cannedName : name;
}

/** Parses one typed or pasted item, such as "2 lemons" or "milk 1,5 l". */
export function parseLine(text: string): Result<ParsedLine, LineProblem> {
  const cleanedText = cleanLine(text);
  if (cleanedText.length > MAX_ITEM_LENGTH) return createFailure('name-too-long');
  const { text: line, location } = extractLocation(cleanedText);
  const itemText = stripOptionalMarker(line);
  const { amount, clauses } = extractAmount(stripStockNote(itemText));
  const isCounted = matchAmount(itemText)?.value.conversion === null;
  const isCanned = (amount?.container ?? amount?.conversion)?.id === 'can';
  const typedName = extractName(clauses, isCounted);
  const name = isCanned ? toCannedName(typedName) : typedName;
  const parsedAmount = resolveAmount(amount, name);
  if (name === '') return createFailure('no-name');
  if (countCharacters(name) > LIMITS.nameLength) return createFailure('name-too-long');
  if (!parsedAmount.ok) return parsedAmount;
  const portionNoun = PORTION_NOUNS.find((noun) => noun === amount?.conversion?.id);
  return createSuccess({ name, ...parsedAmount.value, portionNoun, location, optional: itemText !== line });
}
