import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { isExists } from 'date-fns/isExists';

/** A calendar date without a zone, `YYYY-MM-DD`. */
export type LocalDate = string;
/** A wall-clock time, `HH:mm`. */
export type LocalTime = string;

const DATE_PATTERN = /^[12]\d{3}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/;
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

export const createLocalTime = (hour: number, minute: number): LocalTime =>
  `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;

/** Noon exists on every date in every zone, whereas a DST change can skip midnight. */
const convertToNoon = (date: LocalDate): Date => new Date(...getDateParts(date), 12);

export const isLocalDate = (value: unknown): value is LocalDate =>
  typeof value === 'string' &&
  DATE_PATTERN.test(value) &&
  (value.slice(8) <= '28' || isExists(...getDateParts(value)));

export const isLocalTime = (value: unknown): value is LocalTime =>
  typeof value === 'string' && TIME_PATTERN.test(value);

export const shiftDate = (date: LocalDate, dayCount: number): LocalDate =>
  formatISO(addDays(convertToNoon(date), dayCount), { representation: 'date' });

/** Returns a negative count when `endDate` precedes `startDate`. */
export const countDaysBetween = (startDate: LocalDate, endDate: LocalDate): number =>
  differenceInCalendarDays(convertToNoon(endDate), convertToNoon(startDate));

/** Returns 0 for Sunday through 6 for Saturday. */
export const getWeekday = (date: LocalDate): number => convertToNoon(date).getDay();

/** Returns the seven weekday indices in display order. */
export const listWeekdays = (firstWeekday: number): number[] =>
  Array.from({ length: 7 }, (_, offset) => (firstWeekday + offset) % 7);
