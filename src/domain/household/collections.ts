import type { InventoryItem } from '@domain/inventory/inventory-item';
import type { PlanEntry } from '@domain/plan/plan-entry';
import type { Profile } from '@domain/profile/profile';
import type { Favorite } from '@domain/recipe/favorite';
import type { Recipe } from '@domain/recipe/recipe';
import type { ShoppingItem } from '@domain/shopping/shopping-item';

/** The synced collections under users/{uid}, and the row type of each. */
export interface RowTypes {
  profile: Profile;
  inventory: InventoryItem;
  recipes: Recipe;
  favorites: Favorite;
  plan: PlanEntry;
  shopping: ShoppingItem;
}

export type CollectionName = keyof RowTypes;

/** A household's rows that are not deleted. */
export type HouseholdRows = { readonly [Name in CollectionName]: readonly RowTypes[Name][] };
