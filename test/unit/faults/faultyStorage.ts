import fc from 'fast-check';
import { fail, succeed } from '../../../src/domain/result';
import type { KeyValueStorage } from '../../../src/services/types/keyValueStorage';

export const faultArbitrary = fc.record({
  kind: fc.constantFrom('failOnce', 'failFromThenOn', 'crashBefore', 'crashAfter', 'failReads'),
  writeIndex: fc.constantFrom(0, 0, 1, 2, 3),
});

export type Fault = typeof faultArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Returns storage over `values` that applies `fault`. Removing each key counts as one write. */
export const createFaultyStorage = (values: Map<string, string>, fault: Fault | undefined) => {
  const status = { hasFailed: false, hasCrashed: false };
  let writeCount = 0;
  let resolveCrash = () => {};
  const crash = new Promise<void>((resolve) => (resolveCrash = resolve));

  const runWrite = async (mutate: () => unknown) => {
    const isTarget = writeCount === fault?.writeIndex;
    writeCount += 1;
    if (isTarget && fault.kind.startsWith('crash')) {
      if (fault.kind === 'crashAfter') mutate();
      status.hasCrashed = true;
      resolveCrash();
      // A killed process never continues.
      return new Promise<never>(() => {});
    }
    if (isTarget && fault.kind !== 'failReads') status.hasFailed = true;
    if (status.hasFailed && (isTarget || fault?.kind === 'failFromThenOn')) {
      return fail('storageFailed');
    }
    mutate();
    return succeed();
  };

  const storage: KeyValueStorage = {
    readAll: async () => {
      if (fault?.kind !== 'failReads') return succeed(new Map(values));
      status.hasFailed = true;
      return fail('storageFailed');
    },
    write: (key, text) => runWrite(() => values.set(key, text)),
    remove: async (keys) => {
      for (const key of keys) {
        const removed = await runWrite(() => values.delete(key));
        if (!removed.ok) return removed;
      }
      return succeed();
    },
  };
  return { storage, status, crash };
};
