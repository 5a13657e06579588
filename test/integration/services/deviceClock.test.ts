import { getCalendars } from 'expo-localization';
import { createDeviceClock } from '../../../src/services/device/deviceClock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

it('follows a zone change within one process', () => {
  const clock = createDeviceClock();
  jest
    .mocked(getCalendars)
    .mockReturnValueOnce([{ timeZone: 'Europe/Berlin' }])
    .mockReturnValueOnce([{ timeZone: 'America/New_York' }]);

  expect([clock.getTimeZone(), clock.getTimeZone()]).toEqual(['Europe/Berlin', 'America/New_York']);
});
