import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getVowMessage, getVowTitle } from '../../application/vowText';
import { useCharacter, useVowRecord } from '../../context/AppContext';
import { useSheet } from '../../context/SheetContext';
import type { LocalDate } from '../../domain/localDate';
import { TRIGGERS, type DayResult, type VowRecord } from '../../domain/schemas';
import { getStage } from '../../domain/stage';
import { getDayNumber } from '../../domain/term';
import { findDayEntry } from '../../domain/vowRecord';
import { useConfirmDiscard } from '../../hooks/useConfirm';
import { Button } from '../common/Button';
import { ChoiceGroup } from '../common/ChoiceGroup';
import { FieldError } from '../common/FieldError';
import { Section } from '../common/Section';
import { CompanionRemark } from '../companion/CompanionRemark';
import { JournalField } from '../journal/JournalField';
import { Sheet } from '../layout/Sheet';
import { ResultChoice } from './ResultChoice';
import { useAnswerForm } from './useAnswerForm';
import { useQuestionText } from './useQuestionText';

interface Props {
  vowId: string;
  /** The date that the sheet writes, also after midnight has passed. */
  date: LocalDate;
  initialResult?: DayResult;
}

const AnswerForm = ({
  record,
  date,
  initialResult,
}: Omit<Props, 'vowId'> & { record: VowRecord }): ReactNode => {
  const { t } = useTranslation();
  const { close } = useSheet();
  const character = useCharacter();
  const confirmDiscard = useConfirmDiscard();
  const form = useAnswerForm(record, date, initialResult);
  const { vow } = record;

  return (
    <Sheet
      eyebrow={`${getVowTitle(vow)} · ${t('common.dayNumber', { day: getDayNumber(vow, date) })}`}
      title={useQuestionText(date)}
      onDismissRequest={form.hasChanges ? () => confirmDiscard(close) : undefined}
    >
      <ResultChoice
        selectedResult={form.result}
        onSelect={(result) => form.setValues({ result })}
      />
      {form.result && (
        <CompanionRemark
          stage={getStage(record)}
          face={form.result === 'held' ? 'happy' : undefined}
          message={getVowMessage(character, form.result, vow, date)}
        />
      )}
      {form.result === 'slipped' && (
        <Section title={t('answer.triggerLabel')}>
          <ChoiceGroup
            label={t('answer.triggerLabel')}
            appearance="chips"
            choices={TRIGGERS.map((value) => ({ value, label: t(`triggers.${value}`) }))}
            selectedValue={form.trigger}
            onSelect={(trigger) =>
              form.setValues({ trigger: trigger === form.trigger ? undefined : trigger })
            }
          />
        </Section>
      )}
      <JournalField
        Input={BottomSheetTextInput}
        placeholder={t('answer.journalPlaceholder')}
        value={form.journalText}
        onChangeText={(journalText) => form.setValues({ journalText })}
      />
      <FieldError message={form.error && t(`errors.${form.error}`)} />
      <Button label={t('common.save')} isBusy={form.isSaving} onPress={form.save} />
      {findDayEntry(record, date) && (
        <Button label={t('answer.clear')} variant="plain" onPress={form.clear} />
      )}
    </Sheet>
  );
};

export const AnswerSheet = ({ vowId, ...formProps }: Props): ReactNode => {
  const { t } = useTranslation();
  const record = useVowRecord(vowId);
  if (record) return <AnswerForm record={record} {...formProps} />;
  return <Sheet title={t('errors.vowNotFound')}>{null}</Sheet>;
};
