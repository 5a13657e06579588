import AsyncStorage from '@react-native-async-storage/async-storage';
import { createDeviceStorage } from '../../../src/services/device/deviceStorage';

const FAILURE = { ok: false, error: 'storageFailed' };
const storage = createDeviceStorage();

beforeEach(() => AsyncStorage.clear());

it('reads no values on a fresh install', async () => {
  expect(await storage.readAll()).toEqual({ ok: true, value: new Map() });
});

it('reads back every written value', async () => {
  await storage.write('settings', '{}');
  await storage.write('vow:1', 'größer 🔥');

  expect(Object.fromEntries((await storage.readAll()).value)).toEqual({
    settings: '{}',
    'vow:1': 'größer 🔥',
  });
});

it('removes only the given keys', async () => {
  await storage.write('settings', '{}');
  await storage.write('vow:1', '{}');

  await storage.remove(['vow:1']);

  expect(await AsyncStorage.getAllKeys()).toEqual(['settings']);
});

it('fails a read in which a listed key has no value', async () => {
  jest.mocked(AsyncStorage.getAllKeys).mockResolvedValueOnce(['vow:1']);

  expect(await storage.readAll()).toEqual(FAILURE);
});

it.each([
  ['multiGet', () => storage.readAll()],
  ['setItem', () => storage.write('settings', '{}')],
  ['multiRemove', () => storage.remove(['settings'])],
])('returns an error when %s rejects', async (method, operation) => {
  AsyncStorage[method].mockRejectedValueOnce(new Error('database or disk is full'));

  expect(await operation()).toEqual(FAILURE);
});
