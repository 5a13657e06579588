import { getWeekday } from '../../domain/localDate';
import type { TermDay } from '../../domain/vowStats';

/** Seven cells. A cell outside the term or the month is undefined. */
type CalendarWeek = (TermDay | undefined)[];

export interface CalendarMonth {
  firstDay: TermDay;
  weeks: CalendarWeek[];
}

/** Groups consecutive `days` into months and weeks. `weekdayOrder` lists the weekday of each column. */
export const layOutCalendar = (days: TermDay[], weekdayOrder: number[]): CalendarMonth[] => {
  const months: CalendarMonth[] = [];
  let week: CalendarWeek = [];
  for (const day of days) {
    const columnIndex = weekdayOrder.indexOf(getWeekday(day.date));
    const startsMonth = months.length === 0 || day.date.endsWith('-01');
    if (startsMonth) months.push({ firstDay: day, weeks: [] });
    if (startsMonth || columnIndex === 0) {
      week = weekdayOrder.map(() => undefined);
      months.at(-1)?.weeks.push(week);
    }
    week[columnIndex] = day;
  }
  return months;
};
