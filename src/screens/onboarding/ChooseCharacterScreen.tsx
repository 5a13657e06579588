import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { ThemedText } from '../../components/common/ThemedText';
import { CompanionHero } from '../../components/companion/CompanionHero';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useCharacter } from '../../context/AppContext';
import { CHARACTERS } from '../../domain/schemas';
import { useCompanionMessage } from '../../hooks/useCompanionMessage';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import type { StackScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/metrics';
import { CharacterOption } from './components/CharacterOption';
import { StepHeader } from './components/StepHeader';

export const ChooseCharacterScreen = ({
  navigation,
}: StackScreenProps<'ChooseCharacter'>): ReactNode => {
  const { t } = useTranslation();
  const selectedCharacter = useCharacter();
  const updateSettings = useUpdateSettings();
  return (
    <ScrollScreen
      header={<StepHeader stepNumber={2} />}
      footer={
        <Button label={t('common.continue')} onPress={() => navigation.navigate('SetReminders')} />
      }
    >
      <ThemedText variant="display" role="heading">
        {t('onboarding.characterTitle')}
      </ThemedText>
      <ThemedText color="textMuted">{t('onboarding.characterBody')}</ThemedText>
      <CompanionHero stage="flame" message={useCompanionMessage('introduction')} />
      <View role="radiogroup" aria-label={t('settings.character')} style={styles.options}>
        {CHARACTERS.map((character) => (
          <CharacterOption
            key={character}
            character={character}
            isSelected={character === selectedCharacter}
            onPress={() => updateSettings({ character })}
          />
        ))}
      </View>
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
