import { roundQuantity, type Amount } from '@domain/amount/amount';
import { isSpoonOrCup } from '@domain/amount/scale-amount';
import { isUnit } from '@domain/amount/unit';
import { findFood } from '@domain/food/find-food';
import { normalizeName } from '@domain/food/normalize-name';
import { isPortionedFood, removePortionNoun } from '@domain/food/portions';
import { splitAlternatives } from '@domain/food/split-alternatives';
import type { InventoryItem } from '@domain/inventory/inventory-item';
import type { StorageLocation } from '@domain/inventory/location';
import type { IncomingItem } from '@domain/inventory/merge-items';
import { matchUnit } from '@domain/parsing/match-unit';
import type { ShoppingItem } from './shopping-item';
import { getManualAmounts, listPurchaseAmounts } from './shopping-list';

type InventoryAmount = Pick<IncomingItem, 'quantity' | 'unit'>;

const UNKNOWN_AMOUNT: InventoryAmount = { quantity: null, unit: null };

/** A recipe's unit is free text ("can", "pinch"), whereas the inventory accepts only UNITS. */
function toInventoryAmount({ quantity, unit }: Amount, item: ShoppingItem): InventoryAmount {
  if (isUnit(unit)) return { quantity, unit };
  // A recipe's bare number is a count. A typed one takes the unit of the row that it is merged into.
  if (unit === null) return { quantity, unit: item.sources.length > 0 ? 'pcs' : null };
  const conversion = matchUnit(unit)?.value;
  if (quantity === null || !conversion?.unit) return UNKNOWN_AMOUNT;
  return { quantity: roundQuantity(quantity * conversion.factor), unit: conversion.unit };
}

/** Returns the first alternative of an ingredient such as "butter or margarine". A typed name is kept. */
function selectName({ name, sources }: ShoppingItem): string {
  return sources.length > 0 ? (splitAlternatives(name)[0] ?? name) : name;
}

/** Returns the food's usual location, unless `sameFoodItems` are all elsewhere. */
function selectLocation(name: string, sameFoodItems: readonly InventoryItem[]): StorageLocation {
  // A purchase that the catalog lacks is often not food, such as paper towels.
  const usualLocation = findFood(name)?.location ?? 'pantry';
  const currentLocations = sameFoodItems.map((row) => row.location);
  return currentLocations.includes(usualLocation) ? usualLocation : (currentLocations[0] ?? usualLocation);
}

/** True when the row has only recipe measures that are not sold as such: 1 tsp paprika, 2 garlic cloves. */
function isPackageSizeUnknown(item: ShoppingItem): boolean {
  const isRecipeMeasure = ({ unit }: Amount): boolean =>
    isSpoonOrCup(unit) || ((unit ?? 'pcs') === 'pcs' && isPortionedFood(item.name));
  return getManualAmounts(item).length === 0 && listPurchaseAmounts(item).every(isRecipeMeasure);
}

/** Converts a bought row to the input of `mergeItems`: one item per dimension of its total. */
export function toIncomingItems(item: ShoppingItem, inventory: readonly InventoryItem[]): IncomingItem[] {
  const name = selectName(item);
  const normalizedName = normalizeName(name);
  const sameFoodItems = inventory.filter((row) => row.normalizedName === normalizedName);
  const baseItem: IncomingItem = {
    ...UNKNOWN_AMOUNT,
    name,
    location: selectLocation(name, sameFoodItems),
    bestBefore: null,
    source: 'manual',
  };

  // Storing the recipe's measure would delete the whole package from the inventory after one meal.
  if (sameFoodItems.length === 0 && isPackageSizeUnknown(item)) {
    return [{ ...baseItem, name: removePortionNoun(name) }];
  }
  const amounts = listPurchaseAmounts(item);
  if (amounts.length === 0) return [baseItem];
  return amounts.map((amount) => ({ ...baseItem, ...toInventoryAmount(amount, item) }));
}
