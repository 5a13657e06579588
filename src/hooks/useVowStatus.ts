import { useStoreState } from '../context/AppContext';
import { getVowStatus, type VowStatus } from '../domain/vowStatus';

export const useVowStatus = (vowId: string): VowStatus | undefined =>
  useStoreState(({ records, settings, now }) => {
    const record = records.get(vowId);
    return record && getVowStatus(record, settings, now);
  });
