import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/common/Card';
import { ChoiceGroup } from '../../../components/common/ChoiceGroup';
import { FieldError } from '../../../components/common/FieldError';
import { Section } from '../../../components/common/Section';
import { ThemedText } from '../../../components/common/ThemedText';
import { useToday } from '../../../context/AppContext';
import { useFormats } from '../../../context/FormatsContext';
import { shiftDate } from '../../../domain/localDate';
import { TERM_LENGTHS, type VowRecord } from '../../../domain/schemas';
import { findScheduleLock, listStartDates } from '../../../domain/vowDraft';
import { spacing } from '../../../theme/metrics';
import type { VowFormState } from '../hooks/useVowForm';

interface Props {
  form: VowFormState;
  /** The vow being edited. */
  record: VowRecord | undefined;
}

export const ScheduleFields = ({
  form: { draft, updateDraft, getFieldError },
  record,
}: Props): ReactNode => {
  const { t } = useTranslation();
  const { formatLongDate } = useFormats();
  const [today, tomorrow] = listStartDates(useToday());
  const lock = record && findScheduleLock(record, today);
  const startChoices =
    record && lock === 'dayOnePassed'
      ? [{ value: record.vow.startDate, label: formatLongDate(record.vow.startDate) }]
      : [
          { value: today, label: t('common.today') },
          { value: tomorrow, label: t('common.tomorrow') },
        ];
  // A change made before midnight locked the field stays editable, so that it can be reverted.
  const isTermDisabled = lock === 'dayOnePassed' && draft.termDays === record?.vow.termDays;
  const isStartDisabled = lock !== undefined && draft.startDate === record?.vow.startDate;

  return (
    <Section title={t('vowForm.schedule')} footnote={lock && t(`vowForm.locks.${lock}`)}>
      <Card style={styles.card}>
        <ChoiceGroup
          label={t('vowForm.term')}
          appearance="segments"
          choices={TERM_LENGTHS.map((value) => ({
            value,
            label: t('common.dayCount', { count: value }),
          }))}
          selectedValue={draft.termDays}
          isDisabled={isTermDisabled}
          onSelect={(termDays) => updateDraft({ termDays })}
        />
        <FieldError message={getFieldError('termDays')} />
        <ChoiceGroup
          label={t('vowForm.start')}
          appearance="segments"
          choices={startChoices}
          selectedValue={draft.startDate}
          isDisabled={isStartDisabled}
          onSelect={(startDate) => updateDraft({ startDate })}
        />
        <FieldError message={getFieldError('startDate')} />
        <ThemedText variant="caption" color="textMuted" isCentered>
          {t('vowForm.lastDay', {
            date: formatLongDate(shiftDate(draft.startDate, draft.termDays - 1)),
          })}
        </ThemedText>
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
});
