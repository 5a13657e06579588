import { CRAVING_DURATION_SEC } from '../../src/domain/craving';
import { shiftDate, type LocalDate } from '../../src/domain/localDate';
import type { Timestamp } from '../../src/domain/moment';
import {
  TERM_LENGTHS,
  TRIGGERS,
  type CravingSession,
  type DayEntry,
  type JournalEntry,
  type Vow,
  type VowRecord,
} from '../../src/domain/schemas';
import { listTermDates } from '../../src/domain/term';
import { createEmptyRecord } from '../../src/domain/vowRecord';

export interface HistoryOptions {
  yearCount: number;
  today: LocalDate;
  seed: number;
}

interface Random {
  nextInteger(upperBound: number): number;
  nextBoolean(probability: number): boolean;
  nextItem<const Item>(items: readonly [Item, ...Item[]]): Item;
  nextId(): string;
}

type VowSubject = Pick<Vow, 'topic' | 'customTitle' | 'reason'>;

const DAYS_PER_YEAR = 365;
const PROBABILITY = { answer: 0.95, slip: 0.12, trigger: 0.8, journalLine: 0.45, craving: 0.1 };

/** Each subject is one series of consecutive vows. */
const SUBJECTS: VowSubject[] = [
  { topic: 'sweets', reason: 'I want my energy back in the afternoons.' },
  { topic: 'scrolling', reason: 'Mornings are better after a full night of sleep.' },
  { topic: 'lateCoffee', reason: '' },
  { topic: 'custom', customTitle: 'No takeaway on weekdays', reason: 'Saving for the summer.' },
];

const JOURNAL_OPENINGS = [
  'Long day at work.',
  'Met Zoë at the café after lunch.',
  'Slept badly and felt it all morning.',
  'Quiet evening at home.',
  'Birthday dinner with the family.',
  'The train was late again.',
] as const;
const JOURNAL_ENDINGS = [
  'The urge came at four and passed within minutes.',
  'A walk around the block helped.',
  'Made tea and read a chapter instead.',
  'Barely thought about it, which is new.',
  'Harder than I expected.',
] as const;

/** A linear congruential generator with the constants of Numerical Recipes. */
const createRandom = (seed: number): Random => {
  let state = seed >>> 0;
  const nextFraction = (): number => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
  const nextInteger = (upperBound: number): number => Math.floor(nextFraction() * upperBound);
  const nextHex = (digitCount: number): string =>
    nextInteger(16 ** digitCount)
      .toString(16)
      .padStart(digitCount, '0');

  return {
    nextInteger,
    nextBoolean: (probability) => nextFraction() < probability,
    nextItem: (items) => items[nextInteger(items.length)] ?? items[0],
    nextId: () => `${nextHex(8)}-${nextHex(4)}-4${nextHex(3)}-8${nextHex(3)}-${nextHex(12)}`,
  };
};

/** Returns a time between 09:00 and 11:00 UTC, which is on `date` in nearly every zone. */
const generateTimestamp = (random: Random, date: LocalDate): Timestamp =>
  new Date(Date.parse(`${date}T09:00:00.000Z`) + random.nextInteger(7_200_000)).toISOString();

const generateDayEntry = (random: Random, vowId: string, date: LocalDate): DayEntry => {
  const entry: DayEntry = {
    id: random.nextId(),
    vowId,
    date,
    result: random.nextBoolean(PROBABILITY.slip) ? 'slipped' : 'held',
    source: random.nextItem(['app', 'app', 'app', 'widget', 'watch']),
    answeredAt: generateTimestamp(random, date),
  };
  if (entry.result === 'slipped' && random.nextBoolean(PROBABILITY.trigger)) {
    entry.trigger = random.nextItem(TRIGGERS);
  }
  return entry;
};

const generateJournalEntry = (random: Random, vowId: string, date: LocalDate): JournalEntry => {
  const createdAt = generateTimestamp(random, date);
  const text = `${random.nextItem(JOURNAL_OPENINGS)} ${random.nextItem(JOURNAL_ENDINGS)}`;
  return { id: random.nextId(), vowId, date, text, createdAt, updatedAt: createdAt };
};

const generateSession = (random: Random, vowId: string, date: LocalDate): CravingSession => {
  const outcome = random.nextItem(['riddenOut', 'riddenOut', 'riddenOut', 'slipped', 'abandoned']);
  return {
    id: random.nextId(),
    vowId,
    startedAt: generateTimestamp(random, date),
    durationSec:
      outcome === 'riddenOut' ? CRAVING_DURATION_SEC : random.nextInteger(CRAVING_DURATION_SEC),
    outcome,
    device: random.nextItem(['phone', 'phone', 'watch']),
  };
};

const generateRecord = (random: Random, vow: Vow, today: LocalDate): VowRecord => {
  const record = createEmptyRecord(vow);
  for (const date of listTermDates(vow).filter((termDate) => termDate < today)) {
    if (random.nextBoolean(PROBABILITY.answer)) {
      record.dayEntries.push(generateDayEntry(random, vow.id, date));
    }
    if (random.nextBoolean(PROBABILITY.journalLine)) {
      record.journalEntries.push(generateJournalEntry(random, vow.id, date));
    }
    if (random.nextBoolean(PROBABILITY.craving)) {
      record.cravingSessions.push(generateSession(random, vow.id, date));
    }
  }
  return record;
};

/** Returns consecutive vows, oldest first, of which the last is active on `today`. */
const generateSeries = (
  random: Random,
  subject: VowSubject,
  { yearCount, today }: HistoryOptions,
): VowRecord[] => {
  const historyStartDate = shiftDate(today, -yearCount * DAYS_PER_YEAR);
  const records: VowRecord[] = [];
  let termDays = random.nextItem(TERM_LENGTHS);
  let startDate = shiftDate(today, -random.nextInteger(termDays));

  for (;;) {
    const createdAt = generateTimestamp(random, shiftDate(startDate, -1));
    const vow: Vow = {
      id: random.nextId(),
      ...subject,
      termDays,
      startDate,
      summarySeen: records.length > 0,
      complicationPinned: false,
      createdAt,
      updatedAt: createdAt,
    };
    records.unshift(generateRecord(random, vow, today));
    if (startDate <= historyStartDate) return records;
    termDays = random.nextItem(TERM_LENGTHS);
    startDate = shiftDate(startDate, -termDays);
  }
};

/**
 * Returns at least `yearCount` years of four concurrent vows. Four vows are active on `today`,
 * which has no answer yet. The same options always give the same records.
 */
export const generateHistory = (options: HistoryOptions): VowRecord[] => {
  const random = createRandom(options.seed);
  return SUBJECTS.flatMap((subject) => generateSeries(random, subject, options));
};
