import type { UnreadableRecord } from '../../domain/schemas';

export const SETTINGS_KEY = 'settings';
export const AWARDS_KEY = 'awards';
const VOW_KEY_PREFIX = 'vow:';

export const getVowKey = (vowId: string): string => VOW_KEY_PREFIX + vowId;

export const isKeyUnreadable = (key: string, records: readonly UnreadableRecord[]): boolean =>
  records.some((record) => record.key === key);

/**
 * Returns the key that holds the value of `baseKey`. An unreadable value is never overwritten,
 * so its replacement is stored under the same key with a `+` appended.
 */
export const resolveKey = (baseKey: string, records: readonly UnreadableRecord[]): string =>
  isKeyUnreadable(baseKey, records) ? resolveKey(`${baseKey}+`, records) : baseKey;
