import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/common/Card';
import { ChoiceGroup } from '../../../components/common/ChoiceGroup';
import { FieldError } from '../../../components/common/FieldError';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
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
  const lastDate = formatLongDate(shiftDate(draft.startDate, draft.termDays - 1));
  // A change made before midnight locked its field stays editable, so that it can be reverted.
  const hasStoredStart = draft.startDate === record?.vow.startDate;
  const hasStoredTerm = draft.termDays === record?.vow.termDays;
  const footnote = lock && t(`vowForm.locks.${lock}`);

  if (lock === 'dayOnePassed' && hasStoredStart && hasStoredTerm) {
    return (
      <Section title={t('vowForm.schedule')} footnote={footnote}>
        <RowGroup>
          <ListRow
            icon="hourglass-outline"
            label={t('vowForm.term')}
            value={t('common.dayCount', { count: draft.termDays })}
          />
          <ListRow
            icon="calendar-outline"
            label={t('vowForm.start')}
            value={formatLongDate(draft.startDate)}
          />
        </RowGroup>
      </Section>
    );
  }

  const startChoices =
    record && lock === 'dayOnePassed'
      ? [{ value: record.vow.startDate, label: formatLongDate(record.vow.startDate) }]
      : [
          { value: today, label: t('common.today') },
          { value: tomorrow, label: t('common.tomorrow') },
        ];
  return (
    <Section title={t('vowForm.schedule')} footnote={footnote}>
      <Card style={styles.card}>
        <ChoiceGroup
          label={t('vowForm.term')}
          appearance="segments"
          choices={TERM_LENGTHS.map((value) => ({
            value,
            label: t('common.dayCount', { count: value }),
          }))}
          selectedValue={draft.termDays}

          onSelect={(termDays) => updateDraft({ termDays })}
        />
        <FieldError message={getFieldError('termDays')} />
        <ChoiceGroup
          label={t('vowForm.start')}
          appearance="segments"
          choices={startChoices}
          selectedValue={draft.startDate}
          isDisabled={lock !== undefined && hasStoredStart}
          onSelect={(startDate) => updateDraft({ startDate })}
        />
        <FieldError message={getFieldError('startDate')} />
        <ThemedText variant="caption" color="textMuted" isCentered>
          {t('vowForm.lastDay', { date: lastDate })}
        </ThemedText>
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
});
