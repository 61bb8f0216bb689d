import { FirebaseError } from 'firebase/app';
import { type Functions, httpsCallable } from 'firebase/functions';
import type * as z from 'zod';
import type { RequestFailure } from '@core/request-failure';
import { createFailure, createSuccess, type Result } from '@core/result';

const REQUEST_TIMEOUT_MS = 30_000;
const MAX_ATTEMPT_COUNT = 2;

const FAILURES_BY_ERROR_CODE = new Map<string, RequestFailure>([
  ['functions/deadline-exceeded', 'timeout'],
  ['functions/invalid-argument', 'invalid-request'],
  ['functions/unauthenticated', 'unauthenticated'],
]);

interface FunctionCall<Response> {
  name: string;
  request: unknown;
  responseSchema: z.ZodType<Response>;
}

function toRequestFailure(error: unknown): RequestFailure {
  if (!(error instanceof FirebaseError)) return 'unavailable';
  return FAILURES_BY_ERROR_CODE.get(error.code) ?? 'unavailable';
}

async function requestValidResponse<Response>(
  functions: Functions,
  { name, request, responseSchema }: FunctionCall<Response>,
  timeoutSignal: AbortSignal,
): Promise<Result<Response, RequestFailure>> {
  const callable = httpsCallable(functions, name, { timeout: REQUEST_TIMEOUT_MS });
  try {
    for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT && !timeoutSignal.aborted; attempt += 1) {
      const { data } = await callable(request);
      const response = responseSchema.safeParse(data);
      if (response.success) return createSuccess(response.data);
    }
    return createFailure('unreadable');
  } catch (error) {
    return createFailure(toRequestFailure(error));
  }
}

/**
 * Calls a callable function, and repeats the call once if the response does not match `responseSchema`.
 * REQUEST_TIMEOUT_MS covers both attempts and the ID token refresh, which the SDK's own timeout excludes.
 */
export async function callFunction<Response>(
  functions: Functions,
  call: FunctionCall<Response>,
): Promise<Result<Response, RequestFailure>> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const timeoutFailure = new Promise<Result<never, RequestFailure>>((resolve) => {
    controller.signal.addEventListener('abort', () => resolve(createFailure('timeout')));
  });
  try {
    return await Promise.race([requestValidResponse(functions, call, controller.signal), timeoutFailure]);
  } finally {
    clearTimeout(timer);
  }
}
