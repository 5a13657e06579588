import { useRef, useState } from 'react';

type BusyAction = [run: () => void, isBusy: boolean];

/** Wraps `action` so that a second tap is ignored while it runs. */
export const useBusyAction = (action: () => Promise<unknown>): BusyAction => {
  const [isBusy, setIsBusy] = useState(false);
  // Two taps can arrive before the state renders, so the guard is a ref.
  const isRunning = useRef(false);

  const run = (): void => {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    void action().finally(() => {
      isRunning.current = false;
      setIsBusy(false);
    });
  };
  return [run, isBusy];
};
