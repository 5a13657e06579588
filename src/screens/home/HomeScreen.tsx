import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItem } from 'react-native';
import {
  selectActiveRecords,
  selectCurrentRecords,
  selectEndedRecords,
} from '../../application/selectors';
import { Section } from '../../components/common/Section';
import { ScreenFrame, useContentStyle } from '../../components/layout/ScreenFrame';
import { useStoreState } from '../../context/AppContext';
import type { VowRecord } from '../../domain/schemas';
import type { VowStatus } from '../../domain/vowStatus';
import { ActiveVowCard } from './components/ActiveVowCard';
import { HomeHeader } from './components/HomeHeader';
import { InactiveVowRow } from './components/InactiveVowRow';
import { NoVowsMessage } from './components/NoVowsMessage';

/** A vow, or without a record the label of its section. */
interface HomeItem {
  key: string;
  status: VowStatus;
  record?: VowRecord;
}

const listSectionItems = (status: VowStatus, records: VowRecord[]): HomeItem[] =>
  records.length === 0
    ? []
    : [
        { key: status, status },
        ...records.map((record) => ({ key: `vow:${record.vow.id}`, status, record })),
      ];

export const HomeScreen = (): ReactNode => {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<HomeItem>>(null);
  useScrollToTop(listRef);
  const currentRecords = useStoreState(selectCurrentRecords);
  const activeRecords = useStoreState(selectActiveRecords);
  const endedRecords = useStoreState(selectEndedRecords);
  const items = [
    ...listSectionItems('active', activeRecords),
    ...listSectionItems(
      'scheduled',
      currentRecords.filter((record) => !activeRecords.includes(record)),
    ),
    ...listSectionItems('ended', [...endedRecords].reverse()),
  ];

  const renderItem: ListRenderItem<HomeItem> = ({ item: { status, record } }) => {
    if (!record) return <Section title={t(`home.sections.${status}`)} />;
    if (status === 'active') return <ActiveVowCard record={record} />;
    return <InactiveVowRow record={record} hasEnded={status === 'ended'} />;
  };

  return (
    <ScreenFrame>
      <FlatList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        contentContainerStyle={useContentStyle()}
        ListHeaderComponent={
          <>
            <HomeHeader hasCreateButton={currentRecords.length > 0} />
            {currentRecords.length === 0 && (
              <NoVowsMessage hasFinishedVows={endedRecords.length > 0} />
            )}
          </>
        }
      />
    </ScreenFrame>
  );
};
