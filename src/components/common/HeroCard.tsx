import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/ThemeContext';

const MAX_ROW_FONT_SCALE = 1.3;

interface Props {
  children: ReactNode;
  /** A row becomes a column at large text sizes. */
  direction: 'row' | 'column';
}

export const HeroCard = ({ children, direction }: Props): ReactNode => {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const isRow = direction === 'row' && fontScale <= MAX_ROW_FONT_SCALE;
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
