import * as v from 'valibot';
import { reminderPayloadSchema } from './reminders/reminderPayload';
import {
  CHARACTERS,
  DAY_RESULTS,
  idSchema,
  localDateSchema,
  LOOKS,
  timestampSchema,
} from './schemas';
import { SHARED_FORMAT_VERSION } from './sharedEvents';
import { STAGES } from './stage';

const daySchema = v.object({
  date: localDateSchema,
  /** The display text, such as "day 3 of 7". */
  label: v.string(),
  number: v.number(),
  result: v.optional(v.picklist(DAY_RESULTS)),
  /** When the day was last answered or cleared. An unread event overlays it only if later. */
  revisedAt: v.optional(timestampSchema),
});

const snapshotVowSchema = v.object({
  id: idSchema,
  /** The title for the watch app. */
  title: v.string(),
  /** The title for the iOS widget and the complication, which "Hide vow names" replaces. */
  publicTitle: v.string(),
  /** The vow's reason, or a companion message if it has none. */
  reason: v.string(),
  termDays: v.number(),
  stage: v.picklist(STAGES),
  stageName: v.string(),
  /** The days of the term from yesterday on. */
  days: v.array(daySchema),
});

/** What to show from `date` until the date of the next entry. The last entry has no end. */
const timelineEntrySchema = v.object({
  date: localDateSchema,
  phase: v.picklist(['active', 'scheduled', 'ended', 'noVow']),
  widgetVowId: v.optional(idSchema),
  complicationVowId: v.optional(idSchema),
});

const snapshotReminderSchema = v.object({
  id: v.string(),
  /** The date that the question asks about. */
  date: localDateSchema,
  vowIds: v.array(idSchema),
  answeredContent: v.optional(
    v.object({ title: v.string(), body: v.string(), payload: reminderPayloadSchema }),
  ),
});

/** Everything that the widget and the watch display. They apply no vow rules of their own. */
export const sharedSnapshotSchema = v.object({
  schemaVersion: v.literal(SHARED_FORMAT_VERSION),
  generatedAt: timestampSchema,
  character: v.picklist(CHARACTERS),
  look: v.picklist(LOOKS),
  breathing: v.object({
    durationSec: v.number(),
    inhaleSec: v.number(),
    holdSec: v.number(),
    exhaleSec: v.number(),
  }),
  text: v.record(v.string(), v.string()),
  vows: v.array(snapshotVowSchema),
  timeline: v.array(timelineEntrySchema),
  /** The planned questions. */
  reminders: v.array(snapshotReminderSchema),
});

export type SharedSnapshot = v.InferOutput<typeof sharedSnapshotSchema>;
export type SnapshotVow = v.InferOutput<typeof snapshotVowSchema>;
export type SnapshotDay = v.InferOutput<typeof daySchema>;
export type TimelineEntry = v.InferOutput<typeof timelineEntrySchema>;
