import type { Amount } from '@domain/amount/amount';
import { formatAmount } from '@domain/amount/format-amount';
import type { Aisle } from '@domain/food/food';
import { formatFoodName } from '@domain/food/inflect-name';
import { groupByAisle } from './group-by-aisle';
import type { ShoppingItem } from './shopping-item';
import { listPurchaseAmounts } from './shopping-list';

/** Returns "2 pcs + 200 g", or an empty string for no amounts. */
export function formatAmounts(amounts: readonly Amount[]): string {
  return amounts.map(formatAmount).join(' + ');
}

function formatLine(item: ShoppingItem): string {
  const name = formatFoodName(item.name);
  const amountText = formatAmounts(listPurchaseAmounts(item));
  return amountText === '' ? `- ${name}` : `- ${name} ${amountText}`;
}

/** Returns the unchecked rows as plain text, under a heading per aisle. */
export function formatShoppingList(
  items: readonly ShoppingItem[],
  getAisleLabel: (aisle: Aisle) => string,
): string {
  return groupByAisle(items)
    .aisles.map((group) => [`${getAisleLabel(group.aisle)}:`, ...group.items.map(formatLine)].join('\n'))
    .join('\n\n');
}
