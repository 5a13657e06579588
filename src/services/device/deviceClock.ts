import { getCalendars } from 'expo-localization';
import type { Clock } from '../types/clock';

export const createDeviceClock = (): Clock => ({
  getEpochMs: () => Date.now(),
  // Hermes keeps the zone that the process started in, so each call asks the system.
  // The zone is typed as nullable, but iOS and Android always report one.
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
});
