import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions, useStoreState } from '../../context/AppContext';
import { useFormats } from '../../context/FormatsContext';
import { useSheet } from '../../context/SheetContext';
import { useShowToast } from '../../context/ToastContext';
import type { Backup } from '../../domain/backup/parseBackup';
import { createMoment } from '../../domain/moment';
import type { VowRecord } from '../../domain/schemas';
import { listRecords } from '../../domain/vowStatus';
import { useBusyAction } from '../../hooks/useBusyAction';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { ThemedText } from '../common/ThemedText';
import { Sheet } from '../layout/Sheet';

interface Props {
  backup: Backup;
}

/** Shows what a validated file holds, and merges it on confirmation. */
export const ImportSheet = ({ backup }: Props): ReactNode => {
  const { t } = useTranslation();
  const { formatFullDate } = useFormats();
  const { importBackup } = useActions();
  const { close } = useSheet();
  const showToast = useShowToast();
  const [error, setError] = useState<string>();
  const exportDate = useStoreState(
    ({ now }) => createMoment(Date.parse(backup.exportedAt), now.timeZone).date,
  );
  const countItems = (listName: keyof Omit<VowRecord, 'vow'>): string =>
    String(
      listRecords(backup.records).reduce((count, record) => count + record[listName].length, 0),
    );

  const [runImport, isImporting] = useBusyAction(async () => {
    const imported = await importBackup(backup);
    if (!imported.ok) return setError(t(`backup.mergeErrors.${imported.error}`));
    close();
    showToast({ tone: 'success', message: t('backup.imported') });
  });

  return (
    <Sheet
      eyebrow={t('backup.exportedOn', { date: formatFullDate(exportDate) })}
      title={t('backup.importTitle')}
    >
      <RowGroup>
        <ListRow icon="flame" label={t('backup.vows')} value={String(backup.records.size)} />
        <ListRow icon="calendar" label={t('backup.answers')} value={countItems('dayEntries')} />
        <ListRow
          icon="book"
          label={t('backup.journalLines')}
          value={countItems('journalEntries')}
        />
        <ListRow
          icon="leaf"
          label={t('backup.cravingSessions')}
          value={countItems('cravingSessions')}
        />
        <ListRow icon="ribbon" label={t('tabs.Awards')} value={String(backup.awards.length)} />
      </RowGroup>
      {backup.unreadableRecords.length > 0 && (
        <Notice
          icon="warning-outline"
          title={t('backup.skippedTitle', { count: backup.unreadableRecords.length })}
          body={t('backup.skippedBody')}
        />
      )}
      <ThemedText variant="caption" color="textMuted">
        {t('backup.mergeNote')}
      </ThemedText>
      <FieldError message={error} />
      <Button label={t('backup.import')} isBusy={isImporting} onPress={runImport} />
    </Sheet>
  );
};
