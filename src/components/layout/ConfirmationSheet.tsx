import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheet } from '../../context/SheetContext';
import { Button } from '../common/Button';
import { ThemedText } from '../common/ThemedText';
import { Sheet } from './Sheet';

export interface ConfirmationProps {
  title: string;
  eyebrow?: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => unknown;
}

/** Asks before a destructive action. */
export const ConfirmationSheet = ({
  title,
  eyebrow,
  body,
  confirmLabel,
  cancelLabel,
  onConfirm,
}: ConfirmationProps): ReactNode => {
  const { t } = useTranslation();
  const { close } = useSheet();
  const confirm = (): void => {
    close();
    onConfirm();
  };
  return (
    <Sheet title={title} eyebrow={eyebrow}>
      <ThemedText color="textMuted">{body}</ThemedText>
      <Button label={confirmLabel} variant="destructive" onPress={confirm} />
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={close} />
    </Sheet>
  );
};
