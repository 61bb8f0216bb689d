import type { Unit } from '@domain/amount/unit';
import type { Appliance } from '@domain/profile/profile';
import type { DishFamily } from '@domain/recipe/dish-family';
import type { MealSlot } from '@domain/recipe/recipe';

/** The number of servings that every dish's quantities make. */
export const CLASSIC_SERVINGS = 4;

export type ClassicIngredient =
  readonly [name: string] | readonly [name: string, quantity: number, unit: Unit];

export interface ClassicDish {
  /** Stored recipe ids are derived from the slug, so it must never change. */
  slug: string;
  title: string;
  mealSlots: readonly MealSlot[];
  dishFamily: DishFamily;
  appliances: readonly Appliance[];
  ingredients: readonly ClassicIngredient[];
  /** Optional ingredients. `steps` must not name them, because those that break a diet are omitted. */
  accompaniments?: readonly ClassicIngredient[];
  /** Steps must not repeat quantities, because the servings are rescaled. */
  steps: readonly string[];
}
