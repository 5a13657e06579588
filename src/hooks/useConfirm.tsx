import { useTranslation } from 'react-i18next';
import { ConfirmationSheet, type ConfirmationProps } from '../components/layout/ConfirmationSheet';
import { usePresentSheet } from '../context/SheetContext';

export const useConfirm = (): ((props: ConfirmationProps) => void) => {
  const presentSheet = usePresentSheet();
  return (props) => presentSheet(<ConfirmationSheet {...props} />);
};

/** Returns a function that asks before `onDiscard` drops unsaved input. */
export const useConfirmDiscard = (): ((onDiscard: () => void) => void) => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return (onDiscard) =>
    confirm({
      title: t('discard.title'),
      body: t('discard.body'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      onConfirm: onDiscard,
    });
};
