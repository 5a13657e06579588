import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { selectJournalMatches } from '../../application/selectors';
import { getVowTitle } from '../../application/vowText';
import { EmptyMessage } from '../../components/common/EmptyMessage';
import { Section } from '../../components/common/Section';
import { JournalLine } from '../../components/journal/JournalLine';
import { ScreenFrame, useContentStyle } from '../../components/layout/ScreenFrame';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useFormats } from '../../context/FormatsContext';
import { useVowData } from '../../hooks/useVowData';
import { PlusRequiredMessage } from './components/PlusRequiredMessage';
import { SearchField } from './components/SearchField';

export const JournalScreen = (): ReactNode => {
  const { t } = useTranslation();
  const { formatFullDate } = useFormats();
  const data = useVowData();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(() => selectJournalMatches(data, deferredQuery), [data, deferredQuery]);
  const items = matches.ok ? matches.value : [];
  const emptyVariant = deferredQuery.trim() === '' ? 'noLines' : 'noMatches';

  return (
    <ScreenFrame>
      <ScreenHeader title={t('journal.title')} />
      {matches.ok && <SearchField query={query} onChangeQuery={setQuery} />}
      <FlatList
        data={items}
        keyExtractor={({ entry }) => `${entry.vowId}:${entry.date}`}
        renderItem={({ item: { vow, entry } }) => (
          <JournalLine
            entry={entry}
            caption={`${getVowTitle(vow)} · ${formatFullDate(entry.date)}`}
          />
        )}
        windowSize={7}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={useContentStyle()}
        ListHeaderComponent={
          items.length > 0 ? (
            <Section title={t('journal.lineCount', { count: items.length })} />
          ) : undefined
        }
        ListEmptyComponent={
          matches.ok ? (
            <EmptyMessage
              icon="book-outline"
              title={t(`journal.${emptyVariant}.title`)}
              body={t(`journal.${emptyVariant}.body`)}
            />
          ) : (
            <PlusRequiredMessage feature="journal" />
          )
        }
      />
    </ScreenFrame>
  );
};
