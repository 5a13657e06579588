import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions, useHasPlus, useToday, useVowRecord } from '../../context/AppContext';
import { useShowToast } from '../../context/ToastContext';
import { createDraftFromVow, type VowDraft } from '../../domain/vowDraft';
import type { StackScreenProps } from '../../navigation/types';
import { VowForm } from './components/VowForm';

export const CreateVowScreen = ({
  navigation,
  route,
}: StackScreenProps<'CreateVow'>): ReactNode => {
  const { t } = useTranslation();
  const { createVow } = useActions();
  const showToast = useShowToast();
  const today = useToday();
  const hasPlus = useHasPlus();
  const sourceVow = useVowRecord(route.params?.sourceVowId)?.vow;

  const createInitialDraft = (): VowDraft =>
    sourceVow
      ? {
          ...createDraftFromVow(sourceVow),
          startDate: today,
          checkinTime: hasPlus ? sourceVow.checkinTime : undefined,
        }
      : {
          topic: route.params?.topic ?? 'sweets',
          customTitle: '',
          reason: '',
          termDays: 7,
          startDate: today,
          checkinTime: undefined,
        };

  const saveDraft = async (draft: VowDraft, liftGuard: () => void): Promise<void> => {
    const created = await createVow(draft);
    if (!created.ok) return showToast({ tone: 'error', message: t(`errors.${created.error}`) });
    liftGuard();
    navigation.replace('VowDetail', { vowId: created.value });
  };

  return <VowForm createInitialDraft={createInitialDraft} onSave={saveDraft} />;
};
