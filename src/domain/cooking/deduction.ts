import { roundQuantity } from '@domain/amount/amount';
import { deleteRow, putRow, type RowChange } from '@domain/household/row-change';
import type { InventoryItem } from '@domain/inventory/inventory-item';
import type { DeductionProposal } from './propose-deductions';

export interface Deduction {
  item: InventoryItem;
  /** In the unit of `item`. Null deducts the whole item. */
  quantity: number | null;
}

/** Incomparable amounts and optional ingredients stay in the kitchen unless the user selects them. */
export function isSelectedByDefault({ quantity, ingredients }: DeductionProposal): boolean {
  return quantity !== null && ingredients.some(({ optional }) => !optional);
}

/** Without a proposed quantity, deducts one of several packs or pieces, and otherwise the whole item. */
export function createDefaultDeduction({ item, quantity }: DeductionProposal): Deduction {
  if (quantity !== null || item.quantity === null) return { item, quantity };
  const isCounted = item.unit === 'pack' || item.unit === 'pcs';
  return { item, quantity: isCounted ? Math.min(1, item.quantity) : item.quantity };
}

export function getRemainingQuantity({ item, quantity }: Deduction): number {
  if (quantity === null || item.quantity === null) return 0;
  return Math.max(0, roundQuantity(item.quantity - quantity));
}

/** An item with no remaining quantity is deleted. */
export function applyDeductions(deductions: readonly Deduction[]): RowChange[] {
  return deductions.map((deduction) => {
    const { item } = deduction;
    const quantity = getRemainingQuantity(deduction);
    return quantity > 0 ? putRow('inventory', { ...item, quantity }) : deleteRow('inventory', item.id);
  });
}
