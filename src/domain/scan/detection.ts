import * as z from 'zod';
import { UNITS } from '@domain/amount/unit';
import { nameSchema, quantitySchema } from '@domain/validation/field-schemas';

const SURE_CONFIDENCE = 0.85;
export const LIKELY_CONFIDENCE = 0.5;

const fractionSchema = z.number().min(0).max(1);

/** The top-left corner and the size, as fractions of the upright photo's width and height. */
export const boxSchema = z.object({
  x: fractionSchema,
  y: fractionSchema,
  width: fractionSchema,
  height: fractionSchema,
});
export type Box = z.infer<typeof boxSchema>;

export const detectionSchema = z.object({
  name: nameSchema,
  quantity: quantitySchema.nullable(),
  unit: z.enum(UNITS).nullable(),
  confidence: fractionSchema,
  /** True exactly when confidence is at least LIKELY_CONFIDENCE. */
  kept: z.boolean(),
  boxes: z.array(boxSchema),
  alternatives: z.array(nameSchema),
  /** True when the name was read from packaging. */
  isFromLabel: z.boolean().default(false),
});
export type Detection = z.infer<typeof detectionSchema>;

/** An object that was located but not identified. `guesses` are low-scoring candidates from the photo. */
export const unnamedObjectSchema = z.object({ box: boxSchema, guesses: z.array(nameSchema) });
export type UnnamedObject = z.infer<typeof unnamedObjectSchema>;

export type ConfidenceLevel = 'sure' | 'likely' | 'unsure';

export function getConfidenceLevel(confidence: number): ConfidenceLevel {
  if (confidence >= SURE_CONFIDENCE) return 'sure';
  return confidence >= LIKELY_CONFIDENCE ? 'likely' : 'unsure';
}
