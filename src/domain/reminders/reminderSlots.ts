import { shiftDate } from '../localDate';
import { convertToEpochMs, type Moment } from '../moment';
import type { Settings, VowRecords } from '../schemas';
import { getEndDate } from '../term';
import { compareStrings } from '../text';
import { getVowStatus, listRecordsEndingFrom } from '../vowStatus';
import { listDailySlots, type ReminderSlot } from './dailySlots';

/** iOS keeps 64 pending notifications and silently drops the rest. */
const MAX_REMINDER_COUNT = 60;

/** A long vow fills the plan with questions, so the extras of the nearest days are reserved. */
const RESERVED_EXTRA_DAY_COUNT = 3;

const isExtra = (slot: ReminderSlot): boolean => slot.payload.kind === 'extra';

const convertToRenewal = ({ id, date, time, payload }: ReminderSlot): ReminderSlot => ({
  id,
  date,
  time,
  payload: { ...payload, kind: 'renewal' },
});

/** Compares instants, because a wall-clock time repeats when the clocks go back. */
const hasPassed = ({ date, time }: ReminderSlot, now: Moment): boolean =>
  date === now.date && convertToEpochMs(date, time, now.timeZone) <= Date.parse(now.timestamp);

/** Lists future slots in time order, and stops once the regular slots alone exceed the limit. */
const listFutureSlots = (records: VowRecords, settings: Settings, now: Moment): ReminderSlot[] => {
  const slots: ReminderSlot[] = [];
  let regularCount = 0;
  let previousDate = shiftDate(now.date, -1);
  let remainingRecords = listRecordsEndingFrom(records, previousDate);

  // A vow can end on the evening of its last date, before a late extra reminder.
  const hasActiveVow = ({ date, time }: ReminderSlot): boolean =>
    remainingRecords.some(
      (record) => getVowStatus(record, settings, { ...now, date, time }) === 'active',
    );

  while (remainingRecords.length > 0 && regularCount <= MAX_REMINDER_COUNT) {
    const date = shiftDate(previousDate, 1);
    for (const slot of listDailySlots(remainingRecords, settings, { date, previousDate })) {
      if (hasPassed(slot, now) || (isExtra(slot) && !hasActiveVow(slot))) continue;
      slots.push(slot);
      if (!isExtra(slot)) regularCount += 1;
    }
    remainingRecords = remainingRecords.filter(({ vow }) => getEndDate(vow) >= date);
    previousDate = date;
  }
  return slots;
};

/**
 * Cuts `slots` to the limit. Later extras are dropped before any regular slot, and the last slot
 * that is kept becomes the request to open the app.
 */
const truncateSlots = (slots: ReminderSlot[], now: Moment): ReminderSlot[] => {
  const extraSlots = slots.filter(isExtra);
  const reserveEndDate = shiftDate(now.date, RESERVED_EXTRA_DAY_COUNT);
  const reservedCount = extraSlots.filter(({ date }) => date < reserveEndDate).length;
  const regularSlots = slots
    .filter((slot) => !isExtra(slot))
    .slice(0, MAX_REMINDER_COUNT - reservedCount);

  return [...regularSlots, ...extraSlots.slice(0, MAX_REMINDER_COUNT - regularSlots.length)]
    .sort((left, right) => compareStrings(left.id, right.id))
    .map((slot, index) => (index === MAX_REMINDER_COUNT - 1 ? convertToRenewal(slot) : slot));
};

/** Returns the notifications to schedule, in time order. It is a pure function of its arguments. */
export const planReminderSlots = (
  records: VowRecords,
  settings: Settings,
  now: Moment,
): ReminderSlot[] => {
  const slots = listFutureSlots(records, settings, now);
  return slots.length > MAX_REMINDER_COUNT ? truncateSlots(slots, now) : slots;
};
