import { describe, expect, it } from 'vitest';
import { getWeekday, isLocalDate, listWeekdays } from '../../../src/domain/localDate';
import { convertToEpochMs, createMoment, isTimestamp } from '../../../src/domain/moment';
import { TIME_ZONE, TODAY } from '../../support/builders';

describe('date validation', () => {
  it.each(['2027-01-31', '2028-02-29'])('accepts %s', (text) => {
    expect(isLocalDate(text)).toBe(true);
  });

  it.each(['2027-02-29', '2027-04-31', '2027-13-01', '2027-01-00', '2027-1-1', '11/01/2027'])(
    'rejects %s',
    (text) => {
      expect(isLocalDate(text)).toBe(false);
    },
  );

  it.each(['2027-01-11T10:00:00Z', '2027-01-11T10:00:00.000+01:00', '2027-02-30T10:00:00.000Z'])(
    'rejects the timestamp %s, which would not compare as a string',
    (text) => {
      expect(isTimestamp(text)).toBe(false);
    },
  );
});

describe('weekdays', () => {
  it('numbers Monday as 1', () => {
    expect(getWeekday(TODAY)).toBe(1);
  });

  it("starts the week on the device's first weekday", () => {
    expect(listWeekdays(6)).toEqual([6, 0, 1, 2, 3, 4, 5]);
  });
});

describe('wall-clock times', () => {
  it('reads midnight as 00:00 of the new date', () => {
    const moment = createMoment(Date.parse('2027-01-11T23:00:00Z'), TIME_ZONE);
    expect(moment).toMatchObject({ date: '2027-01-12', time: '00:00' });
  });

  it('moves a time that the clock change skips forward', () => {
    const epochMs = convertToEpochMs('2027-03-28', '02:30', TIME_ZONE);
    expect(epochMs).toBe(Date.parse('2027-03-28T03:30:00+02:00'));
  });

  it('resolves a repeated time to its first occurrence', () => {
    const epochMs = convertToEpochMs('2027-10-31', '02:30', TIME_ZONE);
    expect(epochMs).toBe(Date.parse('2027-10-31T02:30:00+02:00'));
  });
});
