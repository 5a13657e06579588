import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Button } from '../../../components/common/Button';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import type { VowRecord } from '../../../domain/schemas';
import type { VowDraft } from '../../../domain/vowDraft';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { useDeleteVow } from '../../../hooks/useDeleteVow';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useVowForm } from '../hooks/useVowForm';
import { CheckinField } from './CheckinField';
import { ScheduleFields } from './ScheduleFields';
import { TopicFields } from './TopicFields';

interface Props {
  /** The vow being edited. Undefined creates one. */
  record?: VowRecord;
  createInitialDraft: () => VowDraft;
  /** Stores a valid draft. It calls `liftGuard` before it navigates away. */
  onSave: (draft: VowDraft, liftGuard: () => void) => Promise<void>;
}

export const VowForm = ({ record, createInitialDraft, onSave }: Props): ReactNode => {
  const { t } = useTranslation();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const form = useVowForm(createInitialDraft, record);
  const liftGuard = useDiscardGuard(form.hasChanges);
  const confirmDeletion = useDeleteVow();

  const [save, isSaving] = useBusyAction(async () => {
    Keyboard.dismiss();
    const invalidFields = form.validate();
    if (invalidFields.length === 0) return onSave(form.draft, liftGuard);
    if (invalidFields.includes('customTitle') || invalidFields.includes('reason'))
      scrollRef.current?.scrollTo({ y: 0 });
    else scrollRef.current?.scrollToEnd();
  });

  return (
    <ScrollScreen
      scrollRef={scrollRef}
      header={<ScreenHeader title={t(record ? 'vowForm.editTitle' : 'vowForm.createTitle')} />}
      footer={<Button label={t('common.save')} isBusy={isSaving} onPress={save} />}
    >
      <TopicFields form={form} />
      <ScheduleFields form={form} record={record} />
      <CheckinField form={form} />
      {record && (
        <Button
          label={t('deleteVow.action')}
          icon="trash-outline"
          variant="plainDestructive"
          onPress={() => confirmDeletion(record.vow, liftGuard)}
        />
      )}
    </ScrollScreen>
  );
};
