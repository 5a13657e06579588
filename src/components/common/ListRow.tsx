import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme/metrics';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  description?: string;
  value?: string;
  onPress?: () => void;
  /** Replaces the chevron of a pressable row. It is not interactive. */
  accessory?: ReactNode;
  /** Makes a pressable row a switch with this state. */
  isChecked?: boolean;
  isDestructive?: boolean;
  /** Extends the accessible name with what `accessory` shows. */
  requirement?: string;
}

export const ListRow = ({
  icon,
  label,
  description,
  value,
  onPress,
  accessory,
  isChecked,
  isDestructive,
  requirement,
}: Props): ReactNode => {
  const isLargeText = useIsLargeText();
  const accessibleName = [label, value ?? requirement].filter(Boolean).join(': ');
  const content = (
    <>
      {!isLargeText && <Icon name={icon} color={isDestructive ? 'destructive' : 'accent'} />}
      <View style={styles.body}>
        <View style={styles.line}>
          <ThemedText color={isDestructive ? 'destructive' : 'text'}>{label}</ThemedText>
          {value !== undefined && (
            <ThemedText variant="label" color={onPress ? 'textMuted' : 'text'}>
              {value}
            </ThemedText>
          )}
        </View>
        {description && (
          <ThemedText variant="caption" color="textMuted">
            {description}
          </ThemedText>
        )}
      </View>
      {accessory ?? (onPress && <Icon name="chevron-forward" color="textMuted" size={16} />)}
    </>
  );

  if (!onPress) {
    return (
      <View
        accessible
        aria-label={accessibleName}
        accessibilityHint={description}
        style={styles.row}
      >
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-checked={isChecked}
      label={accessibleName}
      accessibilityHint={description}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
