import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreState } from '../../context/AppContext';
import { isNextDayCheckin } from '../../domain/settings';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { RowGroup } from '../common/RowGroup';
import { SwitchRow } from '../common/SwitchRow';
import { TimeRow } from '../common/TimeRow';

/** The two daily times and the privacy switch, in onboarding and in Settings. */
export const ReminderRows = (): ReactNode => {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const settings = useStoreState((state) => state.settings);
  return (
    <RowGroup>
      <TimeRow
        icon="sunny-outline"
        label={t('reminders.morning')}
        time={settings.morningTime}
        onChange={(morningTime) => updateSettings({ morningTime })}
      />
      <TimeRow
        icon="moon-outline"
        label={t('reminders.evening')}
        description={
          isNextDayCheckin(settings.eveningTime) ? t('reminders.nextDayNote') : undefined
        }
        time={settings.eveningTime}
        onChange={(eveningTime) => updateSettings({ eveningTime })}
      />
      <SwitchRow
        icon="eye-off-outline"
        label={t('reminders.hideNames')}
        description={t('reminders.hideNamesNote')}
        isOn={settings.hideVowNames}
        onChange={(hideVowNames) => updateSettings({ hideVowNames })}
      />
    </RowGroup>
  );
};
