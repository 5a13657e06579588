import { shiftDate } from '../../src/domain/localDate';
import type { UserData, VowRecord } from '../../src/domain/schemas';
import type { SharedEvent } from '../../src/domain/sharedEvents';
import {
  createCravingSession,
  createJournalEntry,
  createRecord,
  createSettings,
  indexRecords,
  TODAY,
} from './builders';

export type AnswerEvent = Extract<SharedEvent, { type: 'answer' }>;
type CravingEvent = Extract<SharedEvent, { type: 'craving' }>;
type RecordOptions = Parameters<typeof createRecord>[0];

export const TIME_ZONES = ['UTC', 'America/New_York', 'Europe/Berlin', 'Pacific/Auckland'];

export const createUserData = (
  records: VowRecord[],
  overrides: Partial<UserData> = {},
): UserData => ({
  records: indexRecords(records),
  settings: createSettings(),
  awards: [],
  unreadableRecords: [],
  ...overrides,
});

/** Returns vows with the ids `vow-1` to `vow-<count>`. */
export const createRecords = (count: number, options: RecordOptions = {}) =>
  Array.from({ length: count }, (_, index) => createRecord({ ...options, id: `vow-${index + 1}` }));

/** Returns a vow whose day `dayNumber` is `TODAY`. */
export const createRecordOnDay = (dayNumber: number, options: RecordOptions = {}) =>
  createRecord({ ...options, startDate: shiftDate(TODAY, 1 - dayNumber) });

/** Returns a vow that ended long before `TODAY`, whatever its term. */
export const createEndedRecord = (options: RecordOptions = {}) =>
  createRecord({ startDate: '2026-06-01', ...options });

export const createRiddenOutSessions = (count: number, vowId = 'vow-1') =>
  Array.from({ length: count }, (_, index) =>
    createCravingSession({
      id: `session-${vowId}-${index}`,
      vowId,
      startedAt: `${shiftDate('2026-06-01', index)}T09:00:00.000Z`,
    }),
  );

/** Returns one line a day for a vow from `createEndedRecord`. */
export const createJournalEntries = (count: number, vowId = 'vow-1') =>
  Array.from({ length: count }, (_, index) =>
    createJournalEntry({ vowId, date: shiftDate('2026-06-01', index) }),
  );

export const createAnswerEvent = (overrides: Partial<AnswerEvent> = {}): AnswerEvent => ({
  schemaVersion: 1,
  type: 'answer',
  id: 'event-1',
  vowId: 'vow-1',
  date: TODAY,
  result: 'held',
  source: 'widget',
  answeredAt: `${TODAY}T10:00:00.000Z`,
  answeredOn: TODAY,
  ...overrides,
});

export const createCravingEvent = (overrides: Partial<CravingEvent> = {}): CravingEvent => ({
  schemaVersion: 1,
  type: 'craving',
  id: 'event-1',
  vowId: 'vow-1',
  startedAt: `${TODAY}T10:00:00.000Z`,
  durationSec: 180,
  outcome: 'riddenOut',
  ...overrides,
});
