import { buildIngredient, buildItem, buildRecipe } from '@domain/household/__fixtures__/row-builders';
import type { RowTypes } from '@domain/household/collections';
import { type PutChange, putRow } from '@domain/household/row-change';
import type { RowWrite } from '../row-version';

const CREATED_AT = Date.UTC(2026, 0, 1);

/** One valid row of each collection. */
export const SAMPLE_ROWS: RowTypes = {
  profile: { id: 'main', householdSize: 2, diets: ['vegan'], appliances: ['oven'], createdAt: CREATED_AT },
  inventory: buildItem('egg', { id: 'egg', quantity: 6 }),
  recipes: buildRecipe('Omelet', [buildIngredient('egg', 2)], { createdAt: CREATED_AT }),
  favorites: { id: 'favorite-1', recipeId: 'omelet', savedAt: CREATED_AT },
  plan: {
    id: 'entry-1',
    date: '2026-01-06',
    slot: 'dinner',
    recipeId: 'omelet',
    note: null,
    servings: null,
    cookedRecipeId: null,
    title: 'Omelet',
  },
  shopping: {
    id: 'shopping-1',
    name: 'milk',
    normalizedName: 'milk',
    quantity: 1,
    unit: 'l',
    fromRecipeId: null,
    checked: false,
    createdAt: CREATED_AT,
    sources: [],
    manualAmounts: [],
  },
};

/** The item's id is its name. */
export function putItem(name: string, quantity = 1): PutChange<'inventory'> {
  return putRow('inventory', buildItem(name, { id: name, quantity }));
}

/** The write that another device would send for `putItem(name, quantity)`. */
export function buildItemWrite(name: string, quantity = 1, overrides: Partial<RowWrite> = {}): RowWrite {
  const { collection, row } = putItem(name, quantity);
  return { collection, id: name, row, updatedAt: Date.now(), deleted: false, ...overrides };
}
