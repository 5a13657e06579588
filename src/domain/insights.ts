import { getWeekday, listDates, shiftDate, type LocalDate } from './localDate';
import { memoizeByReference } from './memoize';
import { TRIGGERS, type DayEntry, type Trigger, type Vow, type VowRecord } from './schemas';
import { getEndDate, isDateInTerm } from './term';
import { compareStrings } from './text';
import { findDayEntry } from './vowRecord';

export const TRIGGER_CATEGORIES = [...TRIGGERS, 'notGiven'] as const;
type TriggerCategory = (typeof TRIGGER_CATEGORIES)[number];
export type TriggerCounts = Record<TriggerCategory, number>;
export type TriggerPattern = TriggerCategory | 'tied' | 'noSlips';

/** One vow on one date. `entry` is undefined for an unanswered day. */
export interface HistoryItem {
  vow: Vow;
  entry: DayEntry | undefined;
}

const listSlips = memoizeByReference((dayEntries: DayEntry[]): DayEntry[] =>
  dayEntries.filter(({ result }) => result === 'slipped'),
);

const listSlipWeekdays = memoizeByReference((dayEntries: DayEntry[]): number[] =>
  listSlips(dayEntries).map(({ date }) => getWeekday(date)),
);

export const countSlipsByTrigger = (records: readonly VowRecord[]): TriggerCounts => {
  const counts = { stress: 0, company: 0, boredom: 0, autopilot: 0, other: 0, notGiven: 0 };
  for (const { dayEntries } of records) {
    for (const slip of listSlips(dayEntries)) counts[slip.trigger ?? 'notGiven'] += 1;
  }
  return counts;
};

/** Returns seven counts, indexed from Sunday. */
export const countSlipsByWeekday = (records: readonly VowRecord[]): number[] => {
  const counts = Array<number>(7).fill(0);
  for (const { dayEntries } of records) {
    for (const weekday of listSlipWeekdays(dayEntries))
      counts[weekday] = (counts[weekday] ?? 0) + 1;
  }
  return counts;
};

/** Returns the trigger that was named more often than any other, if there is one. */
export const findTopTrigger = (counts: TriggerCounts): Trigger | undefined =>
  TRIGGERS.find((trigger) =>
    TRIGGERS.every((other) => other === trigger || counts[trigger] > counts[other]),
  );

export const getTriggerPattern = (counts: TriggerCounts): TriggerPattern => {
  if (TRIGGERS.some((trigger) => counts[trigger] > 0)) return findTopTrigger(counts) ?? 'tied';
  return counts.notGiven > 0 ? 'notGiven' : 'noSlips';
};

/** Returns every date up to `today` on which a vow ran, and any later answered date, newest first. */
export const listHistoryDates = (records: readonly VowRecord[], today: LocalDate): LocalDate[] => {
  const vows = records
    .map(({ vow }) => vow)
    .sort((left, right) => compareStrings(left.startDate, right.startDate));
  const pastDates: LocalDate[] = [];
  for (const vow of vows) {
    // Terms overlap, so each one continues after the last date listed.
    const lastDate = pastDates.at(-1) ?? '';
    const startDate = lastDate < vow.startDate ? vow.startDate : shiftDate(lastDate, 1);
    const endDate = getEndDate(vow) < today ? getEndDate(vow) : today;
    pastDates.push(...listDates(startDate, endDate));
  }
  const laterDates = records
    .filter(({ vow }) => getEndDate(vow) > today)
    .flatMap(({ dayEntries }) => dayEntries.map(({ date }) => date))
    .filter((date) => date > today);
  return [...pastDates, ...Array.from(new Set(laterDates)).sort()].reverse();
};

export const listHistoryItems = (records: readonly VowRecord[], date: LocalDate): HistoryItem[] =>
  records
    .filter(({ vow }) => isDateInTerm(vow, date))
    .map((record) => ({ vow: record.vow, entry: findDayEntry(record, date) }));
