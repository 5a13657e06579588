import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { sizes } from '../../theme/metrics';

interface Props extends Omit<PressableProps, 'style' | 'aria-label'> {
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a name, a full-size touch target and pressed feedback. */
export const Touchable = ({ label, style, ...pressableProps }: Props): ReactNode => (
  <Pressable
    role="button"
    aria-label={label}
    {...pressableProps}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget },
  pressed: { opacity: 0.65 },
});
