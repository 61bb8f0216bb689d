import uniqueId from 'lodash/uniqueId';
import type { InventoryItem } from '@domain/inventory/inventory-item';
import type { Recipe, RecipeIngredient } from '@domain/recipe/recipe';
import type { HouseholdRows } from '../collections';
import type { RowChange } from '../row-change';

export const ROW_CONTEXT = { createId: (): string => uniqueId('row-'), now: 1_000 };

/** `name` must be a normalized name. */
export function buildIngredient(
  name: string,
  quantity: number | null = null,
  unit: string | null = null,
): RecipeIngredient {
  return { name, normalizedName: name, quantity, unit, optional: false };
}

/** `name` must be a normalized name. */
export function buildItem(name: string, overrides: Partial<InventoryItem> = {}): InventoryItem {
  return {
    id: uniqueId('item-'),
    name,
    normalizedName: name,
    quantity: null,
    unit: 'pcs',
    location: 'fridge',
    bestBefore: null,
    source: 'manual',
    ...overrides,
  };
}

export function buildRecipe(
  title: string,
  ingredients: RecipeIngredient[],
  overrides: Partial<Recipe> = {},
): Recipe {
  return {
    id: title.toLowerCase(),
    origin: 'own',
    externalId: null,
    title,
    mealType: 'any',
    minutes: 20,
    servings: 2,
    appliances: [],
    ingredients,
    steps: ['Cook.'],
    imageUrl: null,
    createdAt: 0,
    dishFamily: null,
    ...overrides,
  };
}

export function buildRows(overrides: Partial<HouseholdRows> = {}): HouseholdRows {
  return { profile: [], inventory: [], recipes: [], favorites: [], plan: [], shopping: [], ...overrides };
}

function applyChange(rows: HouseholdRows, change: RowChange): HouseholdRows {
  const rowsById = new Map<string, unknown>(rows[change.collection].map((row) => [row.id, row]));
  if (change.type === 'put') rowsById.set(change.row.id, change.row);
  else rowsById.delete(change.id);
  return { ...rows, [change.collection]: [...rowsById.values()] };
}

export function applyChanges(rows: HouseholdRows, changes: readonly RowChange[]): HouseholdRows {
  return changes.reduce(applyChange, rows);
}
