import { killProcess, resetSystem, system } from './nativeNotifications';
import { createAppStore } from '../../../src/application/createAppStore';
import { createDeviceReminders } from '../../../src/services/device/reminders/deviceReminders';
import { createRecord } from '../../support/builders';
import { createTestServices, type TestSetup } from '../../support/testServices';

export const EVENING_ID = '2027-01-11T21:00';
export const NEXT_MORNING_ID = '2027-01-12T08:00';
export const TWO_VOWS = [createRecord(), createRecord({ id: 'vow-2', topic: 'cigarettes' })];

/** Returns a phone with stored data and no running app. */
export const createPhone = (setup: TestSetup = {}) => {
  resetSystem();
  const services = createTestServices({ records: [createRecord()], ...setup });
  jest.spyOn(Date, 'now').mockImplementation(services.clock.getEpochMs);

  /** Evaluates the bundle as a headless start does: the store exists, but nothing is on screen. */
  const startProcess = () => createAppStore({ ...services, reminders: createDeviceReminders() });
  const launchApp = async () => {
    const store = startProcess();
    await store.actions.activate();
    return store;
  };
  return { services, startProcess, launchApp, killProcess };
};

/** Resolves after all pending promise callbacks. No stand-in uses a timer. */
export const flushPromises = () => new Promise((resolve) => setTimeout(resolve, 0));

export const getEntries = (store, vowId = 'vow-1') =>
  store.getState().records.get(vowId).dayEntries;

export const listDeliveredBodies = () =>
  [...system.delivered.values()].map(({ request }) => request.content.body);

export const getPendingPayload = (identifier) => {
  const { data, dataString } = system.pending.get(identifier).content;
  return data ?? JSON.parse(dataString);
};
