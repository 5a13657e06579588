import { useState, type ReactNode } from 'react';
import { selectActiveRecords } from '../../application/selectors';
import { useDependencies, useVowRecord } from '../../context/AppContext';
import type { StackScreenProps } from '../../navigation/types';
import { ThemeContext } from '../../theme/ThemeContext';
import { CravingSessionView } from './components/CravingSessionView';
import { VowPicker } from './components/VowPicker';

export const CravingScreen = ({ route }: StackScreenProps<'Craving'>): ReactNode => {
  const { store } = useDependencies();
  // The vows are read once, so that midnight cannot restart a running session.
  const [activeRecords] = useState(() => selectActiveRecords(store.getState()));
  const onlyVowId = activeRecords.length === 1 ? activeRecords[0]?.vow.id : undefined;
  const [vowId, setVowId] = useState(route.params?.vowId ?? onlyVowId);
  const record = useVowRecord(vowId);
  const needsChoice = vowId === undefined && activeRecords.length > 1;

  return (
    <ThemeContext value="dark">
      {needsChoice ? (
        <VowPicker records={activeRecords} onSelect={setVowId} />
      ) : (
        <CravingSessionView record={record} />
      )}
    </ThemeContext>
  );
};
