import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CurrentPrompt } from '../../../components/answer/CurrentPrompt';
import { Card } from '../../../components/common/Card';
import { StatisticTiles } from '../../../components/common/StatisticTiles';
import { CompanionRemark } from '../../../components/companion/CompanionRemark';
import { TermCalendar } from '../../../components/vow/TermCalendar';
import { useToday } from '../../../context/AppContext';
import type { VowRecord } from '../../../domain/schemas';
import { isDateInTerm } from '../../../domain/term';
import { getVowStats } from '../../../domain/vowStats';
import { useCompanionMessage } from '../../../hooks/useCompanionMessage';
import { StageHero } from './StageHero';

interface Props {
  record: VowRecord;
  isScheduled: boolean;
}

/** The state of a vow that has not ended. */
export const VowProgress = ({ record, isScheduled }: Props): ReactNode => {
  const { t } = useTranslation();
  const today = useToday();
  const scheduledMessage = useCompanionMessage('scheduled');
  const { currentStreak, heldCount, riddenOutCount } = getVowStats(record);
  return (
    <>
      <StageHero record={record} isScheduled={isScheduled} />
      {!isScheduled && (
        <StatisticTiles
          statistics={[
            { label: t('vowDetail.streak'), value: currentStreak },
            { label: t('vowDetail.daysHeld'), value: heldCount },
            { label: t('vowDetail.cravingWins'), value: riddenOutCount },
          ]}
        />
      )}
      <Card>
        {isDateInTerm(record.vow, today) ? (
          <CurrentPrompt record={record} />
        ) : (
          <CompanionRemark stage="spark" message={scheduledMessage} />
        )}
      </Card>
      <TermCalendar record={record} />
    </>
  );
};
