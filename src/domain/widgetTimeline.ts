import { listPinnedRecords } from './complication';
import { shiftDate, type LocalDate } from './localDate';
import type { VowRecord } from './schemas';
import type { TimelineEntry } from './sharedSnapshot';
import { getEndDate, isDateInTerm } from './term';

const buildTimelineEntry = (records: readonly VowRecord[], date: LocalDate): TimelineEntry => {
  const createEntry = (
    phase: TimelineEntry['phase'],
    candidates: VowRecord[],
  ): TimelineEntry | undefined => {
    const [firstRecord] = candidates;
    if (!firstRecord) return undefined;
    const [complicationRecord = firstRecord] = listPinnedRecords(candidates);
    return {
      date,
      phase,
      widgetVowId: firstRecord.vow.id,
      complicationVowId: complicationRecord.vow.id,
    };
  };
  const activeRecords = records.filter(({ vow }) => isDateInTerm(vow, date));
  const scheduledRecords = records.filter(({ vow }) => vow.startDate > date);
  const unseenRecords = records.filter(({ vow }) => getEndDate(vow) < date && !vow.summarySeen);
  return (
    createEntry('active', activeRecords) ??
    createEntry('scheduled', scheduledRecords) ??
    createEntry('ended', unseenRecords) ?? { date, phase: 'noVow' }
  );
};

/**
 * Returns an entry for `today` and for each later date on which a vow starts or is over.
 * `records` must be in display order, so that the first active one is the widget's vow.
 */
export const buildWidgetTimeline = (
  records: readonly VowRecord[],
  today: LocalDate,
): TimelineEntry[] => {
  const changeDates = records
    .flatMap(({ vow }) => [vow.startDate, shiftDate(getEndDate(vow), 1)])
    .filter((date) => date > today);
  return Array.from(new Set([today, ...changeDates]))
    .sort()
    .map((date) => buildTimelineEntry(records, date));
};
