import { describe, expect, it } from 'vitest';
import { getDayState, getVowStats } from '../../../src/domain/vowStats';
import { createRecord, TODAY, TOMORROW, YESTERDAY } from '../../support/builders';
import { createFailure, launchApp, OK, restartApp } from '../../support/storeHarness';
import { createRecordOnDay } from '../../support/unitBuilders';

const launchOnDayFour = (days = '') => launchApp({ records: [createRecordOnDay(4, { days })] });

describe('answering a day', () => {
  it.each([TODAY, YESTERDAY])('stores the answer for %s across a restart', async (date) => {
    const app = await launchOnDayFour();
    await app.answerDay(date, 'held');
    expect((await restartApp(app)).getRecord().dayEntries).toEqual([
      {
        id: expect.any(String),
        vowId: 'vow-1',
        date,
        result: 'held',
        source: 'app',
        answeredAt: `${TODAY}T11:00:00.000Z`,
      },
    ]);
  });

  it.each(['2027-01-09', TOMORROW])('refuses %s', async (date) => {
    const app = await launchOnDayFour();
    expect(await app.answerDay(date, 'held')).toEqual(createFailure('outsideAnswerWindow'));
  });

  it('refuses yesterday when the vow started today', async () => {
    const app = await launchApp({ records: [createRecord()] });
    expect(await app.answerDay(YESTERDAY, 'held')).toEqual(createFailure('outsideAnswerWindow'));
  });

  it('leaves one entry, and today open, after a double tap on yesterday', async () => {
    const app = await launchOnDayFour();
    await Promise.all([app.answerDay(YESTERDAY, 'held'), app.answerDay(YESTERDAY, 'held')]);
    expect(app.getRecord().dayEntries).toMatchObject([{ date: YESTERDAY }]);
  });

  it('writes the displayed date when midnight has passed', async () => {
    const app = await launchOnDayFour();
    app.clock.setLocalTime(TOMORROW, '00:01');
    await app.answerDay(TODAY, 'held');
    expect(app.getRecord().dayEntries).toMatchObject([{ date: TODAY }]);
  });

  it('refuses a displayed date that left the window at midnight', async () => {
    const app = await launchOnDayFour();
    app.clock.setLocalTime(TOMORROW, '00:01');
    expect(await app.answerDay(YESTERDAY, 'held')).toEqual(createFailure('outsideAnswerWindow'));
  });

  it('keeps the held days and the vow running after a slip', async () => {
    const app = await launchOnDayFour('HHH');
    await app.answerDay(TODAY, 'slipped');
    expect(getVowStats(app.getRecord())).toMatchObject({ currentStreak: 0, heldCount: 3 });
    expect(app.getStatus()).toBe('active');
  });

  it('shows a missed evening as unanswered, not as a slip', async () => {
    const app = await launchOnDayFour('HH');
    expect(getDayState(app.getRecord(), YESTERDAY, TODAY)).toBe('unanswered');
    expect(getVowStats(app.getRecord()).slippedCount).toBe(0);
  });
});

describe('changing an answer', () => {
  it('renews answeredAt and sets editedAt', async () => {
    const app = await launchOnDayFour('..H');
    await app.answerDay(YESTERDAY, 'slipped');
    const { timestamp } = app.getState().now;
    expect(app.getEntry(YESTERDAY)).toMatchObject({ answeredAt: timestamp, editedAt: timestamp });
  });

  it('adds a trigger to a slip', async () => {
    const app = await launchOnDayFour('...S');
    await app.actions.answerDay('vow-1', { date: TODAY, result: 'slipped', trigger: 'stress' });
    expect(app.getEntry(TODAY)?.trigger).toBe('stress');
  });

  it('drops the trigger when Slipped becomes Held', async () => {
    const app = await launchOnDayFour();
    await app.actions.answerDay('vow-1', { date: TODAY, result: 'slipped', trigger: 'stress' });
    await app.actions.answerDay('vow-1', { date: TODAY, result: 'held', trigger: 'stress' });
    expect(app.getEntry(TODAY)).not.toHaveProperty('trigger');
  });
});

describe('clearing an answer', () => {
  it('replaces the entry with the time of the clearing', async () => {
    const app = await launchOnDayFour('...H');
    await app.actions.clearAnswer('vow-1', TODAY);
    expect(app.getRecord()).toMatchObject({
      dayEntries: [],
      clearedAnswers: [{ date: TODAY, clearedAt: app.getState().now.timestamp }],
    });
  });

  it('allows answering the day again', async () => {
    const app = await launchOnDayFour('...H');
    await app.actions.clearAnswer('vow-1', TODAY);
    expect(await app.answerDay(TODAY, 'slipped')).toEqual(OK);
    expect((await restartApp(app)).getEntry(TODAY)?.result).toBe('slipped');
  });

  it('refuses a day before yesterday', async () => {
    const app = await launchOnDayFour('HH');
    const result = await app.actions.clearAnswer('vow-1', '2027-01-09');
    expect(result).toEqual(createFailure('outsideAnswerWindow'));
  });
});

describe('streaks', () => {
  it.each([
    { days: 'H.H', currentStreak: 2, longestStreak: 2 },
    { days: 'HH...', currentStreak: 2, longestStreak: 2 },
    { days: 'H.HHS', currentStreak: 0, longestStreak: 3 },
    { days: 'HHS.H', currentStreak: 1, longestStreak: 2 },
  ])('of $days are $currentStreak now and $longestStreak at most', ({ days, ...expected }) => {
    expect(getVowStats(createRecord({ days }))).toMatchObject(expected);
  });

  it('count an answer for yesterday in date order, not in the order given', async () => {
    const app = await launchOnDayFour('HH.H');
    await app.answerDay(YESTERDAY, 'slipped');
    expect(getVowStats(app.getRecord()).currentStreak).toBe(1);
  });
});
