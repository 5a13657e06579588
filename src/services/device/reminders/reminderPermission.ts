import {
  getPermissionsAsync,
  PermissionStatus,
  requestPermissionsAsync,
  type NotificationPermissionsStatus,
} from 'expo-notifications';
import type { ReminderPermission } from '../../types/reminders';
import { createReminderChannel, isChannelBlocked } from './reminderChannel';

/**
 * `undetermined` means that a prompt can still be shown. Android 13 and later report the status
 * `denied` before the first prompt, and `granted: true` with it if notifications are switched off.
 */
const convertPermission = async ({
  status,
  granted,
  canAskAgain,
}: NotificationPermissionsStatus): Promise<ReminderPermission> => {
  if (status === PermissionStatus.GRANTED) return (await isChannelBlocked()) ? 'denied' : 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
};

export const readPermission = async (): Promise<ReminderPermission> =>
  convertPermission(await getPermissionsAsync());

export const promptForPermission = async (): Promise<ReminderPermission> => {
  // Android 13 shows no prompt until the app has a channel.
  await createReminderChannel();
  return convertPermission(
    await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
  );
};
