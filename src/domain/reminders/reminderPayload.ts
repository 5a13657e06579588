import * as v from 'valibot';
import { idSchema, localDateSchema, type VowRecords } from '../schemas';
import { isDayOpen } from '../vowRecord';

/** The data of a notification. `date` is the date that it is about, not its delivery date. */
export const reminderPayloadSchema = v.object({
  kind: v.picklist(['morning', 'yesterday', 'evening', 'extra', 'summaryReady', 'renewal']),
  date: localDateSchema,
  vowIds: v.array(idSchema),
});

export type ReminderPayload = v.InferOutput<typeof reminderPayloadSchema>;

/** Returns whether the notification has the Held and Slipped actions. */
export const isQuestion = ({ kind }: ReminderPayload): boolean =>
  kind === 'yesterday' || kind === 'evening';

/** A question is obsolete once none of its vows is open, and any other once its vows are deleted. */
export const isReminderObsolete = (payload: ReminderPayload, records: VowRecords): boolean =>
  !payload.vowIds.some((vowId) => {
    const record = records.get(vowId);
    return record !== undefined && (!isQuestion(payload) || isDayOpen(record, payload.date));
  });
