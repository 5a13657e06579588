import {
  getDateParts,
  getTimeParts,
  isLocalDate,
  type LocalDate,
  type LocalTime,
} from './localDate';
import { memoizeByString } from './memoize';

/** An instant in the format of `Date.toISOString`, so that timestamps compare as strings. */
export type Timestamp = string;

/** An instant together with its wall-clock reading in `timeZone`. */
export interface Moment {
  timestamp: Timestamp;
  date: LocalDate;
  time: LocalTime;
  timeZone: string;
}

const DAY_MS = 86_400_000;
const TIMESTAMP_PATTERN = /^.{10}T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

export const isTimestamp = (value: unknown): value is Timestamp =>
  typeof value === 'string' && TIMESTAMP_PATTERN.test(value) && isLocalDate(value.slice(0, 10));

const getZoneFormatter = memoizeByString(
  (timeZone) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    }),
);

/** Converts through `Intl`, because `Date` in Hermes keeps the zone that the process started in. */
export const createMoment = (epochMs: number, timeZone: string): Moment => {
  // The en-US field order is month, day, year, hour, minute.
  const [month, day, year, hour, minute] = getZoneFormatter(timeZone).format(epochMs).split(/\D+/);
  return {
    timestamp: new Date(epochMs).toISOString(),
    date: `${year}-${month}-${day}`,
    time: `${hour}:${minute}`,
    timeZone,
  };
};

const getWallClockMs = (date: LocalDate, time: LocalTime): number =>
  Date.UTC(...getDateParts(date), ...getTimeParts(time));

const getZoneOffsetMs = (epochMs: number, timeZone: string): number => {
  const { date, time } = createMoment(epochMs, timeZone);
  return getWallClockMs(date, time) - epochMs;
};

/**
 * Returns the instant at which `timeZone` reads `date` and `time`. A time that a DST change
 * repeats resolves to its first occurrence, and a skipped time moves forward by the change.
 */
export const convertToEpochMs = (date: LocalDate, time: LocalTime, timeZone: string): number => {
  const wallClockMs = getWallClockMs(date, time);
  const earlierOffsetMs = getZoneOffsetMs(wallClockMs - DAY_MS, timeZone);
  const laterOffsetMs = getZoneOffsetMs(wallClockMs + DAY_MS, timeZone);
  const offsetMs = [earlierOffsetMs, laterOffsetMs].find(
    (candidateMs) => getZoneOffsetMs(wallClockMs - candidateMs, timeZone) === candidateMs,
  );
  return wallClockMs - (offsetMs ?? earlierOffsetMs);
};

/**
 * Returns the timestamp for a revision of a value last written at `previous`. It is later than
 * `previous` even if the clock was set back, so the revision wins every later merge.
 */
export const getRevisionTimestamp = (now: Moment, previous: Timestamp | undefined): Timestamp =>
  previous === undefined || now.timestamp > previous
    ? now.timestamp
    : new Date(Date.parse(previous) + 1).toISOString();
