import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/ThemeContext';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'surfaceMuted', content: 'text' },
  outlined: { fill: 'surface', content: 'primary', border: 'border' },
  destructive: { fill: 'destructive', content: 'onPrimary' },
  plain: { content: 'primary' },
  plainDestructive: { content: 'destructive' },
} as const satisfies Record<string, VariantColors>;

interface VariantColors {
  content: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  hint?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  hint,
  isBusy = false,
  isDisabled = false,
  style,
}: Props): ReactNode => {
  const colors = useColors();
  const { content, fill, border }: VariantColors = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      accessibilityHint={hint}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[content]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} color={content} size={18} />}
      <ThemedText variant="label" color={content} isCentered>
        {label}
      </ThemedText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  disabled: { opacity: 0.5 },
});
