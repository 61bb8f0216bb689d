import * as logger from 'firebase-functions/logger';
import { type Recognition, recognitionSchema } from '@domain/scan/photo-scanner';

const MAX_ATTEMPT_COUNT = 2;

/** Runs `recognize`, once more if its output is malformed, and returns null if that is malformed too. */
export async function recognizeWithValidation(
  recognize: () => Promise<unknown>,
): Promise<Recognition | null> {
  for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt += 1) {
    const result = recognitionSchema.safeParse(await recognize());
    if (result.success) return result.data;
    // Only paths are logged, because the values are derived from the photo.
    const invalidPaths = result.error.issues.map((issue) => issue.path.join('.'));
    logger.warn('Recognition output failed validation.', { attempt, invalidPaths });
  }
  return null;
}
