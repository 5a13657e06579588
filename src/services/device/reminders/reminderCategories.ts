import { setNotificationCategoryAsync, type NotificationAction } from 'expo-notifications';
import { Platform } from 'react-native';
import { isQuestion, type ReminderPayload } from '../../../domain/reminders/reminderPayload';
import type { DayResult } from '../../../domain/schemas';
import { i18n } from '../../../i18n';

// A category identifier must not contain `:` or `-`.
const SINGLE_VOW_CATEGORY = 'singleVowQuestion';
const GROUPED_CATEGORY = 'groupedQuestion';

/** Returns undefined for a statement, which has no actions. */
export const getCategoryIdentifier = (payload: ReminderPayload): string | undefined => {
  if (!isQuestion(payload)) return undefined;
  return payload.vowIds.length > 1 ? GROUPED_CATEGORY : SINGLE_VOW_CATEGORY;
};

const createAction = (
  identifier: DayResult,
  buttonTitle: string,
  opensAppToForeground: boolean,
): NotificationAction => ({ identifier, buttonTitle, options: { opensAppToForeground } });

export const registerCategories = async (): Promise<void> => {
  // On iOS the library completes a background action before JavaScript has run, which can lose it.
  const opensAppToWrite = Platform.OS === 'ios';
  await setNotificationCategoryAsync(SINGLE_VOW_CATEGORY, [
    createAction('held', i18n.t('notifications.held'), opensAppToWrite),
    createAction('slipped', i18n.t('notifications.slipped'), opensAppToWrite),
  ]);
  await setNotificationCategoryAsync(GROUPED_CATEGORY, [
    createAction('held', i18n.t('notifications.allHeld'), opensAppToWrite),
    // The app asks which vow slipped.
    createAction('slipped', i18n.t('notifications.slipped'), true),
  ]);
};
