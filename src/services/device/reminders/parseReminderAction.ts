import { DEFAULT_ACTION_IDENTIFIER } from 'expo-notifications';
import * as v from 'valibot';
import { reminderPayloadSchema } from '../../../domain/reminders/reminderPayload';
import { DAY_RESULTS } from '../../../domain/schemas';
import type { ReminderAction } from '../../types/reminders';

/** A listener receives the payload as `data`. The Android task receives it as JSON text. */
const contentSchema = v.union([
  v.object({ data: reminderPayloadSchema }),
  v.object({ dataString: v.pipe(v.string(), v.parseJson(), reminderPayloadSchema) }),
]);

const responseSchema = v.object({
  actionIdentifier: v.picklist([...DAY_RESULTS, DEFAULT_ACTION_IDENTIFIER]),
  notification: v.object({
    request: v.object({ identifier: v.string(), content: contentSchema }),
  }),
});

/** Returns undefined if `response` is not a tap on a reminder or on one of its actions. */
export const parseReminderAction = (response: unknown): ReminderAction | undefined => {
  const parsed = v.safeParse(responseSchema, response);
  if (!parsed.success) return undefined;

  const { actionIdentifier, notification } = parsed.output;
  const { identifier, content } = notification.request;
  return {
    reminderId: identifier,
    type: actionIdentifier === DEFAULT_ACTION_IDENTIFIER ? 'open' : actionIdentifier,
    payload: 'data' in content ? content.data : content.dataString,
  };
};
