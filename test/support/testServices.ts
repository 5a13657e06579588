import { createFakeServices } from '../../dev/fakes/fakeServices';
import { createMemoryStorage } from '../../dev/fakes/fakeStorage';
import { createAppStore } from '../../src/application/createAppStore';
import {
  serializeAwards,
  serializeRecord,
  serializeSettings,
} from '../../src/application/persistence/storedValues';
import type { EarnedAward, Settings, VowRecord } from '../../src/domain/schemas';
import { createSettings, TIME_ZONE, TODAY } from './builders';

export interface TestSetup {
  records?: VowRecord[];
  settings?: Partial<Settings>;
  awards?: EarnedAward[];
  /** Starts with empty storage. */
  isFreshInstall?: boolean;
  date?: string;
  time?: string;
  timeZone?: string;
}

/** Returns fakes with a stopped clock, and storage that holds the given data. */
export const createTestServices = ({
  records = [],
  settings,
  awards = [],
  isFreshInstall = false,
  date = TODAY,
  time = '12:00',
  timeZone = TIME_ZONE,
}: TestSetup = {}) => {
  const values = [
    serializeSettings(createSettings(settings)),
    serializeAwards(awards),
    ...records.map(serializeRecord),
  ];
  const storedValues = new Map(
    isFreshInstall ? [] : values.map(({ baseKey, text }) => [baseKey, text]),
  );
  const warnings: string[] = [];
  let idCount = 0;
  const services = createFakeServices({
    storage: createMemoryStorage(storedValues),
    clock: { getEpochMs: () => 0, getTimeZone: () => timeZone },
    createId: () => `id-${(idCount += 1)}`,
    logWarning: (message) => void warnings.push(message),
  });
  services.clock.setLocalTime(date, time);
  return { ...services, storedValues, warnings };
};

export type TestServices = ReturnType<typeof createTestServices>;

/** Launches a store in the foreground. Calling it again with the same services is a restart. */
export const launchStore = async (services: TestServices) => {
  const store = createAppStore(services);
  await store.actions.activate();
  return store;
};
