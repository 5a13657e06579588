import { fail, succeed, type OperationResult } from '../../domain/result';

/** Returns the value of `operation`, or `error` if it throws or rejects. */
export const captureFailure = async <const Failure, Value>(
  error: Failure,
  operation: () => Value | Promise<Value>,
): Promise<OperationResult<Value, Failure>> => {
  try {
    return succeed(await operation());
  } catch {
    return fail(error);
  }
};
