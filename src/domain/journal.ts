import type { LocalDate } from './localDate';
import { getRevisionTimestamp, type Moment } from './moment';
import { fail, succeed, type OperationResult } from './result';
import type { JournalEntry, VowRecord } from './schemas';
import { canAnswerDate } from './term';
import { isWithinLength, MAX_JOURNAL_LENGTH } from './text';
import { removeByDate, upsertByDate } from './vowRecord';

export type JournalError = 'journalTooLong' | 'outsideAnswerWindow';

export const findJournalEntry = (record: VowRecord, date: LocalDate): JournalEntry | undefined =>
  record.journalEntries.find((entry) => entry.date === date);

/**
 * Sets the journal line of `date`; blank `text` deletes it. A new line needs a date in the
 * answer window, whereas an existing line can be edited or deleted at any time.
 */
export const applyJournalLine = (
  record: VowRecord,
  { date, text }: { date: LocalDate; text: string },
  newEntryId: string,
  now: Moment,
): OperationResult<VowRecord, JournalError> => {
  const trimmedText = text.trim();
  const previous = findJournalEntry(record, date);
  if (trimmedText === (previous?.text ?? '')) return succeed(record);
  if (trimmedText === '') {
    return succeed({ ...record, journalEntries: removeByDate(record.journalEntries, date) });
  }
  if (!isWithinLength(trimmedText, MAX_JOURNAL_LENGTH)) return fail('journalTooLong');
  if (!previous && !canAnswerDate(record.vow, date, now.date)) return fail('outsideAnswerWindow');

  const entry: JournalEntry = {
    id: previous?.id ?? newEntryId,
    vowId: record.vow.id,
    date,
    text: trimmedText,
    createdAt: previous?.createdAt ?? now.timestamp,
    updatedAt: getRevisionTimestamp(now, previous?.updatedAt),
  };
  return succeed({ ...record, journalEntries: upsertByDate(record.journalEntries, entry) });
};
