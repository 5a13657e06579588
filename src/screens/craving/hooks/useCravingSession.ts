import { useEffect, useState } from 'react';
import { useActions, useServices } from '../../../context/AppContext';
import { useReportFailure } from '../../../context/ToastContext';
import { CRAVING_DURATION_SEC, getElapsedSec } from '../../../domain/craving';
import type { CravingOutcome } from '../../../domain/schemas';

/** Shorter than a second, so that the display never skips one. */
const POLL_INTERVAL_MS = 200;

interface CravingSessionState {
  elapsedSec: number;
  /** Stores the outcome, and resolves to its success. */
  finishSession: (outcome: CravingOutcome) => Promise<boolean>;
}

/** Runs one session from mount to unmount. Without a `vowId` nothing is stored. */
export const useCravingSession = (vowId: string | undefined): CravingSessionState => {
  const { clock } = useServices();
  const { createCravingHandle, saveCraving } = useActions();
  const reportFailure = useReportFailure();
  const [handle] = useState(() => (vowId === undefined ? undefined : createCravingHandle(vowId)));
  const [startEpochMs] = useState(() => handle?.startEpochMs ?? clock.getEpochMs());
  const [elapsedSec, setElapsedSec] = useState(0);
  const isComplete = elapsedSec >= CRAVING_DURATION_SEC;

  // Timers pause in the background, so the elapsed time is read from the clock and never counted.
  useEffect(() => {
    if (isComplete) return undefined;
    const interval = setInterval(
      () => setElapsedSec(getElapsedSec(startEpochMs, clock.getEpochMs())),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [clock, isComplete, startEpochMs]);

  useEffect(() => {
    if (!handle) return undefined;
    // A failure at the start is not shown: it would disturb the session, and the end writes again.
    void saveCraving(handle, 'abandoned');
    return () => void reportFailure(saveCraving(handle, 'abandoned'));
  }, [handle, reportFailure, saveCraving]);

  return {
    elapsedSec,
    finishSession: async (outcome) => !handle || reportFailure(saveCraving(handle, outcome)),
  };
};
