interface Cache<Input, Output> {
  get(input: Input): Output | undefined;
  set(input: Input, output: Output): unknown;
}

const memoize =
  <Input, Output>(cache: Cache<Input, Output>, compute: (input: Input) => Output) =>
  (input: Input): Output => {
    let output = cache.get(input);
    if (output === undefined) {
      output = compute(input);
      cache.set(input, output);
    }
    return output;
  };

/** Caches `compute` by the identity of its argument, which must be immutable. */
export const memoizeByReference = <Input extends object, Output>(
  compute: (input: Input) => Output,
): ((input: Input) => Output) => memoize(new WeakMap<Input, Output>(), compute);

/** Caches `compute` for the life of the process, so its argument must have few distinct values. */
export const memoizeByString = <Output>(
  compute: (input: string) => Output,
): ((input: string) => Output) => memoize(new Map<string, Output>(), compute);
