import * as v from 'valibot';
import { mergeRevision } from './answers';
import { isOutcomeAllowed, mergeCravingSessions } from './craving';
import {
  cravingSessionSchema,
  DAY_RESULTS,
  idSchema,
  localDateSchema,
  timestampSchema,
  type VowRecord,
} from './schemas';
import { canAnswerDate } from './term';

/** The version of the snapshot and event formats that the widget and the watch speak. */
export const SHARED_FORMAT_VERSION = 1;

const answerEventSchema = v.object({
  schemaVersion: v.literal(SHARED_FORMAT_VERSION),
  type: v.literal('answer'),
  id: idSchema,
  vowId: idSchema,
  date: localDateSchema,
  result: v.picklist(DAY_RESULTS),
  source: v.picklist(['widget', 'watch']),
  answeredAt: timestampSchema,
  /** The device's local date at `answeredAt`; the zone can differ when the app reads the event. */
  answeredOn: localDateSchema,
});

const cravingEventSchema = v.object({
  schemaVersion: v.literal(SHARED_FORMAT_VERSION),
  type: v.literal('craving'),
  ...v.omit(cravingSessionSchema, ['device']).entries,
});

const sharedEventSchema = v.variant('type', [answerEventSchema, cravingEventSchema]);
const sharedEventTextSchema = v.pipe(v.string(), v.parseJson(), sharedEventSchema);

export type SharedEvent = v.InferOutput<typeof sharedEventSchema>;

/** Returns undefined if `text` is malformed or has another format version. */
export const parseSharedEvent = (text: string): SharedEvent | undefined => {
  const parsed = v.safeParse(sharedEventTextSchema, text);
  return parsed.success ? parsed.output : undefined;
};

/** Merges `event` idempotently. Returns `record` itself if the event is invalid or superseded. */
export const mergeSharedEvent = (record: VowRecord, event: SharedEvent): VowRecord => {
  if (event.type === 'craving') {
    const { id, vowId, startedAt, durationSec, outcome } = event;
    if (!isOutcomeAllowed(outcome, durationSec)) return record;
    return mergeCravingSessions(record, [
      { id, vowId, startedAt, durationSec, outcome, device: 'watch' },
    ]);
  }
  const { id, vowId, date, result, source, answeredAt, answeredOn } = event;
  if (!canAnswerDate(record.vow, date, answeredOn)) return record;
  return mergeRevision(record, { id, vowId, date, result, source, answeredAt });
};
