import type { CravingOutcome, CravingSession, VowRecord } from './schemas';
import { compareStrings } from './text';

export const CRAVING_DURATION_SEC = 180;
export const BREATH_PHASE_SEC = { inhale: 4, hold: 4, exhale: 6 } as const;

type BreathPhase = keyof typeof BREATH_PHASE_SEC;

export interface BreathPosition {
  phase: BreathPhase;
  /** The whole seconds until the next phase, at least 1. */
  remainingSec: number;
}

/** Returns the whole seconds of a session, clamped so that a clock change stays within it. */
export const getElapsedSec = (startEpochMs: number, epochMs: number): number =>
  Math.min(Math.max(Math.floor((epochMs - startEpochMs) / 1000), 0), CRAVING_DURATION_SEC);

export const getBreathPosition = (elapsedSec: number): BreathPosition => {
  const inhaleEndSec = BREATH_PHASE_SEC.inhale;
  const holdEndSec = inhaleEndSec + BREATH_PHASE_SEC.hold;
  const cycleSec = holdEndSec + BREATH_PHASE_SEC.exhale;
  const offsetSec = elapsedSec % cycleSec;

  if (offsetSec < inhaleEndSec) return { phase: 'inhale', remainingSec: inhaleEndSec - offsetSec };
  if (offsetSec < holdEndSec) return { phase: 'hold', remainingSec: holdEndSec - offsetSec };
  return { phase: 'exhale', remainingSec: cycleSec - offsetSec };
};

export const isOutcomeAllowed = (outcome: CravingOutcome, durationSec: number): boolean =>
  outcome !== 'riddenOut' || durationSec >= CRAVING_DURATION_SEC;

/** A session is stored as abandoned first, so a finished or longer copy is the later one. */
const isLaterCopy = (session: CravingSession, stored: CravingSession): boolean =>
  stored.outcome === 'abandoned' &&
  (session.outcome !== 'abandoned' || session.durationSec > stored.durationSec);

const compareSessions = (left: CravingSession, right: CravingSession): number =>
  compareStrings(left.startedAt, right.startedAt) || compareStrings(left.id, right.id);

/** Merges `sessions` by id. Returns `record` itself if none is new or later. */
export const mergeCravingSessions = (record: VowRecord, sessions: CravingSession[]): VowRecord => {
  const sessionsById = new Map(record.cravingSessions.map((session) => [session.id, session]));
  let hasChanged = false;
  for (const session of sessions) {
    const stored = sessionsById.get(session.id);
    if (!stored || isLaterCopy(session, stored)) {
      sessionsById.set(session.id, session);
      hasChanged = true;
    }
  }
  if (!hasChanged) return record;
  return { ...record, cravingSessions: Array.from(sessionsById.values()).sort(compareSessions) };
};
