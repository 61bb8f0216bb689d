/** The outcome of an operation whose failures are expected, and are therefore values. */
export type Result<Value, Failure> = { ok: true; value: Value } | { ok: false; failure: Failure };

export function createSuccess<Value>(value: Value): Result<Value, never> {
  return { ok: true, value };
}

export function createFailure<const Failure>(failure: Failure): Result<never, Failure> {
  return { ok: false, failure };
}
