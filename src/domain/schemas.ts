import * as v from 'valibot';
import { isLocalDate, isLocalTime, type LocalDate, type LocalTime } from './localDate';
import { isTimestamp, type Timestamp } from './moment';
import { isWithinLength, MAX_JOURNAL_LENGTH, MAX_REASON_LENGTH, MAX_TITLE_LENGTH } from './text';

/** The version of the storage records and of the export file. */
export const SCHEMA_VERSION = 1;

export const TOPICS = ['sweets', 'cigarettes', 'scrolling', 'lateCoffee', 'custom'] as const;
export const TERM_LENGTHS = [7, 14, 30, 90] as const;
export const DAY_RESULTS = ['held', 'slipped'] as const;
export const TRIGGERS = ['stress', 'company', 'boredom', 'autopilot', 'other'] as const;
export const CHARACTERS = ['gentle', 'sergeant', 'sassy'] as const;
export const LOOKS = ['classic', 'ember', 'blue', 'green'] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const MAX_EXTRA_REMINDERS = 6;
export const AWARD_KEYS = [
  'firstHeldDay',
  'streak3',
  'streak7',
  'streak14',
  'streak30',
  'streak60',
  'streak90',
  'firstCraving',
  'tenCravings',
  'firstVow',
  'completed30',
  'completed90',
  'noSlips',
  'heldAfterSlip',
  'sevenJournalLines',
  'threeVows',
] as const;

/** A longer session is invalid data, and its end could lie beyond the range of `Date`. */
const MAX_SESSION_SEC = 86_400;
const ID_PATTERN = /^[\w-]{1,64}$/;

// `v.custom` costs one call per field, where a `v.pipe` costs three. Launch validates every field.
export const idSchema = v.custom<string>(
  (value) => typeof value === 'string' && ID_PATTERN.test(value),
  'Expected an identifier of 1 to 64 letters, digits, hyphens or underscores',
);
export const localDateSchema = v.custom<LocalDate>(isLocalDate, 'Expected a date as YYYY-MM-DD');
const localTimeSchema = v.custom<LocalTime>(isLocalTime, 'Expected a time as HH:mm');
export const timestampSchema = v.custom<Timestamp>(
  isTimestamp,
  'Expected a UTC timestamp as YYYY-MM-DDTHH:mm:ss.sssZ',
);

const createTextSchema = (minLength: number, maxLength: number): v.GenericSchema<string> =>
  v.custom<string>(
    (value) =>
      typeof value === 'string' &&
      // `isWithinLength` ignores padding, which must not make a storage value too large to read.
      value.length <= maxLength * 2 &&
      value.trim().length >= minLength &&
      isWithinLength(value, maxLength),
    `Expected text of ${minLength} to ${maxLength} code points`,
  );

export const vowSchema = v.object({
  id: idSchema,
  topic: v.picklist(TOPICS),
  customTitle: v.optional(createTextSchema(1, MAX_TITLE_LENGTH)),
  reason: createTextSchema(0, MAX_REASON_LENGTH),
  termDays: v.picklist(TERM_LENGTHS),
  startDate: localDateSchema,
  checkinTime: v.optional(localTimeSchema),
  summarySeen: v.boolean(),
  complicationPinned: v.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const dayEntrySchema = v.object({
  id: idSchema,
  vowId: idSchema,
  date: localDateSchema,
  result: v.picklist(DAY_RESULTS),
  trigger: v.optional(v.picklist(TRIGGERS)),
  source: v.picklist(['app', 'widget', 'watch', 'morningPrompt']),
  answeredAt: timestampSchema,
  editedAt: v.optional(timestampSchema),
});

/** A tombstone that keeps an older event or import from restoring a cleared answer. */
export const clearedAnswerSchema = v.object({
  vowId: idSchema,
  date: localDateSchema,
  clearedAt: timestampSchema,
});

export const journalEntrySchema = v.object({
  id: idSchema,
  vowId: idSchema,
  date: localDateSchema,
  text: createTextSchema(1, MAX_JOURNAL_LENGTH),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const cravingSessionSchema = v.object({
  id: idSchema,
  vowId: idSchema,
  startedAt: timestampSchema,
  durationSec: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_SESSION_SEC)),
  outcome: v.picklist(['riddenOut', 'slipped', 'abandoned']),
  device: v.picklist(['phone', 'watch']),
});

export const earnedAwardSchema = v.object({
  awardKey: v.picklist(AWARD_KEYS),
  vowId: v.optional(idSchema),
  earnedAt: timestampSchema,
  shown: v.boolean(),
});

export const settingsSchema = v.object({
  character: v.picklist(CHARACTERS),
  look: v.picklist(LOOKS),
  theme: v.picklist(THEME_PREFERENCES),
  morningTime: localTimeSchema,
  eveningTime: localTimeSchema,
  extraReminders: v.pipe(v.array(localTimeSchema), v.maxLength(MAX_EXTRA_REMINDERS)),
  hideVowNames: v.boolean(),
  plus: v.boolean(),
  purchaseId: v.optional(v.string()),
  onboarded: v.boolean(),
});

/** A vow with everything that belongs to it. `findRecordDefect` checks the relations. */
export const vowRecordSchema = v.object({
  vow: vowSchema,
  dayEntries: v.array(dayEntrySchema),
  clearedAnswers: v.array(clearedAnswerSchema),
  journalEntries: v.array(journalEntrySchema),
  cravingSessions: v.array(cravingSessionSchema),
});

/** A storage value that failed validation, with its raw text. */
export const unreadableRecordSchema = v.object({ key: v.string(), text: v.string() });

export type Vow = v.InferOutput<typeof vowSchema>;
export type DayEntry = v.InferOutput<typeof dayEntrySchema>;
export type ClearedAnswer = v.InferOutput<typeof clearedAnswerSchema>;
export type JournalEntry = v.InferOutput<typeof journalEntrySchema>;
export type CravingSession = v.InferOutput<typeof cravingSessionSchema>;
export type EarnedAward = v.InferOutput<typeof earnedAwardSchema>;
export type Settings = v.InferOutput<typeof settingsSchema>;
export type VowRecord = v.InferOutput<typeof vowRecordSchema>;
export type UnreadableRecord = v.InferOutput<typeof unreadableRecordSchema>;

export type Topic = Vow['topic'];
export type TermLength = Vow['termDays'];
export type DayResult = DayEntry['result'];
export type Trigger = (typeof TRIGGERS)[number];
export type CravingOutcome = CravingSession['outcome'];
export type AwardKey = EarnedAward['awardKey'];
export type Character = Settings['character'];
export type Look = Settings['look'];

/** All vow records by vow id. */
export type VowRecords = ReadonlyMap<string, VowRecord>;

/** Everything that the app stores. */
export interface UserData {
  records: VowRecords;
  settings: Settings;
  awards: readonly EarnedAward[];
  unreadableRecords: readonly UnreadableRecord[];
}
