import { createContext, useCallback, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useRequiredContext } from './useRequiredContext';

const COOLDOWN_MS = 500;

type RunOutsideCooldown = (action: () => unknown) => void;

const TapCooldownContext = createContext<RunOutsideCooldown | undefined>(undefined);

/** One cooldown serves the app, because an answer can move another vow's button under the finger. */
export const TapCooldownProvider = ({ children }: PropsWithChildren): ReactNode => {
  const isCoolingDown = useRef(false);
  const runOutsideCooldown = useCallback<RunOutsideCooldown>((action) => {
    if (isCoolingDown.current) return;
    isCoolingDown.current = true;
    void Promise.resolve(action()).finally(() => {
      setTimeout(() => {
        isCoolingDown.current = false;
      }, COOLDOWN_MS);
    });
  }, []);
  return <TapCooldownContext value={runOutsideCooldown}>{children}</TapCooldownContext>;
};

/** Returns a function that runs an action, unless another ran so recently that this is a double tap. */
export const useTapCooldown = (): RunOutsideCooldown =>
  useRequiredContext(TapCooldownContext, 'TapCooldownContext');
