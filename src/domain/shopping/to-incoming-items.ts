import { roundQuantity, type Amount } from '@domain/amount/amount';
import { isUnit } from '@domain/amount/unit';
import { normalizeName } from '@domain/food/normalize-name';
import { splitAlternatives } from '@domain/food/split-alternatives';
import type { InventoryItem } from '@domain/inventory/inventory-item';
import type { StorageLocation } from '@domain/inventory/location';
import type { IncomingItem } from '@domain/inventory/merge-items';
import { getUsualLocation } from '@domain/inventory/typed-food';
import { matchUnit } from '@domain/parsing/match-unit';
import type { ShoppingItem } from './shopping-item';
import { listItemAmounts } from './shopping-list';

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

/** Returns the food's usual location, unless the inventory has the food only elsewhere. */
function selectLocation(name: string, inventory: readonly InventoryItem[]): StorageLocation {
  const usualLocation = getUsualLocation(name);
  const normalizedName = normalizeName(name);
  const currentLocations = inventory
    .filter((row) => row.normalizedName === normalizedName)
    .map((row) => row.location);
  return currentLocations.includes(usualLocation) ? usualLocation : (currentLocations[0] ?? usualLocation);
}

/** Converts a bought row to the input of `mergeItems`: one item per dimension of its total. */
export function toIncomingItems(item: ShoppingItem, inventory: readonly InventoryItem[]): IncomingItem[] {
  const name = selectName(item);
  const location = selectLocation(name, inventory);
  const knownAmounts = listItemAmounts(item).map((amount) => toInventoryAmount(amount, item));
  const amounts = knownAmounts.length > 0 ? knownAmounts : [UNKNOWN_AMOUNT];
  return amounts.map((amount) => ({
    ...amount,
    name,
    location,
    bestBefore: null,
    source: 'manual',
  }));
}
