import isEqual from 'lodash/isEqual';
import { roundQuantity } from '@domain/amount/amount';
import type { Unit } from '@domain/amount/unit';
import type { LocalDate } from '@domain/calendar/local-date';
import { isKindOf } from '@domain/food/match-food';
import { normalizeName } from '@domain/food/normalize-name';
import { putRow, type PutChange } from '@domain/household/row-change';
import { LIMITS } from '@domain/validation/limits';
import { findMergeTarget, resolveMergedUnit } from './find-merge-target';
import { isExpired } from './freshness';
import type { InventoryItem } from './inventory-item';

export interface IncomingItem extends Pick<
  InventoryItem,
  'name' | 'quantity' | 'location' | 'bestBefore' | 'source'
> {
  /** Null takes the existing row's unit, or "pcs" for a new row. */
  unit: Unit | null;
  /** The food may already be listed, in which case it is not added a second time. */
  isRecount?: boolean;
  isCountedByUser?: boolean;
  /** The user's answer to an "expiry-conflict" outcome. */
  replacesExpired?: boolean;
}

export type MergeOutcome =
  | { type: 'created'; item: InventoryItem }
  | { type: 'merged' | 'recounted' | 'replaced'; previous: InventoryItem; item: InventoryItem }
  | { type: 'expiry-conflict' | 'overflow'; previous: InventoryItem };

export interface MergePlan {
  /** One outcome per incoming item, in order. */
  outcomes: MergeOutcome[];
  changes: PutChange<'inventory'>[];
}

export interface MergeContext {
  today: LocalDate;
  createId: () => string;
}

function createItem(incoming: IncomingItem, id: string): InventoryItem {
  const { name, quantity, unit, location, bestBefore, source } = incoming;
  return {
    id,
    name,
    normalizedName: normalizeName(name),
    quantity,
    unit: unit ?? 'pcs',
    location,
    bestBefore,
    source,
  };
}

/** Applies `combine` when both values are known, and otherwise keeps the known one. */
function combineKnown<Value>(
  a: Value | null,
  b: Value | null,
  combine: (a: Value, b: Value) => Value,
): Value | null {
  return a !== null && b !== null ? combine(a, b) : (a ?? b);
}

function selectEarlierDate(a: LocalDate, b: LocalDate): LocalDate {
  return a < b ? a : b;
}

/** A photo can hide food but cannot invent it, so only the user's own count lowers a quantity. */
function recountItem(previous: InventoryItem, incoming: IncomingItem): MergeOutcome {
  const userQuantity = incoming.isCountedByUser ? incoming.quantity : null;
  const item = {
    ...previous,
    quantity: userQuantity ?? combineKnown(previous.quantity, incoming.quantity, Math.max),
    unit: resolveMergedUnit(previous, incoming),
    bestBefore: incoming.bestBefore ?? previous.bestBefore,
  };
  return { type: 'recounted', previous, item };
}

function addToItem(previous: InventoryItem, incoming: IncomingItem, today: LocalDate): MergeOutcome {
  const unit = resolveMergedUnit(previous, incoming);

  if (isExpired(previous, today)) {
    if (incoming.replacesExpired === undefined) return { type: 'expiry-conflict', previous };
    if (incoming.replacesExpired) {
      const quantity = incoming.quantity ?? previous.quantity;
      const { location, bestBefore, source } = incoming;
      return {
        type: 'replaced',
        previous,
        item: { ...previous, quantity, unit, location, bestBefore, source },
      };
    }
  }

  const quantity = combineKnown(previous.quantity, incoming.quantity, (a, b) => roundQuantity(a + b));
  if (quantity !== null && quantity > LIMITS.quantity) return { type: 'overflow', previous };
  const bestBefore = combineKnown(previous.bestBefore, incoming.bestBefore, selectEarlierDate);
  return { type: 'merged', previous, item: { ...previous, quantity, unit, bestBefore } };
}

/** Finds a row of the food `name` or of a kind of it: a photo says "cheese" where the row says "cheddar". */
export function findListedItem(inventory: readonly InventoryItem[], name: string): InventoryItem | undefined {
  const normalizedName = normalizeName(name);
  return inventory.find(
    (item) => item.normalizedName === normalizedName || isKindOf(item.normalizedName, normalizedName),
  );
}

function mergeItem(
  inventory: readonly InventoryItem[],
  incoming: IncomingItem,
  context: MergeContext,
): MergeOutcome {
  const normalizedName = normalizeName(incoming.name);
  const sameFoodItems = inventory.filter((item) => item.normalizedName === normalizedName);
  const target = findMergeTarget(sameFoodItems, incoming);
  if (target)
    return incoming.isRecount ? recountItem(target, incoming) : addToItem(target, incoming, context.today);

  const listedItem = incoming.isRecount && findListedItem(inventory, incoming.name);
  if (listedItem) return { type: 'recounted', previous: listedItem, item: listedItem };
  return { type: 'created', item: createItem(incoming, context.createId()) };
}

/** The one rule by which photographed, typed and bought food enters the inventory. */
export function mergeItems(
  inventory: readonly InventoryItem[],
  incomingItems: readonly IncomingItem[],
  context: MergeContext,
): MergePlan {
  const changedItems = new Map<string, InventoryItem>();
  let currentItems = inventory;

  const outcomes = incomingItems.map((incoming) => {
    const outcome = mergeItem(currentItems, incoming, context);
    if ('item' in outcome && (outcome.type === 'created' || !isEqual(outcome.item, outcome.previous))) {
      changedItems.set(outcome.item.id, outcome.item);
      currentItems = [outcome.item, ...currentItems.filter((item) => item.id !== outcome.item.id)];
    }
    return outcome;
  });

  return { outcomes, changes: [...changedItems.values()].map((item) => putRow('inventory', item)) };
}
