import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/common/Section';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TabHeader } from '../../components/layout/TabHeader';
import { PermissionBanner } from '../../components/settings/PermissionBanner';
import { ReminderRows } from '../../components/settings/ReminderRows';
import { useHasPlus } from '../../context/AppContext';
import { AppearanceSettings } from './components/AppearanceSettings';
import { DataSettings } from './components/DataSettings';
import { ExtraReminders } from './components/ExtraReminders';
import { PlusSettings } from './components/PlusSettings';

export const SettingsScreen = (): ReactNode => {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <TabHeader
        eyebrow={t(useHasPlus() ? 'upgrade.title' : 'common.appName')}
        title={t('tabs.Settings')}
      />
      <AppearanceSettings />
      <Section title={t('reminders.title')}>
        <PermissionBanner />
        <ReminderRows />
      </Section>
      <ExtraReminders />
      <PlusSettings />
      <DataSettings />
      <Section title={t('settings.about')}>
        <RowGroup>
          <ListRow
            icon="medkit-outline"
            label={t('disclaimer.title')}
            description={t('disclaimer.body')}
          />
          <ListRow
            icon="information-circle-outline"
            label={t('settings.version')}
            value={Constants.expoConfig?.version}
          />
        </RowGroup>
      </Section>
    </ScrollScreen>
  );
};
