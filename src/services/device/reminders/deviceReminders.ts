import {
  cancelAllScheduledNotificationsAsync,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  scheduleNotificationAsync,
  setNotificationHandler,
  type NotificationBehavior,
} from 'expo-notifications';
import { Linking } from 'react-native';
import { fail } from '../../../domain/result';
import type { ReminderPermission, ReminderPlan, Reminders } from '../../types/reminders';
import { captureFailure } from '../captureFailure';
import { dismissObsoleteReminders, reconcilePendingReminders } from './reconcileReminders';
import { registerCategories } from './reminderCategories';
import { createReminderChannel } from './reminderChannel';
import { promptForPermission, readPermission } from './reminderPermission';
import { buildMessageRequest } from './reminderRequests';
import { registerResponseTask, subscribeToResponses } from './reminderResponses';

/** Without a sound, Android shows no banner. */
const FOREGROUND_BEHAVIOR: NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** A failed query counts as `denied`, which offers the user the system settings. */
const resolvePermission = (query: Promise<ReminderPermission>): Promise<ReminderPermission> =>
  query.catch(() => 'denied');

const configureNotifications = async (): Promise<void> => {
  await createReminderChannel();
  await registerCategories();
  await registerResponseTask();
};

export const createDeviceReminders = (): Reminders => {
  /** The zone of the latest complete scheduling run of this process. */
  let scheduledTimeZone: string | undefined;

  const applyPlan = async (plan: ReminderPlan): Promise<void> => {
    const { timeZone } = plan.createdAt;
    if (scheduledTimeZone === undefined) await configureNotifications();
    // The first run also reschedules everything: the zone of an earlier process is unknown, and a
    // force stop on Android cancels the alarms while the library still lists them as pending.
    const shouldRescheduleAll = timeZone !== scheduledTimeZone;
    if (shouldRescheduleAll) scheduledTimeZone = undefined;
    await reconcilePendingReminders(plan, { shouldRescheduleAll });
    scheduledTimeZone = timeZone;
    await dismissObsoleteReminders(plan);
  };

  setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    getPermission: () => resolvePermission(readPermission()),
    requestPermission: () => resolvePermission(promptForPermission()),
    openSystemSettings: async () => {
      await captureFailure('openFailed', () => Linking.openSettings());
    },
    scheduleAll: async (plan) => {
      const permission = await captureFailure('schedulingFailed', readPermission);
      if (!permission.ok) return permission;
      if (permission.value !== 'granted') return fail('denied');
      return captureFailure('schedulingFailed', () => applyPlan(plan));
    },
    cancelAll: () =>
      captureFailure('schedulingFailed', async () => {
        await cancelAllScheduledNotificationsAsync();
        await dismissAllNotificationsAsync();
      }),
    replaceWithMessage: async (reminderId, body) => {
      await captureFailure('schedulingFailed', async () => {
        await scheduleNotificationAsync(buildMessageRequest(reminderId, body));
        await dismissNotificationAsync(reminderId);
      });
    },
    onAction: subscribeToResponses,
  };
};
