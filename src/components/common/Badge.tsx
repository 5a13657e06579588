import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';

interface Props {
  label: string;
  icon?: IconName;
}

export const Badge = ({ label, icon }: Props): ReactNode => (
  <View style={useStyles().badge}>
    {icon && <Icon name={icon} color="onHeld" size={11} />}
    <ThemedText variant="tab" color="onHeld">
      {label}
    </ThemedText>
  </View>
);

const useStyles = createThemedStyles((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.held,
  },
}));
