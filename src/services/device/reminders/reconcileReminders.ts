import {
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPresentedNotificationsAsync,
  scheduleNotificationAsync,
  type NotificationRequest,
} from 'expo-notifications';
import { createMoment, type Moment } from '../../../domain/moment';
import { compareStrings } from '../../../domain/text';
import type { ReminderPlan } from '../../types/reminders';
import {
  buildReminderRequest,
  getTriggerEpochMs,
  hasSameContent,
  parseRequestPayload,
} from './reminderRequests';

/** iOS silently drops the pending notifications above this count. */
const MAX_PENDING_COUNT = 64;

const hasTimePassed = (reminderId: string, now: Moment): boolean =>
  reminderId <= `${now.date}T${now.time}`;

/**
 * Returns whether `request` is due and waits for an inexact Android alarm. After eastward travel its
 * wall-clock time can have passed while its instant has not, and it would fire at a wrong hour.
 */
const isOverdue = (request: NotificationRequest, now: Moment): boolean =>
  hasTimePassed(request.identifier, now) &&
  (getTriggerEpochMs(request) ?? 0) <= Date.parse(now.timestamp);

/** Returns the identifiers of the overdue requests that are not obsolete, latest first. */
const listOverdueIds = (
  requests: NotificationRequest[],
  plan: ReminderPlan,
  now: Moment,
): string[] =>
  requests
    .filter((request) => {
      const payload = parseRequestPayload(request);
      return (
        payload !== undefined &&
        isOverdue(request, now) &&
        !plan.isObsolete(payload, request.content.title)
      );
    })
    .map(({ identifier }) => identifier)
    .sort((left, right) => compareStrings(right, left));

/** Makes the pending notifications match `plan`, and leaves unchanged ones alone by default. */
export const reconcilePendingReminders = async (
  plan: ReminderPlan,
  { shouldRescheduleAll }: { shouldRescheduleAll: boolean },
): Promise<void> => {
  const requests = await getAllScheduledNotificationsAsync();
  const requestsById = new Map(requests.map((request) => [request.identifier, request]));
  // An entry can have become due since the plan was built.
  const now = createMoment(Date.now(), plan.createdAt.timeZone);
  const futureEntries = plan.entries.filter(({ id }) => !hasTimePassed(id, now));
  const candidateIds = [
    ...futureEntries.map(({ id }) => id),
    ...listOverdueIds(requests, plan, now),
  ];
  const keptIds = new Set(candidateIds.slice(0, MAX_PENDING_COUNT));

  // Cancelling comes first, so that the count never exceeds the limit.
  for (const { identifier } of requests) {
    if (!keptIds.has(identifier)) await cancelScheduledNotificationAsync(identifier);
  }
  for (const entry of futureEntries) {
    const request = requestsById.get(entry.id);
    if (shouldRescheduleAll || !request || !hasSameContent(request, entry)) {
      await scheduleNotificationAsync(buildReminderRequest(entry, now.timeZone));
    }
  }
};

export const dismissObsoleteReminders = async (plan: ReminderPlan): Promise<void> => {
  for (const { request } of await getPresentedNotificationsAsync()) {
    const payload = parseRequestPayload(request);
    if (payload && plan.isObsolete(payload, request.content.title)) {
      await dismissNotificationAsync(request.identifier);
    }
  }
};
