import { HttpsError } from 'firebase-functions/v2/https';
import type * as z from 'zod';

const MAX_REPORTED_ISSUE_COUNT = 5;

function describeIssue({ path, message }: z.core.$ZodIssue): string {
  const fieldPath = path.length === 0 ? 'request' : path.join('.');
  return `${fieldPath}: ${message}`;
}

/** Returns `data` as parsed by `schema`, or throws `invalid-argument` naming the first invalid fields. */
export function parseRequest<Schema extends z.ZodType>(schema: Schema, data: unknown): z.output<Schema> {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const causes = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT).map(describeIssue);
  throw new HttpsError('invalid-argument', causes.join('; '));
}
