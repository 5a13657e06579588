import { useTranslation } from 'react-i18next';
import { getVowTitle } from '../../application/vowText';
import { useDependencies } from '../../context/AppContext';
import { useIsInSheet, usePresentSheet } from '../../context/SheetContext';
import { useReportFailure, useShowToast } from '../../context/ToastContext';
import type { LocalDate } from '../../domain/localDate';
import type { DayResult } from '../../domain/schemas';
import { findDayEntry } from '../../domain/vowRecord';
import { AnswerSheet } from './AnswerSheet';

type QuickAnswer = (date: LocalDate, result: DayResult) => Promise<void>;

/** Returns the one-tap answer: it saves, offers the sheet after a slip, and then offers Undo. */
export const useQuickAnswer = (vowId: string): QuickAnswer => {
  const { t } = useTranslation();
  const { store, services } = useDependencies();
  const presentSheet = usePresentSheet();
  const isInSheet = useIsInSheet();
  const reportFailure = useReportFailure();
  const showToast = useShowToast();

  const offerUndo = (date: LocalDate): void => {
    const record = store.getState().records.get(vowId);
    const entry = record && findDayEntry(record, date);
    // In a sheet the toast would cover the next vow's buttons, and the row itself offers Change.
    if (!entry || isInSheet) return;
    showToast({
      tone: 'success',
      message: `${getVowTitle(record.vow)}: ${t(`answer.saved.${entry.result}`)}`,
      action: {
        label: t('common.undo'),
        onPress: () => void reportFailure(store.actions.clearAnswer(vowId, date)),
      },
    });
  };

  return async (date, result) => {
    const source = date < store.getState().now.date ? 'morningPrompt' : 'app';
    if (!(await reportFailure(store.actions.answerDay(vowId, { date, result, source })))) return;
    services.haptics.play(result === 'held' ? 'success' : 'softPulse');
    if (result === 'held') offerUndo(date);
    else presentSheet(<AnswerSheet vowId={vowId} date={date} />, () => offerUndo(date));
  };
};
