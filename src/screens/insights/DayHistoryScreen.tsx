import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { selectHistoryDates } from '../../application/selectors';
import { EmptyMessage } from '../../components/common/EmptyMessage';
import { ScreenFrame, useContentStyle } from '../../components/layout/ScreenFrame';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useToday } from '../../context/AppContext';
import { useVowData } from '../../hooks/useVowData';
import { HistoryDay } from './components/HistoryDay';
import { PlusRequiredMessage } from './components/PlusRequiredMessage';

export const DayHistoryScreen = (): ReactNode => {
  const { t } = useTranslation();
  const data = useVowData();
  const today = useToday();
  const dates = useMemo(() => selectHistoryDates(data, today), [data, today]);
  return (
    <ScreenFrame>
      <ScreenHeader title={t('plusFeatures.history.name')} />
      <FlatList
        data={dates.ok ? dates.value : []}
        keyExtractor={(date) => date}
        renderItem={({ item }) => <HistoryDay records={data.records} date={item} />}
        windowSize={7}
        contentContainerStyle={useContentStyle()}
        ListEmptyComponent={
          dates.ok ? (
            <EmptyMessage
              icon="calendar-outline"
              title={t('history.emptyTitle')}
              body={t('history.emptyBody')}
            />
          ) : (
            <PlusRequiredMessage feature="history" />
          )
        }
      />
    </ScreenFrame>
  );
};
