import { shiftDate, type LocalDate } from '../../src/domain/localDate';
import { convertToEpochMs, type Moment } from '../../src/domain/moment';
import type { DayEntry, Trigger, Vow, VowRecord } from '../../src/domain/schemas';

const TRIGGER_CYCLE: Trigger[] = ['stress', 'company', 'stress', 'boredom', 'stress', 'autopilot'];

export interface SampleVow extends Partial<Vow> {
  id: string;
  topic: Vow['topic'];
  termDays: Vow['termDays'];
  /** One character per day from day 1: `H` held, `S` slipped, `.` unanswered. */
  days: string;
  /** The start relative to today. By default the days end yesterday. */
  startOffset?: number;
  /** The journal lines by day number. */
  lines?: Record<number, string>;
  cravingWinCount?: number;
}

export const buildSampleRecord = (sample: SampleVow, now: Moment): VowRecord => {
  const {
    days,
    startOffset = -days.length,
    lines = {},
    cravingWinCount = 0,
    ...vowFields
  } = sample;
  const vowId = vowFields.id;
  const startDate = shiftDate(now.date, startOffset);
  const getTimestamp = (date: LocalDate): string =>
    new Date(
      Math.min(convertToEpochMs(date, '20:00', now.timeZone), Date.parse(now.timestamp)),
    ).toISOString();
  const createdAt = getTimestamp(shiftDate(startDate, -1));

  const dayEntries = Array.from(days).flatMap((symbol, offset): DayEntry[] => {
    if (symbol === '.') return [];
    const date = shiftDate(startDate, offset);
    const entry = {
      id: `${vowId}-day-${offset}`,
      vowId,
      date,
      source: 'app',
      answeredAt: getTimestamp(date),
    } as const;
    if (symbol === 'H') return [{ ...entry, result: 'held' }];
    return [{ ...entry, result: 'slipped', trigger: TRIGGER_CYCLE[offset % TRIGGER_CYCLE.length] }];
  });

  return {
    vow: {
      reason: '',
      startDate,
      summarySeen: false,
      complicationPinned: false,
      createdAt,
      updatedAt: createdAt,
      ...vowFields,
    },
    dayEntries,
    clearedAnswers: [],
    journalEntries: Object.entries(lines).map(([dayNumber, text]) => {
      const date = shiftDate(startDate, Number(dayNumber) - 1);
      return {
        id: `${vowId}-line-${dayNumber}`,
        vowId,
        date,
        text,
        createdAt: getTimestamp(date),
        updatedAt: getTimestamp(date),
      };
    }),
    cravingSessions: Array.from({ length: cravingWinCount }, (_, offset) => ({
      id: `${vowId}-craving-${offset}`,
      vowId,
      startedAt: getTimestamp(shiftDate(startDate, offset)),
      durationSec: 180,
      outcome: 'riddenOut',
      device: 'phone',
    })),
  };
};
