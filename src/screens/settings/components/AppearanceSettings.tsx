import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/common/Card';
import { ChoiceGroup } from '../../../components/common/ChoiceGroup';
import { Section } from '../../../components/common/Section';
import { CompanionHero } from '../../../components/companion/CompanionHero';
import { useStoreState } from '../../../context/AppContext';
import { CHARACTERS, THEME_PREFERENCES } from '../../../domain/schemas';
import { useCompanionMessage } from '../../../hooks/useCompanionMessage';
import { useUpdateSettings } from '../../../hooks/useUpdateSettings';
import { spacing } from '../../../theme/metrics';
import { LookChoice } from './LookChoice';

export const AppearanceSettings = (): ReactNode => {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const settings = useStoreState((state) => state.settings);
  return (
    <>
      <CompanionHero stage="bonfire" message={useCompanionMessage('introduction')} />
      <Section title={t('settings.companion')}>
        <Card style={styles.card}>
          <ChoiceGroup
            label={t('settings.character')}
            appearance="segments"
            choices={CHARACTERS.map((value) => ({ value, label: t(`characters.${value}.name`) }))}
            selectedValue={settings.character}
            onSelect={(character) => updateSettings({ character })}
          />
          <LookChoice />
        </Card>
      </Section>
      <Section title={t('settings.theme')}>
        <Card style={styles.card}>
          <ChoiceGroup
            label={t('settings.theme')}
            appearance="segments"
            choices={THEME_PREFERENCES.map((value) => ({
              value,
              label: t(`settings.themes.${value}`),
            }))}
            selectedValue={settings.theme}
            onSelect={(theme) => updateSettings({ theme })}
          />
        </Card>
      </Section>
    </>
  );
};

const styles = StyleSheet.create({
  card: { padding: spacing.md },
});
