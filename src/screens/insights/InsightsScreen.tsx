import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { selectSlipsByWeekday } from '../../application/selectors';
import { EmptyMessage } from '../../components/common/EmptyMessage';
import { PlusRow } from '../../components/common/PlusRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/common/Section';
import { CompanionHero } from '../../components/companion/CompanionHero';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TabHeader } from '../../components/layout/TabHeader';
import { countSlipsByTrigger, getTriggerPattern } from '../../domain/insights';
import { listRecords } from '../../domain/vowStatus';
import { useCompanionMessage } from '../../hooks/useCompanionMessage';
import { useVowData } from '../../hooks/useVowData';
import { TriggerChart } from './components/TriggerChart';
import { WeekdayChart } from './components/WeekdayChart';

export const InsightsScreen = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const data = useVowData();
  const triggerCounts = countSlipsByTrigger(listRecords(data.records));
  const weekdayCounts = selectSlipsByWeekday(data);
  const pattern = getTriggerPattern(triggerCounts);
  const hasSlips = pattern !== 'noSlips';

  return (
    <ScrollScreen>
      <TabHeader eyebrow={t('insights.eyebrow')} title={t('tabs.Insights')} />
      <CompanionHero stage="flame" message={useCompanionMessage(`insight.${pattern}`)} />
      {hasSlips ? (
        <Section title={t('insights.byTrigger')}>
          <TriggerChart counts={triggerCounts} />
        </Section>
      ) : (
        <EmptyMessage
          icon="stats-chart-outline"
          title={t('insights.emptyTitle')}
          body={t('insights.emptyBody')}
        />
      )}
      {hasSlips && weekdayCounts.ok && (
        <Section title={t('plusFeatures.weekdays.name')}>
          <WeekdayChart counts={weekdayCounts.value} />
        </Section>
      )}
      <Section title={t('insights.lookCloser')}>
        <RowGroup>
          {!weekdayCounts.ok && (
            <PlusRow
              icon="bar-chart-outline"
              label={t('plusFeatures.weekdays.name')}
              description={t('plusFeatures.weekdays.description')}
            />
          )}
          <PlusRow
            icon="calendar-outline"
            label={t('plusFeatures.history.name')}
            description={t('plusFeatures.history.description')}
            onPress={() => navigation.navigate('DayHistory')}
          />
          <PlusRow
            icon="book-outline"
            label={t('plusFeatures.journal.name')}
            description={t('plusFeatures.journal.description')}
            onPress={() => navigation.navigate('Journal')}
          />
        </RowGroup>
      </Section>
    </ScrollScreen>
  );
};
