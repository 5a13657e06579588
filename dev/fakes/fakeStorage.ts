import { fail, succeed } from '../../src/domain/result';
import type { KeyValueStorage } from '../../src/services/types/keyValueStorage';

export interface FailingStorage extends KeyValueStorage {
  failures: { read: boolean; write: boolean };
}

export const createMemoryStorage = (values = new Map<string, string>()): KeyValueStorage => ({
  readAll: async () => succeed(new Map(values)),
  write: async (key, text) => {
    values.set(key, text);
    return succeed();
  },
  remove: async (keys) => {
    for (const key of keys) values.delete(key);
    return succeed();
  },
});

/** Wraps `storage` so that its reads or writes fail while the matching flag is set. */
export const addFailureInjection = (storage: KeyValueStorage): FailingStorage => {
  const failures = { read: false, write: false };
  return {
    failures,
    readAll: async () => (failures.read ? fail('storageFailed') : storage.readAll()),
    write: async (key, text) => (failures.write ? fail('storageFailed') : storage.write(key, text)),
    remove: async (keys) => (failures.write ? fail('storageFailed') : storage.remove(keys)),
  };
};
