import * as z from 'zod';
import { inventoryItemSchema } from '@domain/inventory/inventory-item';
import { LOCATIONS } from '@domain/inventory/location';
import { idSchema, localDateSchema, timestampSchema } from '@domain/validation/field-schemas';
import { boxSchema, detectionSchema, getConfidenceLevel, unnamedObjectSchema } from './detection';

/** A box within one of the session's photos. */
const regionSchema = z.object({ photoId: idSchema, box: boxSchema });
export type Region = z.infer<typeof regionSchema>;

const reviewRowSchema = detectionSchema.omit({ boxes: true }).extend({
  id: idSchema,
  /** Null for a row that the user added. */
  confidence: z.number().nullable(),
  /** True once the user has chosen the name, after which the confidence no longer describes it. */
  isNamedByUser: z.boolean(),
  /** True once the user has changed the quantity. */
  isCountedByUser: z.boolean().optional(),
  regions: z.array(regionSchema),
  /** Null follows the session's location. */
  location: z.enum(LOCATIONS).nullable(),
  bestBefore: localDateSchema.nullable(),
});
export type ReviewRow = z.infer<typeof reviewRowSchema>;

const unnamedRegionSchema = unnamedObjectSchema.extend({ id: idSchema, photoId: idSchema });
export type UnnamedRegion = z.infer<typeof unnamedRegionSchema>;

/** The draft of a review. It is stored on the device only, and without its photos. */
export const scanSessionSchema = z.object({
  id: idSchema,
  location: z.enum(LOCATIONS),
  rows: z.array(reviewRowSchema),
  unnamedRegions: z.array(unnamedRegionSchema),
  /** The photo shows food that is already listed, which must not be added again. */
  isRecount: z.boolean(),
  isEdited: z.boolean(),
  /** The inventory rows that submitting writes. They show after a kill whether the write happened. */
  submittedItems: z.array(inventoryItemSchema).nullable(),
  createdAt: timestampSchema,
});
export type ScanSession = z.infer<typeof scanSessionSchema>;

export function isUnsureRow(row: ReviewRow): boolean {
  return row.confidence !== null && getConfidenceLevel(row.confidence) === 'unsure';
}
