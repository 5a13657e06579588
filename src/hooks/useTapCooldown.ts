import { useRef } from 'react';

const COOLDOWN_MS = 600;

/** Returns a function that runs an action, and ignores further actions until shortly after it. */
export const useTapCooldown = (): ((action: () => unknown) => void) => {
  const isCoolingDown = useRef(false);
  return (action) => {
    if (isCoolingDown.current) return;
    isCoolingDown.current = true;
    void Promise.resolve(action()).finally(() => {
      setTimeout(() => {
        isCoolingDown.current = false;
      }, COOLDOWN_MS);
    });
  };
};
