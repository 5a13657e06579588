import {
  AndroidImportance,
  getNotificationChannelAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../../../i18n';

export const CHANNEL_ID = 'reminders';

/** Creates the Android channel. For an existing channel the system keeps the user's settings. */
export const createReminderChannel = async (): Promise<void> => {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('notifications.channelName'),
    importance: AndroidImportance.HIGH,
    enableVibrate: true,
  });
};

/** Returns whether the user has turned the Android channel off in the system settings. */
export const isChannelBlocked = async (): Promise<boolean> => {
  if (Platform.OS !== 'android') return false;
  const channel = await getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === AndroidImportance.NONE;
};
