import * as z from 'zod';
import { idSchema, timestampSchema } from '@domain/validation/field-schemas';
import { LIMITS } from '@domain/validation/limits';

export const DIETS = ['vegetarian', 'vegan', 'gluten-free', 'dairy-free', 'nut-free'] as const;
export type Diet = (typeof DIETS)[number];

export const APPLIANCES = [
  'stovetop',
  'oven',
  'microwave',
  'air fryer',
  'slow cooker',
  'pressure cooker',
  'blender',
  'grill',
  'toaster',
] as const;
export type Appliance = (typeof APPLIANCES)[number];

export const PROFILE_ID = 'main';

export const profileSchema = z.object({
  id: idSchema,
  householdSize: z.number().int().min(1).max(LIMITS.householdSize),
  diets: z.array(z.enum(DIETS)),
  appliances: z.array(z.enum(APPLIANCES)),
  createdAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;
export type ProfileSettings = Pick<Profile, 'householdSize' | 'diets' | 'appliances'>;

export const DEFAULT_PROFILE_SETTINGS: ProfileSettings = {
  householdSize: 2,
  diets: [],
  appliances: ['stovetop', 'oven', 'microwave'],
};
