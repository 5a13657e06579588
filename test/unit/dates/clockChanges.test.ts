import { describe, expect, it } from 'vitest';
import { shiftDate } from '../../../src/domain/localDate';
import { getDayNumber } from '../../../src/domain/term';
import { isDayOpen } from '../../../src/domain/vowRecord';
import { getDayState, getVowStats, listTermDays } from '../../../src/domain/vowStats';
import { createRecord, TODAY, TOMORROW, YESTERDAY } from '../../support/builders';
import { createFailure, launchApp, OK, restartApp } from '../../support/storeHarness';
import { createRecordOnDay } from '../../support/unitBuilders';

describe('the current date', () => {
  it('advances at midnight without a restart', async () => {
    const app = await launchApp({ time: '23:59' });
    app.clock.advance(60_000);
    await app.actions.refresh();
    expect(app.getState().now.date).toBe(TOMORROW);
  });

  it('is the next day, with yesterday open, after a night in the background', async () => {
    const app = await launchApp({ records: [createRecord()], time: '23:50' });
    app.actions.deactivate();
    await app.resumeAt(TOMORROW, '07:00');

    expect(getDayNumber(app.getRecord().vow, app.getState().now.date)).toBe(2);
    expect(isDayOpen(app.getRecord(), TODAY)).toBe(true);
  });

  it('follows a change of time zone', async () => {
    const app = await launchApp({ time: '20:00' });
    app.clock.setTimeZone('Pacific/Auckland');
    await app.actions.refresh();
    expect(app.getState().now.date).toBe(TOMORROW);
  });
});

describe('daylight saving time', () => {
  it('gives a 7-day vow across the autumn change seven distinct cells', () => {
    const days = listTermDays(createRecord({ startDate: '2027-10-28' }), '2027-10-28');
    expect(days.map(({ date }) => date.slice(5)).join(' ')).toBe(
      '10-28 10-29 10-30 10-31 11-01 11-02 11-03',
    );
  });

  it('takes the 23-hour day for yesterday at 00:30 after it', async () => {
    const records = [createRecord({ startDate: '2027-03-26' })];
    const app = await launchApp({ records, date: '2027-03-29', time: '00:30' });

    expect(await app.answerDay('2027-03-28', 'held')).toEqual(OK);
    expect(await app.answerDay('2027-03-27', 'held')).toEqual(createFailure('outsideAnswerWindow'));
  });
});

describe('in New York', () => {
  const timeZone = 'America/New_York';

  it('stores an answer at 20:25 under the local date, not the UTC date', async () => {
    const app = await launchApp({ records: [createRecord()], time: '20:25', timeZone });
    await app.answerDay(app.getState().now.date, 'held');

    expect(app.getRecord().dayEntries).toMatchObject([
      { date: TODAY, answeredAt: '2027-01-12T01:25:00.000Z' },
    ]);
  });

  it('reaches a streak of 90 with an answer every evening', async () => {
    const app = await launchApp({ records: [createRecord({ termDays: 90 })], timeZone });
    for (let offset = 0; offset < 90; offset += 1) {
      await app.resumeAt(shiftDate(TODAY, offset), '21:05');
      await app.answerDay(app.getState().now.date, 'held');
    }
    expect(getVowStats(app.getRecord()).currentStreak).toBe(90);
  });
});

describe('after answering in Singapore and landing in Los Angeles on the previous date', () => {
  const travelWestward = async (startDate: string) => {
    const records = [createRecord({ startDate })];
    const app = await launchApp({
      records,
      date: TOMORROW,
      time: '09:00',
      timeZone: 'Asia/Singapore',
    });
    await app.answerDay(TOMORROW, 'held');
    app.clock.setTimeZone('America/Los_Angeles');
    return restartApp(app);
  };

  it('keeps the entry, once', async () => {
    const app = await travelWestward(YESTERDAY);
    expect(app.getState().now).toMatchObject({ date: TODAY, time: '17:00' });
    expect(app.getRecord().dayEntries).toMatchObject([{ date: TOMORROW, result: 'held' }]);
  });

  it('shows the day as held, not as future', async () => {
    const app = await travelWestward(YESTERDAY);
    expect(getDayState(app.getRecord(), TOMORROW, TODAY)).toBe('held');
  });

  it('does not show a vow with an entry as unstarted', async () => {
    const app = await travelWestward(TOMORROW);
    expect(app.getStatus()).toBe('active');
    expect(getDayNumber(app.getRecord().vow, TODAY)).toBe(1);
  });

  it('allows editing the entry once its date arrives', async () => {
    const app = await travelWestward(YESTERDAY);
    expect(await app.answerDay(TOMORROW, 'slipped')).toEqual(createFailure('outsideAnswerWindow'));
    await app.resumeAt(TOMORROW, '00:00');
    expect(await app.answerDay(TOMORROW, 'slipped')).toEqual(OK);
  });
});

describe('setting the clock', () => {
  it.each(['2020-01-01', '2035-01-01'])('to %s deletes no entry', async (date) => {
    const record = createRecordOnDay(4, { days: 'HS.H' });
    const app = await launchApp({ records: [record] });
    await app.resumeAt(date, '12:00');
    expect((await restartApp(app)).getRecord()).toEqual(record);
  });

  it('back does not stop an edit from replacing an answer with a later timestamp', async () => {
    const app = await launchApp({ records: [createRecord()], time: '22:00' });
    await app.answerDay(TODAY, 'slipped');
    await app.resumeAt(TODAY, '08:00');
    await app.answerDay(TODAY, 'held');

    expect(app.getEntry(TODAY)).toMatchObject({
      result: 'held',
      answeredAt: `${TODAY}T21:00:00.001Z`,
    });
  });
});
