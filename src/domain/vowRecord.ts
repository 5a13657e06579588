import type { LocalDate } from './localDate';
import { memoizeByReference } from './memoize';
import { getRevisionTimestamp, type Moment } from './moment';
import type { DayEntry, Vow, VowRecord } from './schemas';
import { isDateInTerm } from './term';
import { compareStrings } from './text';

interface DatedItem {
  date: LocalDate;
}

export const createEmptyRecord = (vow: Vow): VowRecord => ({
  vow,
  dayEntries: [],
  clearedAnswers: [],
  journalEntries: [],
  cravingSessions: [],
});

export const reviseVow = (record: VowRecord, change: Partial<Vow>, now: Moment): VowRecord => ({
  ...record,
  vow: { ...record.vow, ...change, updatedAt: getRevisionTimestamp(now, record.vow.updatedAt) },
});

export const compareByDate = (left: DatedItem, right: DatedItem): number =>
  compareStrings(left.date, right.date);

export const removeByDate = <Item extends DatedItem>(items: Item[], date: LocalDate): Item[] =>
  items.filter((item) => item.date !== date);

/** Inserts `item` or replaces the item with its date, and keeps ascending date order. */
export const upsertByDate = <Item extends DatedItem>(items: Item[], item: Item): Item[] =>
  [...removeByDate(items, item.date), item].sort(compareByDate);

const indexDayEntries = memoizeByReference(
  (dayEntries: DayEntry[]) => new Map(dayEntries.map((entry) => [entry.date, entry])),
);

export const findDayEntry = (record: VowRecord, date: LocalDate): DayEntry | undefined =>
  indexDayEntries(record.dayEntries).get(date);

/** Returns whether `date` is a day of the vow that has no answer. */
export const isDayOpen = (record: VowRecord, date: LocalDate): boolean =>
  isDateInTerm(record.vow, date) && !findDayEntry(record, date);

/** Returns whether the term of `vow` contains every answer and journal line of `record`. */
export const termContainsEntries = (vow: Vow, record: VowRecord): boolean =>
  [record.dayEntries, record.journalEntries].every((items: DatedItem[]) =>
    // The items are in date order, so the first and the last bound the rest.
    [items[0], items.at(-1)].every((item) => !item || isDateInTerm(vow, item.date)),
  );

const hasAscendingDates = (items: DatedItem[]): boolean =>
  items.every((item, index) => item.date > (items[index - 1]?.date ?? ''));

export type RecordDefect = 'missingTitle' | 'unknownVow' | 'duplicateDate' | 'dateOutsideTerm';

/** Checks the relations between fields, which the schema of a single field cannot. */
export const findRecordDefect = (record: VowRecord): RecordDefect | undefined => {
  const { vow, dayEntries, clearedAnswers, journalEntries, cravingSessions } = record;
  const datedLists = [dayEntries, clearedAnswers, journalEntries];
  const childLists: { vowId: string }[][] = [...datedLists, cravingSessions];

  if (vow.topic === 'custom' && vow.customTitle === undefined) return 'missingTitle';
  if (childLists.some((items) => items.some((item) => item.vowId !== vow.id))) return 'unknownVow';
  if (!datedLists.every(hasAscendingDates)) return 'duplicateDate';
  if (clearedAnswers.some(({ date }) => findDayEntry(record, date))) return 'duplicateDate';
  if (!termContainsEntries(vow, record)) return 'dateOutsideTerm';
  return undefined;
};
