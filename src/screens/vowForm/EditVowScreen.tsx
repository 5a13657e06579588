import type { ReactNode } from 'react';
import { useActions, useVowRecord } from '../../context/AppContext';
import { useReportFailure } from '../../context/ToastContext';
import { createDraftFromVow, type VowDraft } from '../../domain/vowDraft';
import type { StackScreenProps } from '../../navigation/types';
import { VowForm } from './components/VowForm';

export const EditVowScreen = ({ navigation, route }: StackScreenProps<'EditVow'>): ReactNode => {
  const { editVow } = useActions();
  const reportFailure = useReportFailure();
  const record = useVowRecord(route.params.vowId);
  // The record is gone for the moment between a deletion and the screen closing.
  if (!record) return null;

  const saveDraft = async (draft: VowDraft, liftGuard: () => void): Promise<void> => {
    if (!(await reportFailure(editVow(record.vow.id, draft)))) return;
    liftGuard();
    navigation.goBack();
  };

  return (
    <VowForm
      record={record}
      createInitialDraft={() => createDraftFromVow(record.vow)}
      onSave={saveDraft}
    />
  );
};
