import type { LocalDate, LocalTime } from './localDate';
import { memoizeByReference } from './memoize';
import type { Moment } from './moment';
import type { Settings, VowRecord, VowRecords } from './schemas';
import { getCheckinTime, getVowLimit, isNextDayCheckin } from './settings';
import { getEndDate } from './term';
import { compareStrings } from './text';
import { findDayEntry, reviseVow } from './vowRecord';

export type VowStatus = 'scheduled' | 'active' | 'ended';

/** Returns the time on its last date at which a vow ends, or undefined if it runs to midnight. */
export const getEndTime = (record: VowRecord, settings: Settings): LocalTime | undefined => {
  const checkinTime = getCheckinTime(record.vow, settings);
  const isAnswered = findDayEntry(record, getEndDate(record.vow)) !== undefined;
  return isAnswered && !isNextDayCheckin(checkinTime) ? checkinTime : undefined;
};

export const getVowStatus = (record: VowRecord, settings: Settings, now: Moment): VowStatus => {
  const endDate = getEndDate(record.vow);
  if (now.date > endDate) return 'ended';
  if (now.date === endDate) {
    const endTime = getEndTime(record, settings);
    return endTime !== undefined && now.time >= endTime ? 'ended' : 'active';
  }
  // Westward travel can put today before the start of a vow that already has entries.
  const hasEntries = record.dayEntries.length > 0 || record.journalEntries.length > 0;
  return now.date < record.vow.startDate && !hasEntries ? 'scheduled' : 'active';
};

const compareByStart = ({ vow: left }: VowRecord, { vow: right }: VowRecord): number =>
  compareStrings(left.startDate, right.startDate) ||
  compareStrings(left.createdAt, right.createdAt) ||
  compareStrings(left.id, right.id);

export const listRecords = memoizeByReference((records: VowRecords): readonly VowRecord[] =>
  Array.from(records.values()),
);

/** Returns the vows whose term ends on or after `date`, by start date and then creation time. */
export const listRecordsEndingFrom = (records: VowRecords, date: LocalDate): VowRecord[] =>
  listRecords(records)
    .filter((record) => getEndDate(record.vow) >= date)
    .sort(compareByStart);

/** Returns the active and scheduled vows, by start date and then creation time. */
export const listCurrentRecords = (
  records: VowRecords,
  settings: Settings,
  now: Moment,
): VowRecord[] =>
  listRecordsEndingFrom(records, now.date).filter(
    (record) => getVowStatus(record, settings, now) !== 'ended',
  );

/** Returns the ended vows, oldest first. */
export const listEndedRecords = (
  records: VowRecords,
  settings: Settings,
  now: Moment,
): VowRecord[] =>
  listRecords(records)
    .filter((record) => getVowStatus(record, settings, now) === 'ended')
    .sort(
      (left, right) =>
        compareStrings(getEndDate(left.vow), getEndDate(right.vow)) || compareByStart(left, right),
    );

export const isAtVowLimit = (records: VowRecords, settings: Settings, now: Moment): boolean =>
  listCurrentRecords(records, settings, now).length >= getVowLimit(settings);

/** Marks the summary of a vow that is running again as unseen. Returns `record` if unchanged. */
export const resetSummaryIfRunning = (
  record: VowRecord,
  settings: Settings,
  now: Moment,
): VowRecord =>
  record.vow.summarySeen && getVowStatus(record, settings, now) !== 'ended'
    ? reviseVow(record, { summarySeen: false }, now)
    : record;
