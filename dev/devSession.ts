import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { createAppStore, type AppStore } from '../src/application/createAppStore';
import { readClock } from '../src/application/handlerContext';
import { createDeviceClock } from '../src/services/device/deviceClock';
import { createDeviceHaptics } from '../src/services/device/deviceHaptics';
import { createDeviceStorage } from '../src/services/device/deviceStorage';
import type { ScreenServices } from '../src/services/types/appServices';
import { createFakeServices, type FakeServices } from './fakes/fakeServices';
import { FakeTimePicker } from './fakes/FakeTimePicker';
import { browserFiles } from './preview/browserFiles';
import { buildScenario, type ScenarioName } from './scenarios/scenarios';
import { writeScenario } from './scenarios/writeScenario';

const BILLING_DELAY_MS = 1200;

/** One launch of the app over the fakes. */
export interface DevSession {
  id: string;
  store: AppStore;
  fakes: FakeServices;
  services: ScreenServices;
}

export const createDevFakes = (): FakeServices => {
  const fakes = createFakeServices({
    storage: createDeviceStorage(),
    clock: createDeviceClock(),
    createId: randomUUID,
    logWarning: console.warn,
  });
  fakes.billing.delayMs = BILLING_DELAY_MS;
  return fakes;
};

/** Starts a new store, as a restart would. A scenario first replaces the stored data. */
export const startSession = async (
  fakes: FakeServices,
  scenarioName?: ScenarioName,
): Promise<DevSession> => {
  if (scenarioName) await writeScenario(fakes, buildScenario(scenarioName, readClock(fakes.clock)));
  const backupFiles = Platform.OS === 'web' ? browserFiles : fakes.backupFiles;
  return {
    id: randomUUID(),
    store: createAppStore({ ...fakes, backupFiles }),
    fakes,
    services: { clock: fakes.clock, haptics: createDeviceHaptics(), TimePicker: FakeTimePicker },
  };
};
