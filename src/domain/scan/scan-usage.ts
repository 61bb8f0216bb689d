import * as z from 'zod';
import { timestampSchema } from '@domain/validation/field-schemas';
import { LIMITS } from '@domain/validation/limits';

export const scanUsageSchema = z.object({ count: z.number().int().nonnegative(), resetsAt: timestampSchema });
export type ScanUsage = z.infer<typeof scanUsageSchema>;

export function countRemainingScans(usage: ScanUsage | null, now: number): number {
  const usedCount = usage !== null && now < usage.resetsAt ? usage.count : 0;
  return Math.max(0, LIMITS.scansPerDay - usedCount);
}
