import { shiftDate } from '../../src/domain/localDate';
import { convertToEpochMs, createMoment } from '../../src/domain/moment';
import type {
  CravingSession,
  DayEntry,
  JournalEntry,
  Settings,
  Vow,
  VowRecord,
} from '../../src/domain/schemas';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import type { VowDraft } from '../../src/domain/vowDraft';
import { createEmptyRecord } from '../../src/domain/vowRecord';

/** A Monday. */
export const TODAY = '2027-01-11';
export const YESTERDAY = '2027-01-10';
export const TOMORROW = '2027-01-12';
export const TIME_ZONE = 'Europe/Berlin';

export const createNow = (date = TODAY, time = '12:00', timeZone = TIME_ZONE) =>
  createMoment(convertToEpochMs(date, time, timeZone), timeZone);

export const createSettings = (overrides: Partial<Settings> = {}): Settings => ({
  ...DEFAULT_SETTINGS,
  onboarded: true,
  ...overrides,
});

export const createVow = (overrides: Partial<Vow> = {}): Vow => ({
  id: 'vow-1',
  topic: 'sweets',
  reason: 'I want my energy back.',
  termDays: 7,
  startDate: TODAY,
  summarySeen: false,
  complicationPinned: false,
  createdAt: '2026-01-01T09:00:00.000Z',
  updatedAt: '2026-01-01T09:00:00.000Z',
  ...overrides,
});

export const createDraft = (overrides: Partial<VowDraft> = {}): VowDraft => ({
  topic: 'sweets',
  customTitle: '',
  reason: '',
  termDays: 7,
  startDate: TODAY,
  checkinTime: undefined,
  ...overrides,
});

export const createDayEntry = ({
  vowId = 'vow-1',
  date = TODAY,
  ...overrides
}: Partial<DayEntry> = {}): DayEntry => ({
  id: `entry-${vowId}-${date}`,
  vowId,
  date,
  result: 'held',
  source: 'app',
  answeredAt: `${date}T09:00:00.000Z`,
  ...overrides,
});

export const createJournalEntry = ({
  vowId = 'vow-1',
  date = TODAY,
  ...overrides
}: Partial<JournalEntry> = {}): JournalEntry => ({
  id: `line-${vowId}-${date}`,
  vowId,
  date,
  text: 'Walked past the bakery.',
  createdAt: `${date}T09:00:00.000Z`,
  updatedAt: `${date}T09:00:00.000Z`,
  ...overrides,
});

export const createCravingSession = (overrides: Partial<CravingSession> = {}): CravingSession => ({
  id: 'session-1',
  vowId: 'vow-1',
  startedAt: `${TODAY}T09:00:00.000Z`,
  durationSec: 180,
  outcome: 'riddenOut',
  device: 'phone',
  ...overrides,
});

/** `days` has one character per day from day 1: `H` held, `S` slipped, `.` unanswered. */
export const createRecord = ({
  days = '',
  dayEntries,
  clearedAnswers = [],
  journalEntries = [],
  cravingSessions = [],
  ...vowOverrides
}: Partial<Vow> & Partial<Omit<VowRecord, 'vow'>> & { days?: string } = {}): VowRecord => {
  const vow = createVow(vowOverrides);
  const entriesFromDays = [...days].flatMap((symbol, offset) => {
    if (symbol === '.') return [];
    const result = symbol === 'H' ? 'held' : 'slipped';
    return [createDayEntry({ vowId: vow.id, date: shiftDate(vow.startDate, offset), result })];
  });
  return {
    ...createEmptyRecord(vow),
    dayEntries: dayEntries ?? entriesFromDays,
    clearedAnswers,
    journalEntries,
    cravingSessions,
  };
};

export const indexRecords = (records: VowRecord[]) =>
  new Map(records.map((record) => [record.vow.id, record]));
