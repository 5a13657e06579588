import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../types/keyValueStorage';
import { captureFailure } from './captureFailure';

const readAllValues = async (): Promise<Map<string, string>> => {
  const textsByKey = new Map<string, string>();
  for (const [key, text] of await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())) {
    if (typeof text !== 'string') throw new Error(`The listed key "${key}" has no value`);
    textsByKey.set(key, text);
  }
  return textsByKey;
};

export const createDeviceStorage = (): KeyValueStorage => ({
  readAll: () => captureFailure('storageFailed', readAllValues),
  write: (key, text) => captureFailure('storageFailed', () => AsyncStorage.setItem(key, text)),
  remove: (keys) => captureFailure('storageFailed', () => AsyncStorage.multiRemove(keys)),
});
