import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ThemedText } from '../../../components/common/ThemedText';
import { AnimatedCompanion } from '../../../components/companion/AnimatedCompanion';
import { useServices } from '../../../context/AppContext';
import type { Stage } from '../../../domain/stage';
import { useCompanionMessage } from '../../../hooks/useCompanionMessage';
import { spacing } from '../../../theme/metrics';

interface Props {
  step: 'finished' | 'riddenOut';
  stage: Stage;
  note: string | undefined;
  /** The buttons. */
  children: ReactNode;
}

export const CravingEnding = ({ step, stage, note, children }: Props): ReactNode => {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { height } = useWindowDimensions();
  const title = t(`craving.endings.${step}`);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
    haptics.play('success');
  }, [haptics, title]);

  return (
    <>
      <View style={styles.message}>
        <AnimatedCompanion
          stage={stage}
          face={step === 'riddenOut' ? 'happy' : undefined}
          size={Math.min(height * 0.3, 240)}
        />
        <ThemedText variant="display" role="heading" isCentered>
          {title}
        </ThemedText>
        <ThemedText variant="quote" color="textMuted" isCentered>
          {useCompanionMessage(`craving.${step}`)}
        </ThemedText>
      </View>
      <View style={styles.actions}>
        {note && (
          <ThemedText variant="caption" color="textMuted" isCentered>
            {note}
          </ThemedText>
        )}
        {children}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  actions: { gap: spacing.md },
});
