import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../context/FormatsContext';
import { useSheet } from '../../context/SheetContext';
import type { JournalEntry } from '../../domain/schemas';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useConfirm, useConfirmDiscard } from '../../hooks/useConfirm';
import { Button } from '../common/Button';
import { Sheet } from '../layout/Sheet';
import { JournalField } from './JournalField';
import { useJournalDraft } from './useJournalDraft';

interface Props {
  entry: JournalEntry;
}

/** Edits or deletes one journal line. */
export const JournalLineSheet = ({ entry }: Props): ReactNode => {
  const { t } = useTranslation();
  const { formatLongDate } = useFormats();
  const { close } = useSheet();
  const confirm = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const { text, error, setText, saveLine } = useJournalDraft(entry.vowId, entry.text);

  const saveAndClose = async (lineText: string): Promise<void> => {
    if (await saveLine(entry.date, lineText)) close();
  };
  const confirmDeletion = (): void =>
    confirm({
      title: t('journal.deleteTitle'),
      body: t('journal.deleteBody'),
      confirmLabel: t('common.delete'),
      onConfirm: () => saveAndClose(''),
    });
  const [save, isSaving] = useBusyAction(async () =>
    text.trim() === '' ? confirmDeletion() : saveAndClose(text),
  );

  return (
    <Sheet
      eyebrow={formatLongDate(entry.date)}
      title={t('journal.editTitle')}
      onDismissRequest={text.trim() === entry.text ? undefined : () => confirmDiscard(close)}
    >
      <JournalField
        Input={BottomSheetTextInput}
        value={text}
        error={error}
        onChangeText={setText}
      />
      <Button label={t('common.save')} isBusy={isSaving} onPress={save} />
      <Button label={t('journal.delete')} variant="plainDestructive" onPress={confirmDeletion} />
    </Sheet>
  );
};
