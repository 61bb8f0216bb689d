import * as z from 'zod';
import type { RequestFailure } from '@core/request-failure';
import type { Result } from '@core/result';
import { LOCATIONS } from '@domain/inventory/location';
import { idSchema } from '@domain/validation/field-schemas';
import { detectionSchema, unnamedObjectSchema } from './detection';

export const scanRequestSchema = z.object({
  /** A base64-encoded JPEG. */
  image: z.string(),
  location: z.enum(LOCATIONS),
  /** An IANA time zone name, which determines when the daily counter resets. */
  timeZone: z.string().max(64).nullish(),
  /** Identifies retries of one scan, so that they are not counted again. */
  scanId: idSchema.nullish(),
});
export type ScanRequest = z.infer<typeof scanRequestSchema>;

export const recognitionSchema = z.object({
  detections: z.array(detectionSchema),
  unnamedObjects: z.array(unnamedObjectSchema).default([]),
});
export type Recognition = z.infer<typeof recognitionSchema>;

export const scanResponseSchema = z.discriminatedUnion('status', [
  recognitionSchema.extend({ status: z.literal('ok') }),
  z.object({ status: z.literal('limit') }),
  z.object({ status: z.literal('unreadable') }),
]);
export type ScanResponse = z.infer<typeof scanResponseSchema>;

export type ScanFailure = RequestFailure | 'limit';

export interface PhotoScanner {
  scanPhoto(request: ScanRequest): Promise<Result<Recognition, ScanFailure>>;
}
