import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/common/Button';
import { ThemedText } from '../../../components/common/ThemedText';
import { JournalField } from '../../../components/journal/JournalField';
import { useJournalDraft } from '../../../components/journal/useJournalDraft';
import { useToday } from '../../../context/AppContext';
import { useFormats } from '../../../context/FormatsContext';
import { findJournalEntry } from '../../../domain/journal';
import { shiftDate, type LocalDate } from '../../../domain/localDate';
import type { VowRecord } from '../../../domain/schemas';
import { isDateInTerm } from '../../../domain/term';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';

interface Props {
  record: VowRecord;
}

/** Adds the line of today, or of yesterday on the day after the term. */
export const JournalComposer = ({ record }: Props): ReactNode => {
  const { t } = useTranslation();
  const { formatLongDate } = useFormats();
  const today = useToday();
  const { text, error, setText, saveLine } = useJournalDraft(record.vow.id);
  // The date on which typing began, so that midnight does not move the line.
  const [draftDate, setDraftDate] = useState<LocalDate>();
  const date =
    draftDate ??
    [today, shiftDate(today, -1)].find((candidate) => isDateInTerm(record.vow, candidate));
  const hasText = text.trim() !== '';
  useDiscardGuard(hasText);

  const changeText = (nextText: string): void => {
    setText(nextText);
    setDraftDate(nextText === '' ? undefined : date);
  };
  const [save, isSaving] = useBusyAction(async () => {
    if (!date || !(await saveLine(date, text))) return;
    changeText('');
    Keyboard.dismiss();
  });

  const hasLine = date !== undefined && findJournalEntry(record, date) !== undefined;
  if (!date || (hasLine && !draftDate)) return null;
  return (
    <>
      <JournalField
        placeholder={t(date === today ? 'journal.addToday' : 'journal.addYesterday')}
        value={text}
        error={error}
        onChangeText={changeText}
      />
      {hasText && (date !== today || hasLine) && (
        <ThemedText variant="caption" color="textMuted">
          {t(hasLine ? 'journal.replacesDate' : 'journal.savesToDate', {
            date: formatLongDate(date),
          })}
        </ThemedText>
      )}
      {hasText && <Button label={t('journal.saveLine')} isBusy={isSaving} onPress={save} />}
    </>
  );
};
