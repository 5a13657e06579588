import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

/** The screen width below which four segments need smaller labels. */
const MIN_REGULAR_WIDTH = 360;

interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface Props<Value> {
  /** The accessible name of the group. */
  label: string;
  appearance: 'segments' | 'chips';
  choices: Choice<Value>[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
  isDisabled?: boolean;
}

/** A single choice. Both appearances wrap, so that large text is never cut. */
export const ChoiceGroup = <Value extends string | number>({
  label,
  appearance,
  choices,
  selectedValue,
  onSelect,
  isDisabled,
}: Props<Value>): ReactNode => {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const isCompact = appearance === 'segments' && width < MIN_REGULAR_WIDTH;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, styles[appearance]]}>
      {choices.map(({ value, label: choiceLabel, icon }) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={value}
            role="radio"
            label={choiceLabel}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(value)}
            style={[
              styles.choice,
              appearance === 'chips' ? styles.chip : styles.segment,
              isSelected && styles.selected,
              isDisabled && !isSelected && styles.unavailable,
            ]}
          >
            {icon && <Icon name={icon} color={isSelected ? color : 'primary'} size={18} />}
            <ThemedText variant={isCompact ? 'smallLabel' : 'label'} color={color} isCentered>
              {choiceLabel}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  chips: { gap: spacing.sm },
  segments: { padding: 3, borderRadius: radii.control, backgroundColor: colors.surfaceMuted },
  choice: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
  },
  chip: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.hero,
    backgroundColor: colors.surfaceMuted,
  },
  segment: { flexGrow: 1, paddingHorizontal: spacing.xxs, borderRadius: radii.control - 3 },
  selected: { backgroundColor: colors.primary },
  unavailable: { opacity: 0.45 },
}));
