import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isWithinLength, MAX_JOURNAL_LENGTH } from '../../domain/text';
import { TextField } from '../common/TextField';

type Props = Omit<ComponentProps<typeof TextField>, 'label' | 'lengthLimit'>;

export const JournalField = ({ error, ...fieldProps }: Props): ReactNode => {
  const { t } = useTranslation();
  const isTooLong = !isWithinLength(fieldProps.value, MAX_JOURNAL_LENGTH);
  return (
    <TextField
      {...fieldProps}
      label={t('journal.fieldLabel')}
      lengthLimit={MAX_JOURNAL_LENGTH}
      error={isTooLong ? t('errors.journalTooLong') : error}
    />
  );
};
