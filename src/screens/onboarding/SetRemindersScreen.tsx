import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ThemedText } from '../../components/common/ThemedText';
import { CompanionHero } from '../../components/companion/CompanionHero';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ReminderRows } from '../../components/settings/ReminderRows';
import { useActions } from '../../context/AppContext';
import { useReportFailure } from '../../context/ToastContext';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useCompanionMessage } from '../../hooks/useCompanionMessage';
import { StepHeader } from './components/StepHeader';

export const SetRemindersScreen = (): ReactNode => {
  const { t } = useTranslation();
  const { requestReminderPermission, updateSettings } = useActions();
  const reportFailure = useReportFailure();
  const [finish, isFinishing] = useBusyAction(async () => {
    await requestReminderPermission();
    await reportFailure(updateSettings({ onboarded: true }));
  });

  return (
    <ScrollScreen
      header={<StepHeader stepNumber={3} />}
      footer={<Button label={t('onboarding.finish')} isBusy={isFinishing} onPress={finish} />}
    >
      <ThemedText variant="display" role="heading">
        {t('onboarding.remindersTitle')}
      </ThemedText>
      <ThemedText color="textMuted">{t('onboarding.remindersBody')}</ThemedText>
      <CompanionHero stage="flame" message={useCompanionMessage('evening.untitled')} />
      <ReminderRows />
      <ThemedText variant="caption" color="textMuted">
        {t('onboarding.permissionNote')}
      </ThemedText>
    </ScrollScreen>
  );
};
