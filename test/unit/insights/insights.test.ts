import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  countSlipsByTrigger,
  countSlipsByWeekday,
  getTriggerPattern,
  listHistoryDates,
  listHistoryItems,
} from '../../../src/domain/insights';
import { shiftDate } from '../../../src/domain/localDate';
import type { Trigger } from '../../../src/domain/schemas';
import {
  addUtcDays,
  createRecordFromShape,
  PROPERTY_OPTIONS,
  vowShapeArbitrary,
} from '../../support/arbitraries';
import { createDayEntry, createRecord, TODAY, YESTERDAY } from '../../support/builders';
import { createEndedRecord, createRecordOnDay } from '../../support/unitBuilders';

const createSlips = (triggers: (Trigger | undefined)[], vowId = 'vow-1') =>
  createRecord({
    id: vowId,
    dayEntries: triggers.map((trigger, index) =>
      createDayEntry({ vowId, date: shiftDate(TODAY, index), result: 'slipped', trigger }),
    ),
  });

describe('slips by trigger', () => {
  it('add up across vows, with a missing trigger as not given', () => {
    const records = [createSlips(['stress', undefined]), createSlips(['stress', 'other'], 'vow-2')];
    expect(countSlipsByTrigger(records)).toEqual({
      stress: 2,
      company: 0,
      boredom: 0,
      autopilot: 0,
      other: 1,
      notGiven: 1,
    });
  });

  it('ignore held and unanswered days', () => {
    const counts = countSlipsByTrigger([createEndedRecord({ days: 'H..H' })]);
    expect(getTriggerPattern(counts)).toBe('noSlips');
  });

  it.each([
    [['boredom', 'boredom', 'stress'], 'boredom'],
    [['boredom', 'stress'], 'tied'],
    [[undefined], 'notGiven'],
    [[undefined, undefined, 'company'], 'company'],
  ] as const)('read %j as the pattern %s', (triggers, expected) => {
    expect(getTriggerPattern(countSlipsByTrigger([createSlips([...triggers])]))).toBe(expected);
  });
});

describe('slips by weekday', () => {
  it('count the weekday of the slipped date, from Sunday', () => {
    const record = createRecord({ termDays: 14, days: 'SHHHHHSS' });
    expect(countSlipsByWeekday([record])).toEqual([1, 2, 0, 0, 0, 0, 0]);
  });
});

describe('the day history', () => {
  it('leaves out the dates on which no vow ran', () => {
    const records = [createRecord(), createEndedRecord({ id: 'vow-2' })];
    expect(listHistoryDates(records, TODAY).slice(0, 2)).toEqual([TODAY, '2026-06-07']);
  });

  it('lists each past or answered date of any vow once, newest first', () => {
    const shapesArbitrary = fc.array(fc.tuple(vowShapeArbitrary, fc.nat(120)), { maxLength: 5 });
    const property = fc.property(shapesArbitrary, (shapes) => {
      const records = shapes.map(([shape, ageDays], index) =>
        createRecordFromShape(shape, addUtcDays(TODAY, -ageDays), `vow-${index}`),
      );
      const dates = records.flatMap(({ vow, dayEntries }) => [
        ...Array.from({ length: vow.termDays }, (_, index) =>
          addUtcDays(vow.startDate, index),
        ).filter((date) => date <= TODAY),
        ...dayEntries.map(({ date }) => date),
      ]);
      expect(listHistoryDates(records, TODAY)).toEqual([...new Set(dates)].sort().reverse());
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('shows each vow that ran on a date, answered or not', () => {
    const records = [
      createRecordOnDay(2, { days: 'S' }),
      createRecordOnDay(2, { id: 'vow-2' }),
      createRecord({ id: 'vow-3' }),
    ];
    expect(listHistoryItems(records, YESTERDAY)).toMatchObject([
      { vow: { id: 'vow-1' }, entry: { result: 'slipped' } },
      { vow: { id: 'vow-2' }, entry: undefined },
    ]);
  });
});
