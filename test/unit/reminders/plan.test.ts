import { describe, expect, it } from 'vitest';
import { buildReminderPlan } from '../../../src/application/sync/reminderPlan';
import type { Settings, VowRecord } from '../../../src/domain/schemas';
import {
  createNow,
  createRecord,
  createSettings,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from '../../support/builders';
import {
  createEndedRecord,
  createRecordOnDay,
  createRecords,
  createUserData,
} from '../../support/unitBuilders';

const buildPlan = (records: VowRecord[], change: Partial<Settings> = {}, time = '00:00') =>
  buildReminderPlan(
    createUserData(records, { settings: createSettings(change) }),
    createNow(TODAY, time),
  ).entries;

/** Returns today's notifications as "<time> <kind> <date asked about> <vow ids>". */
const describeToday = (...parameters: Parameters<typeof buildPlan>) =>
  buildPlan(...parameters)
    .filter(({ date }) => date === TODAY)
    .map(({ time, payload }) => [time, payload.kind, payload.date, ...payload.vowIds].join(' '));

describe('the default plan', () => {
  it('has one morning and one evening notification for all vows', () => {
    expect(describeToday(createRecords(2))).toEqual([
      `08:00 morning ${TODAY} vow-1 vow-2`,
      `21:00 evening ${TODAY} vow-1 vow-2`,
    ]);
  });

  it('is empty without a running vow', () => {
    expect(buildPlan([createEndedRecord()])).toEqual([]);
  });

  it('covers a 7-day vow from its first morning to the morning after it', () => {
    const ids = buildPlan([createRecord({ startDate: TOMORROW })]).map(({ id }) => id);
    expect([ids.length, ids[0], ids.at(-1)]).toEqual([15, '2027-01-12T08:00', '2027-01-19T08:00']);
  });

  it('asks in the morning only about the vows whose yesterday is open', () => {
    const records = [createRecordOnDay(2, { days: 'H' }), createRecordOnDay(2, { id: 'vow-2' })];
    expect(describeToday(records)[0]).toBe(`08:00 yesterday ${YESTERDAY} vow-2`);
  });

  it('leaves an answered vow out of the evening question', () => {
    const records = [createRecord({ days: 'S' }), createRecord({ id: 'vow-2' })];
    expect(describeToday(records)[1]).toBe(`21:00 evening ${TODAY} vow-2`);
  });

  it('leaves out a time that has passed', () => {
    expect(describeToday([createRecord()], {}, '08:00')).toEqual([`21:00 evening ${TODAY} vow-1`]);
  });

  it('does not repeat a time that passed before the clocks went back', () => {
    const settings = createSettings({ eveningTime: '02:30' });
    const data = createUserData([createRecord({ startDate: '2027-10-28' })], { settings });
    const now = { ...createNow('2027-10-31', '02:10'), timestamp: '2027-10-31T01:10:00.000Z' };
    expect(buildReminderPlan(data, now).entries[0]?.id).toBe('2027-10-31T08:00');
  });
});

describe('the morning after the last day', () => {
  it('asks about an open last day', () => {
    expect(describeToday([createRecordOnDay(8)])).toEqual([`08:00 yesterday ${YESTERDAY} vow-1`]);
  });

  it('announces an unseen summary', () => {
    const records = [createRecordOnDay(8, { days: '......H' })];
    expect(describeToday(records)).toEqual([`08:00 summaryReady ${YESTERDAY} vow-1`]);
  });

  it('is silent once the summary was seen', () => {
    expect(buildPlan([createRecordOnDay(8, { days: '......H', summarySeen: true })])).toEqual([]);
  });

  it('has one notification even if another vow is running', () => {
    const records = [createRecordOnDay(8, { days: '......H' }), createRecord({ id: 'vow-2' })];
    expect(describeToday(records).filter((entry) => entry.startsWith('08:00'))).toHaveLength(1);
  });
});

describe('a check-in time', () => {
  it('before noon asks about the previous date', () => {
    const [first] = describeToday([createRecordOnDay(2)], { eveningTime: '01:00' });
    expect(first).toBe(`01:00 evening ${YESTERDAY} vow-1`);
  });

  it('at noon asks about the same date', () => {
    const [, second] = describeToday([createRecord()], { eveningTime: '12:00' });
    expect(second).toBe(`12:00 evening ${TODAY} vow-1`);
  });

  it('equal to the morning time asks about yesterday once', () => {
    const entries = describeToday([createRecordOnDay(2)], { eveningTime: '08:00' });
    expect(entries).toEqual([`08:00 yesterday ${YESTERDAY} vow-1`]);
  });

  it('of a vow groups it with the vows that share that time', () => {
    const records = [
      createRecord({ checkinTime: '18:00' }),
      createRecord({ id: 'vow-2', checkinTime: '21:00' }),
      createRecord({ id: 'vow-3' }),
    ];
    expect(describeToday(records, { plus: true }, '12:00')).toEqual([
      `18:00 evening ${TODAY} vow-1`,
      `21:00 evening ${TODAY} vow-2 vow-3`,
    ]);
  });
});

describe('an extra reminder', () => {
  it('is sent on a day with an active vow', () => {
    const entries = describeToday([createRecord()], { extraReminders: ['15:00'] });
    expect(entries[1]).toBe(`15:00 extra ${TODAY} vow-1`);
  });

  it('is not sent before a vow starts', () => {
    const records = [createRecord({ startDate: TOMORROW })];
    expect(describeToday(records, { extraReminders: ['15:00'] })).toEqual([]);
  });

  it('is not sent after the last vow ended that evening', () => {
    const records = [createRecordOnDay(7, { days: '......H' })];
    expect(describeToday(records, { extraReminders: ['22:00'] }, '12:00')).toEqual([]);
  });

  it('merges with a notification at the same time', () => {
    expect(describeToday([createRecord()], { extraReminders: ['08:00', '21:00'] })).toEqual(
      describeToday([createRecord()]),
    );
  });
});

describe('a plan that is cut', () => {
  const extraReminders = ['10:00', '11:00', '13:00', '15:00', '17:00', '19:00'];

  it.each([
    { termDays: 90, change: {} },
    { termDays: 90, change: { extraReminders } },
    { termDays: 14, change: { extraReminders } },
  ] as const)('ends with the request to open the app: %j', ({ termDays, change }) => {
    const kinds = buildPlan([createRecord({ termDays })], change).map((item) => item.payload.kind);
    expect([kinds.length, kinds.indexOf('renewal')]).toEqual([60, 59]);
  });

  it('drops later extras before any evening question', () => {
    const entries = buildPlan([createRecord({ termDays: 14 })], { extraReminders });
    expect(entries.filter(({ payload }) => payload.kind === 'evening')).toHaveLength(14);
  });

  it('keeps the extras of the next three days', () => {
    const entries = buildPlan([createRecord({ termDays: 90 })], { extraReminders });
    const extraDates = entries
      .filter((item) => item.payload.kind === 'extra')
      .map((item) => item.date);
    expect([extraDates.length, extraDates.at(-1)]).toEqual([18, '2027-01-13']);
  });
});

describe('the text of the plan', () => {
  const records = [createRecord({ topic: 'custom', customTitle: 'No {{soda}}' })];

  it('names the vow', () => {
    expect(buildPlan(records)[0]?.title).toBe('No {{soda}}');
  });

  it('has no vow name when names are hidden', () => {
    const entries = buildPlan(records, { hideVowNames: true, extraReminders: ['15:00'] });
    expect(JSON.stringify(entries)).not.toContain('soda');
  });

  it("is in the chosen character's voice", () => {
    const [gentle] = buildPlan(records, { character: 'gentle' });
    const [sassy] = buildPlan(records, { character: 'sassy' });
    expect(gentle?.body).not.toBe(sassy?.body);
  });
});
