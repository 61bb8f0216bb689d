import { createFailure, createSuccess, type Result } from '@core/result';
import { convertQuantity } from '@domain/amount/amount';
import { formatQuantityInput } from '@domain/amount/format-amount';
import type { Unit } from '@domain/amount/unit';
import type { InventoryItem } from '@domain/inventory/inventory-item';
import { parseQuantity, type QuantityProblem } from '@domain/parsing/parse-quantity';
import type { Deduction } from './deduction';

const SMALLER_UNITS: Partial<Record<Unit, Unit>> = { kg: 'g', l: 'ml' };

/** Returns the unit that a deduction from `item` is entered in: 75 g, not 0.075 kg. */
export function getInputUnit({ unit }: InventoryItem): Unit {
  return SMALLER_UNITS[unit] ?? unit;
}

export function formatDeductionInput({ item, quantity }: Deduction): string {
  const inputUnit = getInputUnit(item);
  const inputQuantity = quantity === null ? null : convertQuantity(quantity, item.unit, inputUnit);
  return formatQuantityInput({ quantity: inputQuantity, unit: inputUnit });
}

export function parseDeductionInput(item: InventoryItem, text: string): Result<Deduction, QuantityProblem> {
  const result = parseQuantity(text);
  if (!result.ok) return result;
  // Blank text is rejected, because a null quantity would deduct the whole item.
  if (result.value === null) return createFailure('not-a-number');
  return createSuccess({ item, quantity: convertQuantity(result.value, getInputUnit(item), item.unit) });
}
