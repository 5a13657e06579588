import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getVowMessage, getVowTitle } from '../../application/vowText';
import { useCharacter, useToday } from '../../context/AppContext';
import { useFormats } from '../../context/FormatsContext';
import type { VowRecord } from '../../domain/schemas';
import { buildVowSummary, type SummaryResult } from '../../domain/summary';
import { getEndDate, isInAnswerWindow } from '../../domain/term';
import { isDayOpen } from '../../domain/vowRecord';
import { DayPrompt } from '../answer/DayPrompt';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { StatisticTiles } from '../common/StatisticTiles';
import { CompanionPortrait } from '../companion/CompanionPortrait';
import { TermCalendar } from './TermCalendar';
import { useMarkSummarySeen } from './useMarkSummarySeen';

const PRAISED_RESULTS: SummaryResult[] = ['allHeld', 'noSlips', 'mostlyHeld'];

interface Props {
  record: VowRecord;
}

/** The outcome of an ended vow, on the Summary screen and afterwards on Vow Detail. */
export const SummaryReport = ({ record }: Props): ReactNode => {
  const { t } = useTranslation();
  const { formatDayMonth } = useFormats();
  const character = useCharacter();
  const today = useToday();
  const { vow } = record;
  const endDate = getEndDate(vow);
  const summary = buildVowSummary(record);
  const isPraised = PRAISED_RESULTS.includes(summary.result);
  useMarkSummarySeen(vow.id);

  return (
    <>
      {isDayOpen(record, endDate) && isInAnswerWindow(endDate, today) && (
        <Card>
          <DayPrompt record={record} questionDate={endDate} />
        </Card>
      )}
      <CompanionPortrait
        stage={summary.stage}
        face={isPraised ? 'happy' : undefined}
        eyebrow={[
          t('common.dayCount', { count: vow.termDays }),
          t('summary.ended', { date: formatDayMonth(endDate) }),
          t(`stages.${summary.stage}`),
        ].join(' · ')}
        title={getVowTitle(vow)}
        message={getVowMessage(character, `summary.${summary.result}`, vow, endDate)}
      />
      <StatisticTiles
        statistics={[
          { label: t('dayStates.held'), value: summary.heldCount },
          { label: t('dayStates.slipped'), value: summary.slippedCount },
          { label: t('dayStates.unanswered'), value: summary.unansweredCount },
        ]}
      />
      <RowGroup>
        <ListRow
          icon="flame"
          label={t('summary.longestStreak')}
          value={t('common.dayCount', { count: summary.longestStreak })}
        />
        <ListRow
          icon="leaf"
          label={t('summary.cravingsRiddenOut')}
          value={String(summary.riddenOutCount)}
        />
        {summary.topTrigger && (
          <ListRow
            icon="flash"
            label={t('summary.topTrigger')}
            value={t(`triggers.${summary.topTrigger}`)}
          />
        )}
      </RowGroup>
      <TermCalendar record={record} />
    </>
  );
};
