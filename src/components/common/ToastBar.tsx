import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, shadows, sizes, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { FadeInView } from './FadeInView';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const TONE_ICONS = {
  success: 'checkmark-circle',
  info: 'information-circle',
  error: 'alert-circle',
} as const;

export interface ToastContent {
  tone: keyof typeof TONE_ICONS;
  message: string;
  action?: { label: string; onPress: () => void };
}

interface Props {
  content: ToastContent;
  onDismiss: () => void;
}

export const ToastBar = ({ content: { tone, message, action }, onDismiss }: Props): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <FadeInView
      key={message}
      role="alert"
      style={[styles.bar, { bottom: insets.bottom + sizes.tabBar + spacing.sm }]}
    >
      <Icon name={TONE_ICONS[tone]} color="held" />
      <ThemedText variant="caption" color="onHero" style={styles.message}>
        {message}
      </ThemedText>
      {action ? (
        <Touchable
          label={action.label}
          style={styles.action}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        >
          <ThemedText variant="label" color="held">
            {action.label}
          </ThemedText>
        </Touchable>
      ) : (
        <IconButton
          label={t('common.dismiss')}
          icon="close"
          color="onHeroMuted"
          isPlain
          onPress={onDismiss}
        />
      )}
    </FadeInView>
  );
};

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    left: spacing.edge,
    right: spacing.edge,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.heroStart,
    backgroundColor: colors.heroEnd,
    boxShadow: shadows.raised,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { justifyContent: 'center', paddingHorizontal: spacing.md },
}));
