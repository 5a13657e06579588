import { useStoreState } from '../context/AppContext';
import type { UserData } from '../domain/schemas';

/** Returns what queries across vows read. Its identity changes only with its members. */
export const useVowData = (): Pick<UserData, 'records' | 'settings'> =>
  useStoreState(({ records, settings }) => ({ records, settings }));
