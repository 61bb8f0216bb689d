import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { findFood } from '@domain/food/find-food';
import { foldText } from '@domain/food/fold-text';
import { AISLES, type Aisle } from '@domain/food/food';
import type { ShoppingItem } from './shopping-item';

export interface ShoppingGroups {
  /** The unchecked rows, in the order of AISLES. Empty aisles are omitted. */
  aisles: { aisle: Aisle; items: ShoppingItem[] }[];
  checkedItems: ShoppingItem[];
}

/** `checkedOverrides` maps a row's id to the value that it is grouped by instead of its own `checked`. */
export function groupByAisle(
  items: readonly ShoppingItem[],
  checkedOverrides: ReadonlyMap<string, boolean> = new Map(),
): ShoppingGroups {
  const sortedItems = sortBy(items, [({ name }) => foldText(name), 'id']);
  const [checkedItems, uncheckedItems] = partition(
    sortedItems,
    ({ id, checked }) => checkedOverrides.get(id) ?? checked,
  );
  const itemsByAisle = groupBy(uncheckedItems, ({ name }): Aisle => findFood(name)?.aisle ?? 'other');
  const aisles = AISLES.map((aisle) => ({ aisle, items: itemsByAisle[aisle] ?? [] }));
  return { aisles: aisles.filter((group) => group.items.length > 0), checkedItems };
}
