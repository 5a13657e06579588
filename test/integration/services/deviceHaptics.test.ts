import * as ExpoHaptics from 'expo-haptics';
import { createDeviceHaptics } from '../../../src/services/device/deviceHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

it.each([
  ['selection', 'selectionAsync', []],
  ['pulse', 'impactAsync', ['medium']],
  ['softPulse', 'impactAsync', ['soft']],
  ['success', 'notificationAsync', ['success']],
])('plays %s through %s', (pattern, method, parameters) => {
  createDeviceHaptics().play(pattern);

  expect(ExpoHaptics[method]).toHaveBeenLastCalledWith(...parameters);
});
