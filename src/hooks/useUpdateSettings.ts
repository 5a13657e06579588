import { useActions } from '../context/AppContext';
import { useReportFailure } from '../context/ToastContext';
import type { SettingsChange } from '../domain/settings';

/** Returns a function that stores a change to the settings and shows its error. */
export const useUpdateSettings = (): ((change: SettingsChange) => void) => {
  const { updateSettings } = useActions();
  const reportFailure = useReportFailure();
  return (change) => void reportFailure(updateSettings(change));
};
