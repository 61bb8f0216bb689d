import * as z from 'zod';
import { LIMITS } from './limits';

/** Counts Unicode code points, so that an emoji or a rare script is not charged twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Trimmed, non-empty text. Issue messages are codes, which the presentation layer maps to text. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, 'required')
    .refine((text) => countCharacters(text) <= maxLength, 'too-long');
}

export const idSchema = z.string().min(1).max(128);
export const nameSchema = createTextSchema(LIMITS.nameLength);
export const titleSchema = createTextSchema(LIMITS.titleLength);
export const quantitySchema = z
  .number('not-a-number')
  .gt(0, 'not-positive')
  .max(LIMITS.quantity, 'too-large');
export const localDateSchema = z.iso.date();
/** Milliseconds since the Unix epoch. Firestore holds the same instant as a Timestamp. */
export const timestampSchema = z.number().int().nonnegative();

export const amountSchema = z.object({
  quantity: quantitySchema.nullable(),
  unit: createTextSchema(LIMITS.unitLength).nullable(),
});
