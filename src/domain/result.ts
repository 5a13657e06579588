/** The return type of an operation with expected failures. `error` is a code or a structured cause. */
export type OperationResult<Value, Failure> =
  { ok: true; value: Value } | { ok: false; error: Failure };

export function succeed(): { ok: true; value: void };
export function succeed<Value>(value: Value): { ok: true; value: Value };
export function succeed(value?: unknown): { ok: true; value: unknown } {
  return { ok: true, value };
}

export const fail = <const Failure>(error: Failure): { ok: false; error: Failure } => ({
  ok: false,
  error,
});
