import { listAcceptedNames } from '@domain/food/list-accepted-names';
import { findFood } from '@domain/food/find-food';
import type { IncomingItem } from '@domain/inventory/merge-items';
import { getUsualLocation, getUsualUnit } from '@domain/inventory/typed-food';

/**
 * Returns a kitchen item of unknown quantity that counts as the ingredient. A catalog food takes its
 * canonical name, so that "finely chopped parsley" or "butter or margarine" does not become an item's name.
 */
export function createIncomingItem(ingredientName: string): IncomingItem {
  const name =
    listAcceptedNames(ingredientName).find((candidate) => findFood(candidate) !== null) ?? ingredientName;
  return {
    name,
    quantity: null,
    unit: getUsualUnit(name, null, undefined),
    location: getUsualLocation(name),
    bestBefore: null,
    source: 'manual',
  };
}
