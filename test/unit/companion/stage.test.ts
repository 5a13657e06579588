import { describe, expect, it } from 'vitest';
import { findNextStage, getStage } from '../../../src/domain/stage';
import { createRecord, TODAY } from '../../support/builders';
import { createRecordOnDay } from '../../support/unitBuilders';

describe('the stage', () => {
  it.each([
    [0, 'spark'],
    [2, 'spark'],
    [3, 'flicker'],
    [6, 'flicker'],
    [7, 'flame'],
    [13, 'flame'],
    [14, 'bonfire'],
    [29, 'bonfire'],
    [30, 'beacon'],
    [90, 'beacon'],
  ])('with %i held days is %s', (heldCount, expected) => {
    expect(getStage(createRecord({ termDays: 90, days: 'H'.repeat(heldCount) }))).toBe(expected);
  });

  it('follows the held total, not the streak', () => {
    expect(getStage(createRecord({ days: 'HSHSHS' }))).toBe('flicker');
  });
});

describe('progress to the next stage', () => {
  it('is shown while exactly enough days remain', () => {
    const record = createRecordOnDay(4, { days: 'HHH' });
    expect(findNextStage(record, TODAY)).toEqual({ stage: 'flame', remainingHeldDays: 4 });
  });

  it('counts an open yesterday as a remaining day', () => {
    expect(findNextStage(createRecordOnDay(5, { days: 'HHH' }), TODAY)?.stage).toBe('flame');
  });

  it.each([
    ['a slip', createRecordOnDay(5, { days: 'HSHH' })],
    ['a day that can no longer be answered', createRecordOnDay(5, { days: 'H.HH' })],
  ])('is hidden once %s puts the stage out of reach', (_, record) => {
    expect(findNextStage(record, TODAY)).toBeUndefined();
  });

  it('is hidden for a beacon', () => {
    const record = createRecordOnDay(31, { termDays: 90, days: 'H'.repeat(30) });
    expect(findNextStage(record, TODAY)).toBeUndefined();
  });
});
