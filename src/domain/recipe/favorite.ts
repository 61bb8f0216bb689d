import * as z from 'zod';
import { idSchema, timestampSchema } from '@domain/validation/field-schemas';

export const favoriteSchema = z.object({
  id: idSchema,
  recipeId: idSchema,
  savedAt: timestampSchema,
});
export type Favorite = z.infer<typeof favoriteSchema>;
