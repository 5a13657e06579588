import { countDaysBetween, listDates, shiftDate, type LocalDate } from './localDate';
import { memoizeByReference } from './memoize';
import type { Vow } from './schemas';

export const getEndDate = memoizeByReference((vow: Vow): LocalDate =>
  shiftDate(vow.startDate, vow.termDays - 1),
);

export const listTermDates = memoizeByReference((vow: Vow): readonly LocalDate[] =>
  listDates(vow.startDate, getEndDate(vow)),
);

export const isDateInTerm = (vow: Vow, date: LocalDate): boolean =>
  date >= vow.startDate && date <= getEndDate(vow);

/** Returns the 1-based day of the term on `date`, clamped to the term. */
export const getDayNumber = (vow: Vow, date: LocalDate): number =>
  Math.min(Math.max(countDaysBetween(vow.startDate, date) + 1, 1), vow.termDays);

export const isInAnswerWindow = (date: LocalDate, today: LocalDate): boolean =>
  date === today || date === shiftDate(today, -1);

export const canAnswerDate = (vow: Vow, date: LocalDate, today: LocalDate): boolean =>
  isDateInTerm(vow, date) && isInAnswerWindow(date, today);
