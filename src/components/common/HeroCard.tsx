import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radii, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/ThemeContext';

interface Props {
  children: ReactNode;
  /** A row becomes a column at large text sizes. */
  direction: 'row' | 'column';
}

export const HeroCard = ({ children, direction }: Props): ReactNode => {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const isRow = direction === 'row' && !isLargeText;
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.hero, isRow ? styles.row : styles.column]}
    >
      {children}
    </LinearGradient>
  );
};

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.sm, borderRadius: radii.hero },
  row: { flexDirection: 'row', padding: spacing.sm, paddingRight: spacing.lg },
  column: { padding: spacing.edge, paddingTop: spacing.sm },
});
