import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { isExists } from 'date-fns/isExists';
import { memoizeByString } from './memoize';

/** A calendar date without a zone, `YYYY-MM-DD`. */
export type LocalDate = string;
/** A wall-clock time, `HH:mm`. */
export type LocalTime = string;

const MIN_DAYS_PER_MONTH = 28;
const DATE_LENGTH = 'YYYY-MM-DD'.length;
const DATE_PATTERN = /^[12]\d{3}-\d{2}-\d{2}$/;
const TIME_PATTERN = /^(?:[01]\d|2[0-3]):[0-5]\d$/;

/** Returns the arguments of the `Date` constructor for `date`. */
export const getDateParts = (date: LocalDate): [year: number, monthIndex: number, day: number] => [
  Number(date.slice(0, 4)),
  Number(date.slice(5, 7)) - 1,
  Number(date.slice(8, 10)),
];

export const getTimeParts = (time: LocalTime): [hour: number, minute: number] => [
  Number(time.slice(0, 2)),
  Number(time.slice(3, 5)),
];

const padToTwoDigits = (value: number): string => String(value).padStart(2, '0');

export const createLocalTime = (hour: number, minute: number): LocalTime =>
  `${padToTwoDigits(hour)}:${padToTwoDigits(minute)}`;

/** Noon exists on every date in every zone, whereas a DST change can skip midnight. */
const convertToNoon = (date: LocalDate): Date => new Date(...getDateParts(date), 12);

/** Launch validates each date of the history about a dozen times. */
const isExistingDate = memoizeByString(
  (text) => DATE_PATTERN.test(text) && isExists(...getDateParts(text)),
);

export const isLocalDate = (value: unknown): value is LocalDate =>
  typeof value === 'string' && value.length === DATE_LENGTH && isExistingDate(value);

export const isLocalTime = (value: unknown): value is LocalTime =>
  typeof value === 'string' && TIME_PATTERN.test(value);

export const shiftDate = (date: LocalDate, dayCount: number): LocalDate => {
  const day = Number(date.slice(8)) + dayCount;
  // A day that every month has needs no calendar, which makes walking a range several times faster.
  if (day >= 1 && day <= MIN_DAYS_PER_MONTH) return date.slice(0, 8) + padToTwoDigits(day);
  return formatISO(addDays(convertToNoon(date), dayCount), { representation: 'date' });
};

/** Returns the dates from `startDate` through `endDate`, or none if `endDate` is earlier. */
export const listDates = (startDate: LocalDate, endDate: LocalDate): LocalDate[] => {
  const dates: LocalDate[] = [];
  for (let date = startDate; date <= endDate; date = shiftDate(date, 1)) dates.push(date);
  return dates;
};

/** Returns the number of days from 1970-01-01 to `date`. */
export const getEpochDay = memoizeByString((date: LocalDate): number =>
  differenceInCalendarDays(convertToNoon(date), convertToNoon('1970-01-01')),
);

/** Returns a negative count when `endDate` precedes `startDate`. */
export const countDaysBetween = (startDate: LocalDate, endDate: LocalDate): number =>
  getEpochDay(endDate) - getEpochDay(startDate);

/** Returns 0 for Sunday through 6 for Saturday. */
export const getWeekday = (date: LocalDate): number => convertToNoon(date).getDay();

/** Returns the seven weekday indices in display order. */
export const listWeekdays = (firstWeekday: number): number[] =>
  Array.from({ length: 7 }, (_, offset) => (firstWeekday + offset) % 7);
