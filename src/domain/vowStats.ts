import type { LocalDate } from './localDate';
import { memoizeByReference } from './memoize';
import type { DayResult, VowRecord } from './schemas';
import { listTermDates } from './term';
import { findDayEntry } from './vowRecord';

export interface VowStats {
  heldCount: number;
  slippedCount: number;
  currentStreak: number;
  longestStreak: number;
  riddenOutCount: number;
}

export type DayState = DayResult | 'unanswered' | 'future';

export interface TermDay {
  date: LocalDate;
  state: DayState;
}

/** An unanswered day has no entry, so it neither breaks nor extends a streak. */
export const getVowStats = memoizeByReference((record: VowRecord): VowStats => {
  let heldCount = 0;
  let currentStreak = 0;
  let longestStreak = 0;
  for (const { result } of record.dayEntries) {
    if (result === 'held') {
      heldCount += 1;
      currentStreak += 1;
      longestStreak = Math.max(longestStreak, currentStreak);
    } else {
      currentStreak = 0;
    }
  }
  return {
    heldCount,
    slippedCount: record.dayEntries.length - heldCount,
    currentStreak,
    longestStreak,
    riddenOutCount: record.cravingSessions.filter(({ outcome }) => outcome === 'riddenOut').length,
  };
});

/** An entry dated after `today` counts as its result, not as future. */
export const getDayState = (record: VowRecord, date: LocalDate, today: LocalDate): DayState =>
  findDayEntry(record, date)?.result ?? (date > today ? 'future' : 'unanswered');

export const listTermDays = (record: VowRecord, today: LocalDate): TermDay[] =>
  listTermDates(record.vow).map((date) => ({ date, state: getDayState(record, date, today) }));
