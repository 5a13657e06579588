import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radii, shadows, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';

export const Card = ({ style, ...viewProps }: ViewProps): ReactNode => (
  <View {...viewProps} style={[useCardStyles().card, style]} />
);

/** Also styles the touchables that look like a card. */
export const useCardStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
