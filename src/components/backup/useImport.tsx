import { useTranslation } from 'react-i18next';
import { useActions } from '../../context/AppContext';
import { usePresentSheet } from '../../context/SheetContext';
import { useBusyAction } from '../../hooks/useBusyAction';
import { MessageSheet } from '../layout/MessageSheet';
import { ImportSheet } from './ImportSheet';

/** Returns a function that picks a file, and shows its contents or why it cannot be imported. */
export const useImport = (): (() => void) => {
  const { t } = useTranslation();
  const { pickBackup } = useActions();
  const presentSheet = usePresentSheet();

  const [startImport] = useBusyAction(async () => {
    const backup = await pickBackup();
    if (backup.ok) return presentSheet(<ImportSheet backup={backup.value} />);

    const { error } = backup;
    if (error.cause === 'cancelled') return;
    const explanation =
      error.cause === 'invalidField'
        ? t('backup.invalidField', { path: error.path })
        : t(`backup.fileErrors.${error.cause}`);
    presentSheet(
      <MessageSheet
        title={t('backup.refusedTitle')}
        paragraphs={[explanation, t('backup.nothingChanged')]}
      />,
    );
  });
  return startImport;
};
