import xor from 'lodash/xor';
import * as z from 'zod';
import { profileSchema, type ProfileSettings } from '@domain/profile/profile';
import { MEAL_SLOTS, type MealSlot, type Recipe } from './recipe';

/** In minutes. Null is no limit. */
export const TIME_LIMITS = [15, 30, 45, 60, 90, null] as const;

/** Every constraint that a set of suggestions was made for. */
export const mealQuerySchema = profileSchema
  .pick({ householdSize: true, diets: true, appliances: true })
  .extend({ mealType: z.enum(MEAL_SLOTS), time: z.literal(TIME_LIMITS) });
export type MealQuery = z.infer<typeof mealQuerySchema>;
export type MealFilters = Pick<MealQuery, 'mealType' | 'time'>;

const START_HOURS: Record<MealSlot, number> = { breakfast: 4, lunch: 11, dinner: 15 };

/** `hour` is the local hour, 0 to 23. */
export function getDefaultMealType(hour: number): MealSlot {
  if (hour < START_HOURS.breakfast || hour >= START_HOURS.dinner) return 'dinner';
  return hour < START_HOURS.lunch ? 'breakfast' : 'lunch';
}

/** Restores the filters of today's last search, unless its meal is over at `hour`. */
export function getInitialFilters(todaysFilters: MealFilters | null, hour: number): MealFilters {
  const mealType = getDefaultMealType(hour);
  const isRestorable =
    todaysFilters !== null && MEAL_SLOTS.indexOf(todaysFilters.mealType) >= MEAL_SLOTS.indexOf(mealType);
  return isRestorable
    ? { mealType: todaysFilters.mealType, time: todaysFilters.time }
    : { mealType, time: null };
}

export function hasSameProfile(a: ProfileSettings, b: ProfileSettings): boolean {
  return (
    a.householdSize === b.householdSize &&
    xor(a.diets, b.diets).length === 0 &&
    xor(a.appliances, b.appliances).length === 0
  );
}

/** Returns the constraint that excludes every classic recipe, or null if none does. */
export function findClassicsExclusion({
  appliances,
  time,
}: Pick<ProfileSettings, 'appliances'> & { time: number | null }): 'appliances' | 'time-limit' | null {
  if (!appliances.includes('stovetop') && !appliances.includes('oven')) return 'appliances';
  return time === null ? null : 'time-limit';
}

/** A recipe with unknown `minutes` fits no time limit. */
export function fitsTimeAndAppliances(
  recipe: Recipe,
  time: number | null,
  appliances: ProfileSettings['appliances'],
): boolean {
  const fitsTime = time === null || (recipe.minutes !== null && recipe.minutes <= time);
  return fitsTime && recipe.appliances.every((appliance) => appliances.includes(appliance));
}
