import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../../theme/metrics';
import { HeroCard } from '../common/HeroCard';
import { ThemedText } from '../common/ThemedText';
import { AnimatedCompanion } from './AnimatedCompanion';
import type { AppearanceProps } from './useAppearance';

interface Props extends AppearanceProps {
  message: string;
}

/** The companion beside what it has to say. */
export const CompanionHero = ({ message, ...appearanceProps }: Props): ReactNode => {
  const { width } = useWindowDimensions();
  return (
    <HeroCard direction="row">
      <AnimatedCompanion {...appearanceProps} size={Math.min(width * 0.29, 120)} />
      <ThemedText variant="message" color="onHero" style={styles.message}>
        {message}
      </ThemedText>
    </HeroCard>
  );
};

const styles = StyleSheet.create({
  message: { flexGrow: 1, paddingVertical: spacing.sm },
});
