import type { Aisle } from '@domain/food/food';
import { formatCount, formatNumber } from './format-count';

export const shopping = {
  aisles: {
    produce: 'Produce',
    bakery: 'Bakery',
    meat: 'Meat',
    seafood: 'Fish and seafood',
    deli: 'Deli',
    dairy: 'Dairy and eggs',
    grains: 'Dry goods',
    canned: 'Cans and jars',
    condiments: 'Oils and sauces',
    spices: 'Spices',
    baking: 'Baking',
    snacks: 'Snacks',
    drinks: 'Drinks',
    frozen: 'Frozen',
    other: 'Other',
  } satisfies Record<Aisle, string>,
  quickAdd: 'Add an item',
  quickAddPlaceholder: 'Add an item, like “2 lemons”',
  checked: 'Checked',
  clearChecked: 'Clear checked',
  moveToKitchen: 'Move to kitchen',
  moveToKitchenShort: 'To kitchen',
  moveCheckedToKitchen: 'Move checked to kitchen',
  share: 'Share list',
  shareTitle: 'Shopping list',
  copied: 'List copied. Paste it anywhere.',
  shareFailed: "Couldn't share the list. Try again.",
  emptyTitle: 'Your shopping list is empty',
  emptyHint: 'Type or paste items above, or add what your recipes and your plan are missing.',
  findMeals: 'Find meals',
  openPlan: 'Open your plan',
  completeTitle: "That's everything",
  completeHint: 'Move it to your kitchen so your meals can use it.',
  sources: 'Needed for',
  deletedRecipe: 'Recipe deleted',
  describeCount: (count: number): string =>
    count === 0 ? 'Nothing to buy' : `${formatNumber(count)} to buy`,
  describeMoveToKitchen: (name: string): string => `Move to kitchen: ${name}`,
  describeAdded: (names: readonly string[]): string =>
    `${names.length === 1 ? names[0] : formatCount(names.length, 'item')} added to your list`,
  describeCleared: (count: number): string => `${formatCount(count, 'checked item')} cleared`,
  describeAmountField: (label: string, index: number): string =>
    index === 0 ? label : `${label} ${index + 1}`,
};
