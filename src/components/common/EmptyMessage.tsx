import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';

interface Props {
  icon: IconName;
  title: string;
  body: string;
  /** The button that leads out of the empty state. */
  children?: ReactNode;
}

export const EmptyMessage = ({ icon, title, body, children }: Props): ReactNode => {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.iconCircle}>
        <Icon name={icon} color="accent" size={26} />
      </View>
      <View style={styles.text}>
        <ThemedText variant="heading" role="heading" isCentered>
          {title}
        </ThemedText>
        <ThemedText color="textMuted" isCentered>
          {body}
        </ThemedText>
      </View>
      {children}
    </Card>
  );
};

const useStyles = createThemedStyles((colors) => ({
  card: { padding: spacing.edge, gap: spacing.lg },
  iconCircle: {
    width: 56,
    height: 56,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surfaceMuted,
  },
  text: { gap: spacing.xs },
}));
