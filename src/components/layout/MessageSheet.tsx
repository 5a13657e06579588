import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheet } from '../../context/SheetContext';
import { Button } from '../common/Button';
import { ThemedText } from '../common/ThemedText';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  paragraphs: string[];
}

export const MessageSheet = ({ title, paragraphs }: Props): ReactNode => {
  const { t } = useTranslation();
  const { close } = useSheet();
  return (
    <Sheet title={title}>
      {paragraphs.map((paragraph) => (
        <ThemedText key={paragraph} color="textMuted">
          {paragraph}
        </ThemedText>
      ))}
      <Button label={t('common.ok')} variant="secondary" onPress={close} />
    </Sheet>
  );
};
