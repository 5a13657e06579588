import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useActions, useServices, useStoreState } from '../context/AppContext';

const MINUTE_MS = 60_000;

/** Tells the store when the app enters and leaves the foreground, and when a minute passes. */
export const useAppLifecycle = (): void => {
  const actions = useActions();
  const { clock } = useServices();
  const isForeground = useStoreState((state) => state.isForeground);

  useEffect(() => {
    // The system can launch the app in the background, for a widget or watch event.
    if (AppState.currentState !== 'background') void actions.activate();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void actions.activate();
      if (status === 'background') actions.deactivate();
    });
    return () => subscription.remove();
  }, [actions]);

  useEffect(() => {
    if (!isForeground) return undefined;
    let timeout: ReturnType<typeof setTimeout>;
    const scheduleRefresh = (): void => {
      timeout = setTimeout(
        () => {
          void actions.refresh();
          scheduleRefresh();
        },
        MINUTE_MS - (clock.getEpochMs() % MINUTE_MS),
      );
    };
    scheduleRefresh();
    return () => clearTimeout(timeout);
  }, [actions, clock, isForeground]);
};
