import type { Amount } from '@domain/amount/amount';
import { normalizeName } from './normalize-name';

export const PORTION_NOUNS = ['clove', 'slice', 'stalk', 'sprig'];

const PORTION_NAME_PATTERN = new RegExp(`\\b(${PORTION_NOUNS.join('|')})s?( of)?\\b`, 'i');
const PORTIONED_FOOD_PATTERN =
  /(^| )(garlic|bread|sourdough|bacon|ham|celery|lettuce|basil|mint|sage|thyme|rosemary|parsley|cilantro)$/;
/** A larger count in the kitchen is assumed to be of portions too. */
const MAX_WHOLE_PIECE_COUNT = 4;

/** Recipes count these foods in cloves, slices, stalks or leaves. They are sold in bulbs, loaves or heads. */
export function isPortionedFood(name: string): boolean {
  return PORTIONED_FOOD_PATTERN.test(normalizeName(name));
}

/** True for a kitchen item such as "garlic 2 pcs", which can mean bulbs or cloves. */
export function isPieceSizeAmbiguous({ name, quantity, unit }: Amount & { name: string }): boolean {
  const isSmallCount = unit === 'pcs' && (quantity ?? 0) <= MAX_WHOLE_PIECE_COUNT;
  return isSmallCount && isPortionedFood(name) && !PORTION_NAME_PATTERN.test(name);
}

/** Returns "garlic clove" for "garlic" and "clove", or `name` when the result would denote another food. */
export function appendPortionNoun(name: string, portionNoun: string): string {
  const portionName = `${name} ${portionNoun}`;
  const isSameFood = normalizeName(portionName) === normalizeName(name);
  return isSameFood && !PORTION_NAME_PATTERN.test(name) ? portionName : name;
}

/** Returns "garlic" for "garlic clove", or `name` when the result would denote another food. */
export function removePortionNoun(name: string): string {
  const foodName = name.replace(PORTION_NAME_PATTERN, '').trim();
  return normalizeName(foodName) === normalizeName(name) ? foodName : name;
}
