import once from 'lodash/once';
import { CATEGORY_DESCRIPTORS, GENERAL_DESCRIPTORS } from './data/descriptors';
import type { Food } from './food';
import { listLineage } from './food-index';
import { splitList } from './split-list';

const MEASUREMENT = /^[\d¼½¾⅓⅔]+(%|g|kg|ml|l|oz|lb)?$/;

const getGeneralDescriptors = once(() => new Set(splitList(GENERAL_DESCRIPTORS)));
const getCategoryDescriptors = once(
  () =>
    new Map(
      Object.entries(CATEGORY_DESCRIPTORS).map(([category, list]) => [category, new Set(splitList(list))]),
    ),
);

/** True for "cheese" beside "cheddar" and for "pasta" beside "penne". */
function repeatsLineageName(word: string, food: Food): boolean {
  return listLineage(food).some(({ name }) => name.split(' ').includes(word));
}

/** Whether the singular `word` can stand beside the name of `food` without changing the food. */
export function isDescriptor(word: string, food: Food): boolean {
  return (
    getGeneralDescriptors().has(word) ||
    getCategoryDescriptors().get(food.category)?.has(word) ||
    MEASUREMENT.test(word) ||
    repeatsLineageName(word, food)
  );
}
