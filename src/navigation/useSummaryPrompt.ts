import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { AppStore } from '../application/createAppStore';
import { selectEndedRecords } from '../application/selectors';
import { useDependencies, useStoreState } from '../context/AppContext';

const listUnseenVowIds = (store: AppStore): string[] =>
  selectEndedRecords(store.getState())
    .filter(({ vow }) => !vow.summarySeen)
    .map(({ vow }) => vow.id);

/** Opens the summaries that were unseen at launch or on return to the foreground, oldest first. */
export const useSummaryPrompt = (isAllowed: boolean): void => {
  const { store } = useDependencies();
  const navigation = useNavigation();
  const activationCount = useStoreState((state) => state.activationCount);
  const queuedVowIds = useRef<string[]>([]);

  useEffect(() => {
    if (activationCount > 0) queuedVowIds.current = listUnseenVowIds(store);
  }, [activationCount, store]);

  useEffect(() => {
    if (!isAllowed || queuedVowIds.current.length === 0) return;
    const [vowId, ...remainingIds] = listUnseenVowIds(store).filter((id) =>
      queuedVowIds.current.includes(id),
    );
    queuedVowIds.current = remainingIds;
    if (vowId) navigation.navigate('VowSummary', { vowId });
  }, [activationCount, isAllowed, navigation, store]);
};
