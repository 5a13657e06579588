import type { LocalDate, LocalTime } from '../localDate';
import type { Settings, VowRecord } from '../schemas';
import { getCheckinTime, isNextDayCheckin } from '../settings';
import { getEndDate, isDateInTerm } from '../term';
import { compareStrings } from '../text';
import { isDayOpen } from '../vowRecord';
import type { ReminderPayload } from './reminderPayload';

/** A notification without its text. No two slots share a date and time. */
export interface ReminderSlot {
  id: string;
  date: LocalDate;
  time: LocalTime;
  payload: ReminderPayload;
  /** What a morning question would be if its vows were answered. */
  answeredPayload?: ReminderPayload;
}

export interface ScheduleDay {
  date: LocalDate;
  previousDate: LocalDate;
}

const createPayload = (
  kind: ReminderPayload['kind'],
  date: LocalDate,
  records: readonly VowRecord[],
): ReminderPayload | undefined =>
  records.length > 0 ? { kind, date, vowIds: records.map(({ vow }) => vow.id) } : undefined;

const createCheckinPayload = (
  records: readonly VowRecord[],
  settings: Settings,
  { date, previousDate }: ScheduleDay,
  time: LocalTime,
): ReminderPayload | undefined => {
  const askedDate = isNextDayCheckin(time) ? previousDate : date;
  const openRecords = records.filter(
    (record) => getCheckinTime(record.vow, settings) === time && isDayOpen(record, askedDate),
  );
  return createPayload('evening', askedDate, openRecords);
};

/** Returns the notifications of one date in time order. `records` must be in display order. */
export const listDailySlots = (
  records: readonly VowRecord[],
  settings: Settings,
  day: ScheduleDay,
): ReminderSlot[] => {
  const { date, previousDate } = day;
  const slotsByTime = new Map<LocalTime, ReminderSlot>();
  const addSlot = (
    time: LocalTime,
    payload: ReminderPayload | undefined,
    answeredPayload?: ReminderPayload,
  ): void => {
    if (!payload || slotsByTime.has(time)) return;
    slotsByTime.set(time, { id: `${date}T${time}`, date, time, payload, answeredPayload });
  };

  const activeRecords = records.filter(({ vow }) => isDateInTerm(vow, date));
  const openRecords = records.filter((record) => isDayOpen(record, previousDate));
  const unseenRecords = records.filter(
    ({ vow }) => !vow.summarySeen && getEndDate(vow) === previousDate,
  );
  const morningQuestion = createPayload('yesterday', previousDate, openRecords);
  const morningStatement =
    createPayload('summaryReady', previousDate, unseenRecords) ??
    createPayload('morning', date, activeRecords);

  // The first slot added for a time wins: a check-in, then the morning slot, then an extra.
  for (const time of new Set(records.map(({ vow }) => getCheckinTime(vow, settings)))) {
    // The morning question already asks every open vow about the previous date.
    if (time === settings.morningTime && isNextDayCheckin(time)) continue;
    addSlot(time, createCheckinPayload(records, settings, day, time));
  }
  if (morningQuestion) addSlot(settings.morningTime, morningQuestion, morningStatement);
  else addSlot(settings.morningTime, morningStatement);
  for (const time of settings.extraReminders) {
    addSlot(time, createPayload('extra', date, activeRecords));
  }

  return Array.from(slotsByTime.values()).sort((left, right) => compareStrings(left.id, right.id));
};
