import { useState } from 'react';
import type { DayWriteResult } from '../../application/handlers/dayHandlers';
import { useActions, useServices } from '../../context/AppContext';
import { useSheet } from '../../context/SheetContext';
import { findJournalEntry } from '../../domain/journal';
import type { LocalDate } from '../../domain/localDate';
import type { DayResult, Trigger, VowRecord } from '../../domain/schemas';
import { isWithinLength, MAX_JOURNAL_LENGTH } from '../../domain/text';
import { findDayEntry } from '../../domain/vowRecord';
import { useBusyAction } from '../../hooks/useBusyAction';
import type { ErrorCode } from '../../i18n/locales/en/errors';

interface AnswerValues {
  result: DayResult | undefined;
  trigger: Trigger | undefined;
  journalText: string;
}

interface AnswerForm extends AnswerValues {
  hasChanges: boolean;
  isSaving: boolean;
  error: ErrorCode | undefined;
  setValues: (change: Partial<AnswerValues>) => void;
  save: () => void;
  clear: () => void;
}

export const useAnswerForm = (
  record: VowRecord,
  date: LocalDate,
  initialResult?: DayResult,
): AnswerForm => {
  const { answerDay, clearAnswer } = useActions();
  const { haptics } = useServices();
  const { close } = useSheet();
  const entry = findDayEntry(record, date);
  const storedText = findJournalEntry(record, date)?.text ?? '';
  const [values, replaceValues] = useState<AnswerValues>({
    result: initialResult ?? entry?.result,
    trigger: entry?.trigger,
    journalText: storedText,
  });
  const [error, setError] = useState<ErrorCode>();
  const hasUnsavedText = values.journalText.trim() !== storedText;
  const hasChangedTrigger = values.result === 'slipped' && values.trigger !== entry?.trigger;
  const hasChanges = hasUnsavedText || values.result !== entry?.result || hasChangedTrigger;

  const submit = async (write: Promise<DayWriteResult>, shouldClose: boolean): Promise<boolean> => {
    const written = await write;
    setError(written.ok ? undefined : written.error);
    if (written.ok && shouldClose) close();
    return written.ok;
  };

  const [save, isSaving] = useBusyAction(async () => {
    const { result, trigger, journalText } = values;
    if (!result) return setError('resultRequired');
    if (!isWithinLength(journalText, MAX_JOURNAL_LENGTH)) return;
    const isSaved = await submit(
      answerDay(record.vow.id, { date, result, trigger, journalText }),
      true,
    );
    if (isSaved) haptics.play(result === 'held' ? 'success' : 'softPulse');
  });

  // Clearing keeps the sheet open while it holds typed text, which would otherwise be lost.
  const [clear] = useBusyAction(async () => {
    const isCleared = await submit(clearAnswer(record.vow.id, date), !hasUnsavedText);
    if (isCleared)
      replaceValues((current) => ({ ...current, result: undefined, trigger: undefined }));
  });

  const setValues = (change: Partial<AnswerValues>): void => {
    replaceValues((current) => ({ ...current, ...change }));
    if (change.result) setError(undefined);
  };

  return { ...values, hasChanges, isSaving, error, setValues, save, clear };
};
