import { describe, expect, it } from 'vitest';
import { layOutCalendar } from '../../../src/components/vow/calendarLayout';
import { listTermDays } from '../../../src/domain/vowStats';
import { createFormats } from '../../../src/i18n/formats';
import { createRecord } from '../../support/builders';

const listDayNumbers = (startDate: string, firstWeekday: number) => {
  const { weekdays } = createFormats({ languageTag: 'en-GB', uses24HourClock: true, firstWeekday });
  const months = layOutCalendar(
    listTermDays(createRecord({ startDate }), startDate),
    weekdays.map(({ index }) => index),
  );
  return months.map(({ weeks }) =>
    weeks.map((week) => week.map((day) => day?.date.slice(8) ?? '--').join(' ')),
  );
};

describe('calendar layout', () => {
  it('fills one row when the term starts on the first weekday', () => {
    expect(listDayNumbers('2027-01-11', 1)).toEqual([['11 12 13 14 15 16 17']]);
  });

  it('follows a week that starts on Sunday', () => {
    expect(listDayNumbers('2027-01-11', 0)).toEqual([
      ['-- 11 12 13 14 15 16', '17 -- -- -- -- -- --'],
    ]);
  });

  it('has seven distinct cells across a month end and a clock change', () => {
    expect(listDayNumbers('2027-10-28', 1)).toEqual([
      ['-- -- -- 28 29 30 31'],
      ['01 02 03 -- -- -- --'],
    ]);
  });
});
