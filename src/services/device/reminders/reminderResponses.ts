import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getLastNotificationResponse,
  registerTaskAsync,
} from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import type { ReminderAction } from '../../types/reminders';
import { captureFailure } from '../captureFailure';
import { parseReminderAction } from './parseReminderAction';

type ActionHandler = (action: ReminderAction) => Promise<void>;

const RESPONSE_TASK_NAME = 'reminder-response';

/** Lets Android start a killed app in the background for an action. The registration persists. */
export const registerResponseTask = async (): Promise<void> => {
  if (Platform.OS === 'android') await registerTaskAsync(RESPONSE_TASK_NAME);
};

const isAnswer = ({ type, payload }: ReminderAction): boolean =>
  type === 'held' || (type === 'slipped' && payload.vowIds.length === 1);

const runAction = async (handler: ActionHandler, action: ReminderAction): Promise<void> => {
  await handler(action);
  // The library keeps the response, and would replay it if the JavaScript runtime restarted.
  clearLastNotificationResponse();
  // Android does not dismiss a notification when one of its actions is tapped.
  if (isAnswer(action)) await dismissNotificationAsync(action.reminderId);
};

/** Passes every response to `handler`. The task must be defined while the bundle is evaluated. */
export const subscribeToResponses = (handler: ActionHandler): void => {
  const runsByKey = new Map<string, Promise<unknown>>();

  /** Android delivers one tap to both the task and the listener, which then await the same run. */
  const handleResponse = async (response: unknown): Promise<void> => {
    const action = parseReminderAction(response);
    if (!action) return;
    const key = `${action.reminderId}/${action.type}`;
    const run =
      runsByKey.get(key) ??
      captureFailure('actionFailed', () => runAction(handler, action)).finally(() =>
        runsByKey.delete(key),
      );
    runsByKey.set(key, run);
    await run;
  };

  if (Platform.OS === 'android') defineTask(RESPONSE_TASK_NAME, ({ data }) => handleResponse(data));
  addNotificationResponseReceivedListener((response) => void handleResponse(response));
  // The response that launched the app was emitted before the listener existed.
  void handleResponse(getLastNotificationResponse());
};
