import {
  SchedulableTriggerInputTypes,
  type NotificationRequest,
  type NotificationRequestInput,
  type NotificationTriggerInput,
} from 'expo-notifications';
import { Platform } from 'react-native';
import * as v from 'valibot';
import { getDateParts, getTimeParts } from '../../../domain/localDate';
import { convertToEpochMs } from '../../../domain/moment';
import {
  reminderPayloadSchema,
  type ReminderPayload,
} from '../../../domain/reminders/reminderPayload';
import { i18n } from '../../../i18n';
import type { PlannedReminder } from '../../types/reminders';
import { getCategoryIdentifier } from './reminderCategories';
import { CHANNEL_ID } from './reminderChannel';

/** The form in which Android reports a pending `DATE` trigger. */
const dateTriggerSchema = v.object({ type: v.literal('date'), value: v.number() });

const buildTrigger = (
  { date, time }: PlannedReminder,
  timeZone: string,
): NotificationTriggerInput => {
  // Android has no calendar trigger, so it gets an instant.
  if (Platform.OS === 'android') {
    return {
      type: SchedulableTriggerInputTypes.DATE,
      date: convertToEpochMs(date, time, timeZone),
      channelId: CHANNEL_ID,
    };
  }
  const [year, monthIndex, day] = getDateParts(date);
  const [hour, minute] = getTimeParts(time);
  const month = monthIndex + 1;
  return { type: SchedulableTriggerInputTypes.CALENDAR, year, month, day, hour, minute };
};

/** The iOS widget relies on `identifier` being the reminder's id and `data` its payload. */
export const buildReminderRequest = (
  reminder: PlannedReminder,
  timeZone: string,
): NotificationRequestInput => {
  const { id, title, body, payload } = reminder;
  const categoryIdentifier = getCategoryIdentifier(payload);
  return {
    identifier: id,
    content: { title, body, data: payload, ...(categoryIdentifier && { categoryIdentifier }) },
    trigger: buildTrigger(reminder, timeZone),
  };
};

/**
 * Returns an immediate notification without a payload. It has an identifier of its own, so that a
 * concurrent dismissal of the obsolete reminder `reminderId` does not remove it.
 */
export const buildMessageRequest = (
  reminderId: string,
  body: string,
): NotificationRequestInput => ({
  identifier: `${reminderId}-message`,
  content: { title: i18n.t('common.appName'), body },
  trigger: { channelId: CHANNEL_ID },
});

/** Returns undefined if `request` is not a reminder. */
export const parseRequestPayload = (request: NotificationRequest): ReminderPayload | undefined => {
  const parsed = v.safeParse(reminderPayloadSchema, request.content.data);
  return parsed.success ? parsed.output : undefined;
};

/** Returns undefined for an iOS calendar trigger, which has no instant. */
export const getTriggerEpochMs = ({ trigger }: NotificationRequest): number | undefined => {
  const parsed = v.safeParse(dateTriggerSchema, trigger);
  return parsed.success ? parsed.output.value : undefined;
};

export const hasSameContent = (
  request: NotificationRequest,
  reminder: PlannedReminder,
): boolean => {
  const payload = parseRequestPayload(request);
  return (
    request.content.title === reminder.title &&
    request.content.body === reminder.body &&
    payload?.kind === reminder.payload.kind &&
    payload.date === reminder.payload.date &&
    payload.vowIds.join() === reminder.payload.vowIds.join()
  );
};
