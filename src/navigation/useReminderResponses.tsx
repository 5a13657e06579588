import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AnswerSheet } from '../components/answer/AnswerSheet';
import { GroupQuestionSheet } from '../components/answer/GroupQuestionSheet';
import { useActions, useStoreState } from '../context/AppContext';
import { usePresentSheet } from '../context/SheetContext';
import { useShowToast } from '../context/ToastContext';

const NOTICE_TONES = {
  savedHeld: 'success',
  savedSlipped: 'success',
  alreadyAnswered: 'info',
  outsideAnswerWindow: 'info',
  vowNotFound: 'info',
  storageFailed: 'error',
} as const;

/** Shows the outcome of a notification action, and the question that a notification opened. */
export const useReminderResponses = (canOpenQuestion: boolean): void => {
  const { t } = useTranslation();
  const { clearReminderNotice, clearRequestedQuestion } = useActions();
  const presentSheet = usePresentSheet();
  const showToast = useShowToast();
  const notice = useStoreState((state) => state.reminderNotice);
  const question = useStoreState((state) => state.requestedQuestion);

  useEffect(() => {
    if (!notice) return;
    clearReminderNotice();
    showToast({ tone: NOTICE_TONES[notice], message: t(`reminderNotices.${notice}`) });
  }, [notice, clearReminderNotice, showToast, t]);

  useEffect(() => {
    if (!question || !canOpenQuestion) return;
    clearRequestedQuestion();
    const onlyVowId = question.vowIds.length === 1 ? question.vowIds[0] : undefined;
    presentSheet(
      onlyVowId ? (
        <AnswerSheet vowId={onlyVowId} date={question.date} />
      ) : (
        <GroupQuestionSheet {...question} />
      ),
    );
  }, [question, canOpenQuestion, clearRequestedQuestion, presentSheet]);
};
