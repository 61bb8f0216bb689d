import * as z from 'zod';
import { profileSchema } from '@domain/profile/profile';
import { MEAL_SLOTS, type MealSlot } from './recipe';

/** In minutes. Null is no limit. */
export const TIME_LIMITS = [15, 30, 45, 60, 90, null] as const;

/** Every constraint that a set of suggestions was made for. */
export const mealQuerySchema = profileSchema
  .pick({ householdSize: true, diets: true, appliances: true })
  .extend({ mealType: z.enum(MEAL_SLOTS), time: z.literal(TIME_LIMITS) });
export type MealQuery = z.infer<typeof mealQuerySchema>;

const START_HOURS: Record<MealSlot, number> = { breakfast: 4, lunch: 11, dinner: 15 };

/** `hour` is the local hour, 0 to 23. */
export function getDefaultMealType(hour: number): MealSlot {
  if (hour < START_HOURS.breakfast || hour >= START_HOURS.dinner) return 'dinner';
  return hour < START_HOURS.lunch ? 'breakfast' : 'lunch';
}
