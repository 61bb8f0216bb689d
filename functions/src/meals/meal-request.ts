import type { LocalDate } from '@domain/calendar/local-date';
import type { ProfileSettings } from '@domain/profile/profile';
import type { MealSlot, Recipe } from '@domain/recipe/recipe';
import type { KitchenItem } from './food-safety';

export interface MealRequest {
  profile: ProfileSettings;
  inventory: readonly KitchenItem[];
  ownRecipes: readonly Recipe[];
  mealType: MealSlot;
  /** The limit in minutes, or null for any time. */
  time: number | null;
  today: LocalDate;
  excludedIds: readonly string[];
}
