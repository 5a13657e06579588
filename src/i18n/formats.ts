import {
  getDateParts,
  getTimeParts,
  listWeekdays,
  shiftDate,
  type LocalDate,
  type LocalTime,
} from '../domain/localDate';

export interface FormatPreferences {
  languageTag: string;
  /** Undefined follows the convention of `languageTag`. */
  uses24HourClock: boolean | undefined;
  /** 0 is Sunday. */
  firstWeekday: number;
}

interface WeekdayName {
  /** 0 is Sunday. */
  index: number;
  initial: string;
  name: string;
}

type DateFormat = (date: LocalDate) => string;

export interface Formats {
  /** Monday 11 January */
  formatLongDate: DateFormat;
  /** 11 January */
  formatDayMonth: DateFormat;
  /** 11 Jan */
  formatShortDate: DateFormat;
  /** 11 January 2027 */
  formatFullDate: DateFormat;
  /** Mon, 11 Jan 2027 */
  formatListDate: DateFormat;
  /** January */
  formatMonth: DateFormat;
  formatTime: (time: LocalTime) => string;
  /** The days of the week in display order. */
  weekdays: WeekdayName[];
  uses24HourClock: boolean | undefined;
}

const A_SUNDAY = '2023-01-01';

/** Local dates and times are formatted as UTC, so that no zone can shift them. */
export const createFormats = ({
  languageTag,
  uses24HourClock,
  firstWeekday,
}: FormatPreferences): Formats => {
  const createFormatter = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC', calendar: 'gregory' });
  const createDateFormat = (options: Intl.DateTimeFormatOptions): DateFormat => {
    const formatter = createFormatter(options);
    return (date) => formatter.format(Date.UTC(...getDateParts(date)));
  };

  const hourCycle = uses24HourClock ? 'h23' : 'h12';
  const timeFormatter = createFormatter({
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock === undefined ? undefined : hourCycle,
  });
  const formatWeekdayInitial = createDateFormat({ weekday: 'narrow' });
  const formatWeekdayName = createDateFormat({ weekday: 'long' });

  return {
    formatLongDate: createDateFormat({ weekday: 'long', day: 'numeric', month: 'long' }),
    formatDayMonth: createDateFormat({ day: 'numeric', month: 'long' }),
    formatShortDate: createDateFormat({ day: 'numeric', month: 'short' }),
    formatFullDate: createDateFormat({ day: 'numeric', month: 'long', year: 'numeric' }),
    formatListDate: createDateFormat({
      weekday: 'short',
      day: 'numeric',
      month: 'short',
      year: 'numeric',
    }),
    formatMonth: createDateFormat({ month: 'long' }),
    formatTime: (time) => timeFormatter.format(Date.UTC(2023, 0, 1, ...getTimeParts(time))),
    weekdays: listWeekdays(firstWeekday).map((index) => ({
      index,
      initial: formatWeekdayInitial(shiftDate(A_SUNDAY, index)),
      name: formatWeekdayName(shiftDate(A_SUNDAY, index)),
    })),
    uses24HourClock,
  };
};
