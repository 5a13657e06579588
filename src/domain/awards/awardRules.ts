import { convertToEpochMs, type Moment, type Timestamp } from '../moment';
import type { AwardKey, CravingSession, Settings, TermLength, VowRecord } from '../schemas';
import { getEndDate } from '../term';
import { getVowStats } from '../vowStats';
import { getEndTime, getVowStatus } from '../vowStatus';

export interface AwardContext {
  settings: Settings;
  now: Moment;
}

/** An award that one vow earns, and that follows the records of that vow. */
export interface VowAwardRule {
  scope: 'vow';
  target: number;
  /** Returns how far `record` is toward `target`; the award is earned at `target`. */
  getProgress: (record: VowRecord, context: AwardContext) => number;
  /** Returns when the condition became true for a `record` that reached `target`. */
  getEarnedAt: (record: VowRecord, context: AwardContext) => Timestamp | undefined;
}

/** An award for a count across vows, which stays once earned. */
export interface TotalAwardRule {
  scope: 'total';
  target: number;
  getProgress: (record: VowRecord, context: AwardContext) => number;
  /** Returns the time of each occurrence that `getProgress` counts. */
  listTimestamps: (record: VowRecord, context: AwardContext) => Timestamp[];
}

const getLatest = (timestamps: Timestamp[]): Timestamp =>
  timestamps.reduce((latest, timestamp) => (timestamp > latest ? timestamp : latest));

const countRequiredAnswers = ({ vow }: VowRecord): number => Math.ceil(vow.termDays / 2);

/** A vow is completed when it ended with at least half of its days answered. */
const isCompleted = (record: VowRecord, { settings, now }: AwardContext): boolean =>
  record.dayEntries.length >= countRequiredAnswers(record) &&
  getVowStatus(record, settings, now) === 'ended';

const getCompletedAt = (record: VowRecord, { settings, now }: AwardContext): Timestamp => {
  const endTime = getEndTime(record, settings) ?? '23:59';
  const endedAt = new Date(convertToEpochMs(getEndDate(record.vow), endTime, now.timeZone));
  const requiredEntries = record.dayEntries.slice(0, countRequiredAnswers(record));
  return getLatest([endedAt.toISOString(), ...requiredEntries.map((entry) => entry.answeredAt)]);
};

const findStreakTime = ({ dayEntries }: VowRecord, streakLength: number): Timestamp | undefined => {
  let streakTimestamps: Timestamp[] = [];
  for (const { result, answeredAt } of dayEntries) {
    if (result === 'held') streakTimestamps.push(answeredAt);
    else streakTimestamps = [];
    if (streakTimestamps.length === streakLength) return getLatest(streakTimestamps);
  }
  return undefined;
};

const findHeldAfterSlipTime = ({ dayEntries }: VowRecord): Timestamp | undefined => {
  const slip = dayEntries.find(({ result }) => result === 'slipped');
  const held = slip && dayEntries.find(({ result, date }) => result === 'held' && date > slip.date);
  return slip && held && getLatest([slip.answeredAt, held.answeredAt]);
};

const getSessionEnd = ({ startedAt, durationSec }: CravingSession): Timestamp =>
  new Date(Date.parse(startedAt) + durationSec * 1000).toISOString();

const listRiddenOutTimes = ({ cravingSessions }: VowRecord): Timestamp[] =>
  cravingSessions.filter(({ outcome }) => outcome === 'riddenOut').map(getSessionEnd);

const countRiddenOut = (record: VowRecord): number => getVowStats(record).riddenOutCount;

const createStreakRule = (target: number): VowAwardRule => ({
  scope: 'vow',
  target,
  getProgress: (record) => getVowStats(record).longestStreak,
  getEarnedAt: (record) => findStreakTime(record, target),
});

const createCompletionRule = (matches: (record: VowRecord) => boolean): VowAwardRule => ({
  scope: 'vow',
  target: 1,
  getProgress: (record, context) => Number(matches(record) && isCompleted(record, context)),
  getEarnedAt: getCompletedAt,
});

const createTermRule = (termDays: TermLength): VowAwardRule =>
  createCompletionRule(({ vow }) => vow.termDays === termDays);

export const AWARD_RULES: Record<AwardKey, VowAwardRule | TotalAwardRule> = {
  firstHeldDay: createStreakRule(1),
  streak3: createStreakRule(3),
  streak7: createStreakRule(7),
  streak14: createStreakRule(14),
  streak30: createStreakRule(30),
  streak60: createStreakRule(60),
  streak90: createStreakRule(90),
  firstCraving: {
    scope: 'vow',
    target: 1,
    getProgress: countRiddenOut,
    getEarnedAt: (record) => listRiddenOutTimes(record)[0],
  },
  tenCravings: {
    scope: 'total',
    target: 10,
    getProgress: countRiddenOut,
    listTimestamps: listRiddenOutTimes,
  },
  firstVow: createCompletionRule(() => true),
  completed30: createTermRule(30),
  completed90: createTermRule(90),
  noSlips: createCompletionRule((record) => getVowStats(record).slippedCount === 0),
  heldAfterSlip: {
    scope: 'vow',
    target: 1,
    getProgress: (record) => Number(findHeldAfterSlipTime(record) !== undefined),
    getEarnedAt: findHeldAfterSlipTime,
  },
  sevenJournalLines: {
    scope: 'total',
    target: 7,
    getProgress: ({ journalEntries }) => journalEntries.length,
    listTimestamps: ({ journalEntries }) => journalEntries.map((entry) => entry.createdAt),
  },
  threeVows: {
    scope: 'total',
    target: 3,
    getProgress: (record, context) => Number(isCompleted(record, context)),
    listTimestamps: (record, context) =>
      isCompleted(record, context) ? [getCompletedAt(record, context)] : [],
  },
};
