import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useImport } from '../../../components/backup/useImport';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/common/Section';
import { useActions } from '../../../context/AppContext';
import { useReportFailure } from '../../../context/ToastContext';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { useConfirm } from '../../../hooks/useConfirm';

export const DataSettings = (): ReactNode => {
  const { t } = useTranslation();
  const { exportData, deleteAllData } = useActions();
  const reportFailure = useReportFailure();
  const confirm = useConfirm();
  const startImport = useImport();
  const [startExport] = useBusyAction(() => reportFailure(exportData()));

  const confirmDeletion = (): void =>
    confirm({
      title: t('settings.deleteAllTitle'),
      body: t('settings.deleteAllBody'),
      confirmLabel: t('settings.deleteAllConfirm'),
      onConfirm: () => reportFailure(deleteAllData()),
    });

  return (
    <Section title={t('settings.data')} footnote={t('settings.dataNote')}>
      <RowGroup>
        <ListRow icon="share-outline" label={t('backup.exportData')} onPress={startExport} />
        <ListRow icon="download-outline" label={t('backup.importData')} onPress={startImport} />
        <ListRow
          icon="trash-outline"
          label={t('settings.deleteAll')}
          isDestructive
          onPress={confirmDeletion}
        />
      </RowGroup>
    </Section>
  );
};
