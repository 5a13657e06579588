import { describe, expect, it } from 'vitest';
import { evaluateAwards, getAwardProgress } from '../../../src/domain/awards/evaluateAwards';
import { AWARD_KEYS, type AwardKey, type VowRecord } from '../../../src/domain/schemas';
import { createCravingSession, createNow } from '../../support/builders';
import {
  createEndedRecord,
  createJournalEntries,
  createRecordOnDay,
  createRecords,
  createRiddenOutSessions,
  createUserData,
} from '../../support/unitBuilders';

const findAward = (awardKey: AwardKey, records: VowRecord[]) =>
  evaluateAwards(createUserData(records), createNow()).find((award) => award.awardKey === awardKey);

const createHeldRun = (heldCount: number, termDays: 7 | 30 | 90 = 90) => [
  createEndedRecord({ termDays, days: 'H'.repeat(heldCount) }),
];

const createStreakCase = (length: number) => ({
  below: createHeldRun(length - 1),
  at: createHeldRun(length),
});

const createCravingsInTwoVows = (totalCount: number) => [
  createEndedRecord({ cravingSessions: createRiddenOutSessions(totalCount - 1) }),
  createEndedRecord({ id: 'vow-2', cravingSessions: createRiddenOutSessions(1, 'vow-2') }),
];

const createLinesInTwoVows = (totalCount: number) => [
  createEndedRecord({ journalEntries: createJournalEntries(totalCount - 1) }),
  createEndedRecord({ id: 'vow-2', journalEntries: createJournalEntries(1, 'vow-2') }),
];

const createCompletedVows = (count: number) =>
  createRecords(count, { startDate: '2026-06-01', days: 'HSHS' });

const CASES: Record<AwardKey, { below: VowRecord[]; at: VowRecord[] }> = {
  firstHeldDay: { below: [createEndedRecord({ days: 'S' })], at: createHeldRun(1) },
  streak3: createStreakCase(3),
  streak7: createStreakCase(7),
  streak14: createStreakCase(14),
  streak30: createStreakCase(30),
  streak60: createStreakCase(60),
  streak90: createStreakCase(90),
  firstCraving: {
    below: [createEndedRecord({ cravingSessions: [createCravingSession({ outcome: 'slipped' })] })],
    at: [createEndedRecord({ cravingSessions: createRiddenOutSessions(1) })],
  },
  tenCravings: { below: createCravingsInTwoVows(9), at: createCravingsInTwoVows(10) },
  firstVow: { below: createHeldRun(3, 7), at: [createEndedRecord({ days: 'SSSS' })] },
  completed30: { below: createHeldRun(14, 30), at: createHeldRun(15, 30) },
  completed90: { below: createHeldRun(44), at: createHeldRun(45) },
  noSlips: { below: [createEndedRecord({ days: 'HHHHHHS' })], at: createHeldRun(4, 7) },
  heldAfterSlip: {
    below: [createEndedRecord({ days: 'HS' })],
    at: [createEndedRecord({ days: 'S.H' })],
  },
  sevenJournalLines: { below: createLinesInTwoVows(6), at: createLinesInTwoVows(7) },
  threeVows: { below: createCompletedVows(2), at: createCompletedVows(3) },
};
const CROSS_VOW_KEYS = ['tenCravings', 'sevenJournalLines', 'threeVows'];

it('has sixteen awards', () => {
  expect(AWARD_KEYS).toHaveLength(16);
});

describe.each(AWARD_KEYS)('%s', (awardKey) => {
  it('is locked just below its threshold', () => {
    expect(findAward(awardKey, CASES[awardKey].below)).toBeUndefined();
  });

  it('is earned at its threshold', () => {
    expect(findAward(awardKey, CASES[awardKey].at)).toEqual({
      awardKey,
      vowId: CROSS_VOW_KEYS.includes(awardKey) ? undefined : 'vow-1',
      earnedAt: expect.stringMatching(/^2026-/),
      shown: false,
    });
  });

  it('shows one step to go just below its threshold', () => {
    const data = createUserData(CASES[awardKey].below);
    const { current, target } = getAwardProgress(awardKey, data, createNow());
    expect(target - current).toBe(1);
  });
});

describe('the conditions', () => {
  it('continue a streak across an unanswered day', () => {
    expect(findAward('streak3', [createEndedRecord({ days: 'H.H.H' })])).toBeDefined();
  });

  it('do not add up the streaks of different vows', () => {
    expect(findAward('streak3', createRecords(2, { days: 'HH' }))).toBeUndefined();
  });

  it('do not count a running vow as completed', () => {
    expect(findAward('firstVow', [createRecordOnDay(7, { days: 'HHHHHHH' })])).toBeUndefined();
  });

  it('do not count silence as a vow without slips', () => {
    expect(findAward('noSlips', createHeldRun(3, 7))).toBeUndefined();
  });

  it('do not count a 90-day vow as a 30-day vow', () => {
    expect(findAward('completed30', createHeldRun(90))).toBeUndefined();
  });
});

describe('the earned date', () => {
  it.each([
    ['streak3', [createEndedRecord({ days: 'HHSHHHH' })], '2026-06-06'],
    ['heldAfterSlip', [createEndedRecord({ days: 'HSS.HH' })], '2026-06-05'],
    ['firstVow', createHeldRun(7, 7), '2026-06-07'],
    ['tenCravings', createCravingsInTwoVows(12), '2026-06-09'],
    ['sevenJournalLines', createLinesInTwoVows(8), '2026-06-06'],
  ] as const)('of %s is when it became true, not when it was noticed', (key, records, expected) => {
    expect(findAward(key, [...records])?.earnedAt.slice(0, 10)).toBe(expected);
  });
});
