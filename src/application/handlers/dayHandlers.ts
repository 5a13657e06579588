import { applyAnswer, applyClearing, type AnswerInput } from '../../domain/answers';
import { applyJournalLine, type JournalError } from '../../domain/journal';
import type { LocalDate } from '../../domain/localDate';
import type { HandlerContext, WriteResult } from '../handlerContext';
import { updateRecord } from '../persistence/commits';

export type DayWriteResult = WriteResult<void, JournalError | 'vowNotFound'>;

interface DayAnswer extends Omit<AnswerInput, 'source'> {
  /** Defaults to `app`. */
  source?: AnswerInput['source'];
  /** Replaces the day's journal line in the same write. Undefined leaves the line as it is. */
  journalText?: string;
}

export interface DayHandlers {
  answerDay(vowId: string, answer: DayAnswer): Promise<DayWriteResult>;
  clearAnswer(vowId: string, date: LocalDate): Promise<DayWriteResult>;
  /** Blank `text` deletes the line. */
  saveJournalLine(vowId: string, date: LocalDate, text: string): Promise<DayWriteResult>;
}

export const createDayHandlers = (context: HandlerContext): DayHandlers => {
  const { createId } = context.services;
  return {
    answerDay: (vowId, { journalText, source = 'app', ...answer }) =>
      updateRecord<JournalError>(context, vowId, (record, now) => {
        const answered = applyAnswer(record, { ...answer, source }, createId(), now);
        if (!answered.ok || journalText === undefined) return answered;
        const line = { date: answer.date, text: journalText };
        return applyJournalLine(answered.value, line, createId(), now);
      }),

    clearAnswer: (vowId, date) =>
      updateRecord(context, vowId, (record, now) => applyClearing(record, date, now)),

    saveJournalLine: (vowId, date, text) =>
      updateRecord(context, vowId, (record, now) =>
        applyJournalLine(record, { date, text }, createId(), now),
      ),
  };
};
