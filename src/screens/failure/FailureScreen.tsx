import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/common/Button';
import { HeroCard } from '../../components/common/HeroCard';
import { ThemedText } from '../../components/common/ThemedText';
import { StillCompanion } from '../../components/companion/StillCompanion';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { useBusyAction } from '../../hooks/useBusyAction';
import { spacing } from '../../theme/metrics';
import { useThemeName } from '../../theme/ThemeContext';

interface Props {
  cause: 'load' | 'crash';
  onRetry: () => Promise<void>;
}

export const FailureScreen = ({ cause, onRetry }: Props): ReactNode => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [retry, isRetrying] = useBusyAction(onRetry);
  return (
    <ScreenFrame>
      <StatusBar style={useThemeName() === 'dark' ? 'light' : 'dark'} />
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.edge }]}
      >
        <HeroCard direction="column">
          <StillCompanion stage="flicker" face="calm" size={150} />
          <ThemedText variant="title" color="onHero" role="heading" isCentered>
            {t(`failure.${cause}.title`)}
          </ThemedText>
          <ThemedText color="onHeroMuted" isCentered>
            {t(`failure.${cause}.body`)}
          </ThemedText>
        </HeroCard>
        <Button label={t('common.retry')} isBusy={isRetrying} onPress={retry} />
      </ScrollView>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.edge },
});
