import type { LocalDate, LocalTime } from '../../src/domain/localDate';
import { convertToEpochMs } from '../../src/domain/moment';
import type { Clock } from '../../src/services/types/clock';

export interface FakeClock extends Clock {
  advance(durationMs: number): void;
  /** Sets the wall clock in the current zone. */
  setLocalTime(date: LocalDate, time: LocalTime): void;
  /** Changes the zone and keeps the instant. */
  setTimeZone(timeZone: string): void;
}

/** Returns `baseClock` plus an adjustable offset. */
export const createFakeClock = (baseClock: Clock): FakeClock => {
  let offsetMs = 0;
  let timeZoneOverride: string | undefined;
  const getTimeZone = (): string => timeZoneOverride ?? baseClock.getTimeZone();
  return {
    getEpochMs: () => baseClock.getEpochMs() + offsetMs,
    getTimeZone,
    advance: (durationMs) => {
      offsetMs += durationMs;
    },
    setLocalTime: (date, time) => {
      offsetMs = convertToEpochMs(date, time, getTimeZone()) - baseClock.getEpochMs();
    },
    setTimeZone: (timeZone) => {
      timeZoneOverride = timeZone;
    },
  };
};
