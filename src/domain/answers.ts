import type { LocalDate } from './localDate';
import { getRevisionTimestamp, type Moment, type Timestamp } from './moment';
import { fail, succeed, type OperationResult } from './result';
import type { ClearedAnswer, DayEntry, DayResult, Trigger, VowRecord } from './schemas';
import { canAnswerDate } from './term';
import { compareStrings } from './text';
import { findDayEntry, removeByDate, upsertByDate } from './vowRecord';

export interface AnswerInput {
  date: LocalDate;
  result: DayResult;
  trigger?: Trigger;
  source: 'app' | 'morningPrompt';
}

export type AnswerError = 'outsideAnswerWindow';

/** The stored state of one date: an answer, or the tombstone of a cleared answer. */
export type AnswerRevision = DayEntry | ClearedAnswer;

const isDayEntry = (revision: AnswerRevision): revision is DayEntry => 'result' in revision;

export const findRevision = (record: VowRecord, date: LocalDate): AnswerRevision | undefined =>
  findDayEntry(record, date) ?? record.clearedAnswers.find((cleared) => cleared.date === date);

export const getRevisionTime = (revision: AnswerRevision): Timestamp =>
  isDayEntry(revision) ? revision.answeredAt : revision.clearedAt;

const getTiePriority = (revision: AnswerRevision): number => {
  if (!isDayEntry(revision)) return 0;
  return revision.result === 'held' ? 1 : 2;
};

const getRevisionId = (revision: AnswerRevision): string =>
  isDayEntry(revision) ? revision.id : '';

/** A total order, so that a merge gives one result for any order of its inputs. */
const compareRevisions = (left: AnswerRevision, right: AnswerRevision): number =>
  compareStrings(getRevisionTime(left), getRevisionTime(right)) ||
  getTiePriority(left) - getTiePriority(right) ||
  compareStrings(getRevisionId(left), getRevisionId(right));

const putRevision = (record: VowRecord, revision: AnswerRevision): VowRecord =>
  isDayEntry(revision)
    ? {
        ...record,
        dayEntries: upsertByDate(record.dayEntries, revision),
        clearedAnswers: removeByDate(record.clearedAnswers, revision.date),
      }
    : {
        ...record,
        dayEntries: removeByDate(record.dayEntries, revision.date),
        clearedAnswers: upsertByDate(record.clearedAnswers, revision),
      };

const getNextRevisionTime = (record: VowRecord, date: LocalDate, now: Moment): Timestamp => {
  const previous = findRevision(record, date);
  return getRevisionTimestamp(now, previous && getRevisionTime(previous));
};

/** Applies last-write-wins. Returns `record` itself if the stored revision wins. */
export const mergeRevision = (record: VowRecord, revision: AnswerRevision): VowRecord => {
  const stored = findRevision(record, revision.date);
  return stored && compareRevisions(stored, revision) >= 0 ? record : putRevision(record, revision);
};

/** Applies an answer given in the app, which replaces the stored answer whatever its timestamp. */
export const applyAnswer = (
  record: VowRecord,
  { date, result, trigger, source }: AnswerInput,
  newEntryId: string,
  now: Moment,
): OperationResult<VowRecord, AnswerError> => {
  if (!canAnswerDate(record.vow, date, now.date)) return fail('outsideAnswerWindow');

  const previous = findDayEntry(record, date);
  const answeredAt = getNextRevisionTime(record, date, now);
  const entry: DayEntry = {
    id: previous?.id ?? newEntryId,
    vowId: record.vow.id,
    date,
    result,
    source,
    answeredAt,
  };
  if (result === 'slipped' && trigger) entry.trigger = trigger;
  if (previous) entry.editedAt = answeredAt;
  return succeed(putRevision(record, entry));
};

export const applyClearing = (
  record: VowRecord,
  date: LocalDate,
  now: Moment,
): OperationResult<VowRecord, AnswerError> => {
  if (!canAnswerDate(record.vow, date, now.date)) return fail('outsideAnswerWindow');

  const clearedAt = getNextRevisionTime(record, date, now);
  return succeed(putRevision(record, { vowId: record.vow.id, date, clearedAt }));
};
