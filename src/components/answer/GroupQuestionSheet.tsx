import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RequestedQuestion } from '../../application/state';
import { useStoreState, useToday } from '../../context/AppContext';
import { useSheet } from '../../context/SheetContext';
import { getDayNumber, isInAnswerWindow } from '../../domain/term';
import { isDayOpen } from '../../domain/vowRecord';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';
import { Sheet } from '../layout/Sheet';
import { VowHeading } from '../vow/VowHeading';
import { DayPrompt } from './DayPrompt';
import { useQuestionText } from './useQuestionText';

/** Asks a grouped notification's question for each of its vows. */
export const GroupQuestionSheet = ({ date, vowIds }: RequestedQuestion): ReactNode => {
  const { t } = useTranslation();
  const { close } = useSheet();
  const records = useStoreState((state) =>
    vowIds.flatMap((vowId) => state.records.get(vowId) ?? []),
  );
  const isAnswerable = isInAnswerWindow(date, useToday());

  return (
    <Sheet eyebrow={t('answer.groupEyebrow')} title={useQuestionText(date)}>
      {isAnswerable ? (
        records.map((record) => (
          <Card key={record.vow.id}>
            <VowHeading
              record={record}
              subtitle={t('common.dayOfTerm', {
                day: getDayNumber(record.vow, date),
                term: record.vow.termDays,
              })}
            />
            {isDayOpen(record, date) ? (
              <DayPrompt record={record} questionDate={date} />
            ) : (
              <DayPrompt record={record} statusDate={date} />
            )}
          </Card>
        ))
      ) : (
        <ThemedText color="textMuted">{t('errors.outsideAnswerWindow')}</ThemedText>
      )}
      <Button label={t('common.done')} variant="secondary" onPress={close} />
    </Sheet>
  );
};
