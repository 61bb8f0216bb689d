import sortBy from 'lodash/sortBy';
import { foldText } from '@domain/food/fold-text';
import type { Food, FoodCategory } from '@domain/food/food';
import { isStaple } from '@domain/food/match-food';
import { resolveIngredient } from '@domain/food/resolve-ingredient';
import type { Recipe } from './recipe';

/** Categories by how much they characterize a dish. Unlisted categories rank last. */
const CATEGORY_TIERS: readonly (readonly FoodCategory[])[] = [
  ['meat', 'seafood', 'plant-protein'],
  ['vegetable', 'fruit', 'legume', 'egg'],
  ['dairy', 'herb', 'nut'],
  ['grain', 'pasta', 'bread'],
];

function getCategoryRank({ category }: Food): number {
  const tierIndex = CATEGORY_TIERS.findIndex((tier) => tier.includes(category));
  return tierIndex === -1 ? CATEGORY_TIERS.length : tierIndex;
}

/** Returns the recipe's required catalog foods without staples, the most characteristic first. */
export function listMainFoods({ title, ingredients }: Recipe): Food[] {
  const foldedTitle = foldText(title);
  const foods = ingredients
    .filter(({ name, optional }) => !optional && !isStaple(name))
    .flatMap(({ name }) => resolveIngredient(name)[0] ?? []);
  return sortBy(foods, [getCategoryRank, (food) => !foldedTitle.includes(food.name)]);
}
