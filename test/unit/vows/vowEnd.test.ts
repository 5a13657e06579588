import { describe, expect, it } from 'vitest';
import {
  selectActiveRecords,
  selectCurrentRecords,
  selectEndedRecords,
} from '../../../src/application/selectors';
import type { VowRecord } from '../../../src/domain/schemas';
import { buildVowSummary } from '../../../src/domain/summary';
import { getVowStatus } from '../../../src/domain/vowStatus';
import {
  createCravingSession,
  createNow,
  createRecord,
  createSettings,
  TODAY,
  TOMORROW,
} from '../../support/builders';
import { launchApp, restartApp } from '../../support/storeHarness';
import { createEndedRecord, createRecordOnDay } from '../../support/unitBuilders';

const listIds = (records: VowRecord[]) => records.map(({ vow }) => vow.id);

describe('the status of a vow from 11 to 17 January', () => {
  it.each([
    { days: '', date: '2027-01-10', time: '23:59', expected: 'scheduled' },
    { days: '', date: '2027-01-11', time: '00:00', expected: 'active' },
    { days: '......H', date: '2027-01-17', time: '20:59', expected: 'active' },
    { days: '......H', date: '2027-01-17', time: '21:00', expected: 'ended' },
    { days: '......S', date: '2027-01-17', time: '21:00', expected: 'ended' },
    { days: 'HHHHHH.', date: '2027-01-17', time: '23:59', expected: 'active' },
    { days: 'HHHHHH.', date: '2027-01-18', time: '00:00', expected: 'ended' },
  ])('with days $days is $expected on $date at $time', ({ days, date, time, expected }) => {
    const now = createNow(date, time);
    expect(getVowStatus(createRecord({ days }), createSettings(), now)).toBe(expected);
  });

  it('stays active until midnight when the check-in is after midnight', () => {
    const settings = createSettings({ eveningTime: '01:00' });
    const now = createNow('2027-01-17', '23:59');
    expect(getVowStatus(createRecord({ days: '......H' }), settings, now)).toBe('active');
  });

  it('ends at the check-in time of the vow itself with Plus', () => {
    const record = createRecord({ days: '......H', checkinTime: '18:00' });
    const now = createNow('2027-01-17', '18:00');
    expect(getVowStatus(record, createSettings({ plus: true }), now)).toBe('ended');
  });
});

describe('the lists of vows', () => {
  const records = [
    createRecord({ id: 'scheduled', startDate: TOMORROW }),
    createRecord({ id: 'active' }),
    createEndedRecord({ id: 'ended-last', termDays: 90 }),
    createEndedRecord({ id: 'ended-first', startDate: '2026-07-01' }),
  ];

  it('puts scheduled vows after active ones', async () => {
    const app = await launchApp({ records });
    expect(listIds(selectCurrentRecords(app.getState()))).toEqual(['active', 'scheduled']);
  });

  it('leaves scheduled vows out of the active ones', async () => {
    const app = await launchApp({ records });
    expect(listIds(selectActiveRecords(app.getState()))).toEqual(['active']);
  });

  it('orders ended vows by their end, oldest first', async () => {
    const app = await launchApp({ records });
    expect(listIds(selectEndedRecords(app.getState()))).toEqual(['ended-first', 'ended-last']);
  });
});

describe('the summary', () => {
  it('counts the days, the longest streak and the cravings ridden out', () => {
    const cravingSessions = [
      createCravingSession(),
      createCravingSession({ id: 'session-2', outcome: 'abandoned' }),
    ];
    expect(buildVowSummary(createRecord({ days: 'HH.HSHH', cravingSessions }))).toMatchObject({
      heldCount: 5,
      slippedCount: 1,
      unansweredCount: 1,
      longestStreak: 3,
      riddenOutCount: 1,
      stage: 'flicker',
    });
  });

  it.each([
    ['HHHHHHH', 'allHeld'],
    ['HHHH...', 'noSlips'],
    ['HHHHHS.', 'mostlyHeld'],
    ['HHHSSS.', 'mixed'],
    ['HSSS...', 'mixed'],
    ['HHHSSSS', 'mostlySlipped'],
    ['HHH....', 'mostlyUnanswered'],
    ['.......', 'mostlyUnanswered'],
  ])('classifies %s as %s', (days, expected) => {
    expect(buildVowSummary(createRecord({ days })).result).toBe(expected);
  });

  it('is unseen at 00:30 after an unanswered last day, and takes its answer', async () => {
    const records = [createRecord({ days: 'HHHHHH.' })];
    const app = await launchApp({ records, date: '2027-01-18', time: '00:30' });
    expect(selectEndedRecords(app.getState())).toMatchObject([{ vow: { summarySeen: false } }]);

    await app.answerDay('2027-01-17', 'held');
    expect(buildVowSummary(app.getRecord())).toMatchObject({ heldCount: 7, unansweredCount: 0 });
  });

  it('stays seen after a restart', async () => {
    const app = await launchApp({ records: [createEndedRecord()] });
    await app.actions.markSummarySeen('vow-1');
    expect((await restartApp(app)).getRecord().vow.summarySeen).toBe(true);
  });
});

describe('a seen summary becomes unseen when the vow is active again', () => {
  const launchAfterEnd = () =>
    launchApp({
      records: [createRecordOnDay(7, { days: 'HHHHHHH', summarySeen: true })],
      time: '21:30',
    });

  it('after Undo', async () => {
    const app = await launchAfterEnd();
    await app.actions.clearAnswer('vow-1', TODAY);
    expect([app.getStatus(), app.getRecord().vow.summarySeen]).toEqual(['active', false]);
  });

  it('after westward travel', async () => {
    const app = await launchAfterEnd();
    app.clock.setTimeZone('America/New_York');
    await app.actions.activate();
    expect([app.getStatus(), app.getRecord().vow.summarySeen]).toEqual(['active', false]);
  });

  it('after the evening time moves later', async () => {
    const app = await launchAfterEnd();
    await app.actions.updateSettings({ eveningTime: '23:00' });
    expect([app.getStatus(), app.getRecord().vow.summarySeen]).toEqual(['active', false]);
  });
});
