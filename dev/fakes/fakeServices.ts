import type { StoreServices } from '../../src/services/types/appServices';
import type { Clock } from '../../src/services/types/clock';
import type { KeyValueStorage } from '../../src/services/types/keyValueStorage';
import { createFakeBackupFiles, type FakeBackupFiles } from './fakeBackupFiles';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeReminders, type FakeReminders } from './fakeReminders';
import { createFakeSharedStore, type FakeSharedStore } from './fakeSharedStore';
import { addFailureInjection, type FailingStorage } from './fakeStorage';

export interface FakeServices extends StoreServices {
  storage: FailingStorage;
  clock: FakeClock;
  reminders: FakeReminders;
  billing: FakeBilling;
  sharedStore: FakeSharedStore;
  backupFiles: FakeBackupFiles;
}

interface BaseServices extends Pick<StoreServices, 'createId' | 'logWarning'> {
  storage: KeyValueStorage;
  clock: Clock;
}

/** Returns the fakes that the dev entry and the tests share, on top of `base`. */
export const createFakeServices = (base: BaseServices): FakeServices => ({
  ...base,
  storage: addFailureInjection(base.storage),
  clock: createFakeClock(base.clock),
  reminders: createFakeReminders(),
  billing: createFakeBilling(),
  sharedStore: createFakeSharedStore(),
  backupFiles: createFakeBackupFiles(),
});
