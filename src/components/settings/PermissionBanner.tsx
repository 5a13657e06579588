import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions, useStoreState } from '../../context/AppContext';
import { Notice } from '../common/Notice';

/** Shows while the system does not allow notifications. */
export const PermissionBanner = (): ReactNode => {
  const { t } = useTranslation();
  const { enableReminders } = useActions();
  const permission = useStoreState((state) => state.reminderPermission);
  if (permission === undefined || permission === 'granted') return null;
  return (
    <Notice
      icon="notifications-off-outline"
      title={t('reminders.offTitle')}
      body={t(`reminders.offBody.${permission}`)}
      onPress={() => void enableReminders()}
    />
  );
};
