import { shiftDate } from '../localDate';
import type { Moment } from '../moment';
import type { Settings, VowRecords } from '../schemas';
import { getEndDate } from '../term';
import { compareStrings } from '../text';
import { getVowStatus, listRecordsEndingFrom } from '../vowStatus';
import { listDailySlots, type ReminderSlot } from './dailySlots';

/** iOS keeps 64 pending notifications and silently drops the rest. */
export const MAX_REMINDER_COUNT = 60;

/** A long vow fills the plan with questions, so the extras of the nearest days are reserved. */
const RESERVED_EXTRA_DAY_COUNT = 3;

const isExtra = (slot: ReminderSlot): boolean => slot.payload.kind === 'extra';

/** Lists future slots in time order, and stops once the regular slots alone exceed the limit. */
const listFutureSlots = (records: VowRecords, settings: Settings, now: Moment): ReminderSlot[] => {
  const slots: ReminderSlot[] = [];
  let regularCount = 0;
  let previousDate = shiftDate(now.date, -1);
  let remainingRecords = listRecordsEndingFrom(records, previousDate);

  while (remainingRecords.length > 0 && regularCount <= MAX_REMINDER_COUNT) {
    const date = shiftDate(previousDate, 1);
    for (const slot of listDailySlots(remainingRecords, settings, { date, previousDate })) {
      if (date === now.date && slot.time <= now.time) continue;
      // A vow can end on the evening of its last date, before a late extra reminder.
      const hasActiveVow = (): boolean =>
        remainingRecords.some(
          (record) =>
            getVowStatus(record, settings, { ...now, date, time: slot.time }) === 'active',
        );
      if (isExtra(slot) && !hasActiveVow()) continue;
      slots.push(slot);
      if (!isExtra(slot)) regularCount += 1;
    }
    remainingRecords = remainingRecords.filter(({ vow }) => getEndDate(vow) >= date);
    previousDate = date;
  }
  return slots;
};

/**
 * Cuts `slots` to the limit. Later extras are dropped before any regular slot. The first dropped
 * regular slot, or else the first dropped extra, becomes the request to open the app.
 */
const truncateSlots = (slots: ReminderSlot[], now: Moment): ReminderSlot[] => {
  const capacity = MAX_REMINDER_COUNT - 1;
  const extraSlots = slots.filter(isExtra);
  const regularSlots = slots.filter((slot) => !isExtra(slot));
  const reserveEndDate = shiftDate(now.date, RESERVED_EXTRA_DAY_COUNT);
  const reservedCount = extraSlots.filter(({ date }) => date < reserveEndDate).length;
  const regularCount = Math.min(regularSlots.length, capacity - reservedCount);
  const extraCount = capacity - regularCount;

  const keptSlots = [...regularSlots.slice(0, regularCount), ...extraSlots.slice(0, extraCount)];
  const firstDropped = regularSlots[regularCount] ?? extraSlots[extraCount];
  if (firstDropped) {
    const { id, date, time, payload } = firstDropped;
    keptSlots.push({ id, date, time, payload: { ...payload, kind: 'renewal' } });
  }
  return keptSlots.sort((left, right) => compareStrings(left.id, right.id));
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
