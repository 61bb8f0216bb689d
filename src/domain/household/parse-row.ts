import mapValues from 'lodash/mapValues';
import type * as z from 'zod';
import { normalizeName } from '@domain/food/normalize-name';
import { inventoryItemSchema } from '@domain/inventory/inventory-item';
import { planEntrySchema } from '@domain/plan/plan-entry';
import { profileSchema } from '@domain/profile/profile';
import { favoriteSchema } from '@domain/recipe/favorite';
import { recipeSchema } from '@domain/recipe/recipe';
import { shoppingItemSchema } from '@domain/shopping/shopping-item';
import type { CollectionName, RowTypes } from './collections';

/** The shape shared by the Timestamp of the web SDK, its JSON form and the Timestamp of the Admin SDK. */
interface TimestampLike {
  seconds: number;
  nanoseconds: number;
}

function isTimestampLike(value: unknown): value is TimestampLike {
  return typeof value === 'object' && value !== null && 'seconds' in value && 'nanoseconds' in value;
}

function toEpochMilliseconds({ seconds, nanoseconds }: TimestampLike): number {
  return seconds * 1000 + Math.floor(nanoseconds / 1_000_000);
}

function refreshNormalizedName<Row extends { name: string; normalizedName: string }>(row: Row): Row {
  return { ...row, normalizedName: normalizeName(row.name) };
}

const ROW_SCHEMAS: { [Name in CollectionName]: z.ZodType<RowTypes[Name]> } = {
  profile: profileSchema,
  inventory: inventoryItemSchema.transform(refreshNormalizedName),
  recipes: recipeSchema.transform((recipe) => ({
    ...recipe,
    ingredients: recipe.ingredients.map(refreshNormalizedName),
  })),
  favorites: favoriteSchema,
  plan: planEntrySchema,
  shopping: shoppingItemSchema.transform(refreshNormalizedName),
};

/**
 * Returns the domain row in `data`, or null when `data` is invalid. Unknown fields and sync fields are
 * dropped, so the caller checks `deleted`. Each `normalizedName` is recomputed with the current catalog.
 */
export function parseRow<Name extends CollectionName>(
  collection: Name,
  data: unknown,
): RowTypes[Name] | null {
  if (typeof data !== 'object' || data === null) return null;
  const fields = mapValues(data, (value: unknown) =>
    isTimestampLike(value) ? toEpochMilliseconds(value) : value,
  );
  return ROW_SCHEMAS[collection].safeParse(fields).data ?? null;
}
