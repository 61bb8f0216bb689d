import type { Unit } from '@domain/amount/unit';
import type { StorageLocation } from '@domain/inventory/location';
import type { Diet } from '@domain/profile/profile';
import type { PictureId } from './picture-id';

/** In the order of a walk through a supermarket. */
export const AISLES = [
  'produce',
  'bakery',
  'meat',
  'seafood',
  'deli',
  'dairy',
  'grains',
  'canned',
  'condiments',
  'spices',
  'baking',
  'snacks',
  'drinks',
  'frozen',
  'other',
] as const;
export type Aisle = (typeof AISLES)[number];

export type FoodCategory =
  | 'vegetable'
  | 'fruit'
  | 'herb'
  | 'spice'
  | 'meat'
  | 'seafood'
  | 'dairy'
  | 'egg'
  | 'plant-protein'
  | 'dairy-alternative'
  | 'legume'
  | 'grain'
  | 'pasta'
  | 'bread'
  | 'nut'
  | 'seed'
  | 'oil'
  | 'condiment'
  | 'stock'
  | 'baking'
  | 'sweetener'
  | 'snack'
  | 'dessert'
  | 'prepared'
  | 'drink'
  | 'alcohol';

export interface Food {
  /** The canonical name: lower case, singular, US English. */
  name: string;
  aliases: readonly string[];
  brands: readonly string[];
  /** The food that this one is a kind of: a cook can use it where a recipe asks for the parent. */
  parent: string | null;
  /** Further ingredients that this food and its kinds supply, such as lemon juice for a lemon. */
  provides: readonly string[];
  category: FoodCategory;
  aisle: Aisle;
  unit: Unit;
  location: StorageLocation;
  /** Typical days from purchase at `location`; null for food that keeps indefinitely. */
  shelfLifeDays: number | null;
  /** The diets under which the food may be served. */
  diets: readonly Diet[];
  picture: PictureId;
  gramsPerPiece: number | null;
  gramsPerMl: number | null;
}
