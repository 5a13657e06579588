import type { ReactNode } from 'react';
import { radii, sizes } from '../../theme/metrics';
import { createThemedStyles, useColors } from '../../theme/ThemeContext';
import type { ColorName } from '../../theme/colors';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon: IconName;
  onPress: () => void;
  hint?: string;
  color?: ColorName;
  fill?: ColorName;
  /** Omits the circle behind the icon. */
  isPlain?: boolean;
}

export const IconButton = ({
  label,
  icon,
  onPress,
  hint,
  color,
  fill = 'surface',
  isPlain,
}: Props): ReactNode => {
  const styles = useStyles();
  const backgroundColor = useColors()[fill];
  return (
    <Touchable
      label={label}
      accessibilityHint={hint}
      onPress={onPress}
      style={[styles.button, !isPlain && [styles.circle, { backgroundColor }]]}
    >
      <Icon name={icon} color={color} size={22} />
    </Touchable>
  );
};

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { borderRadius: radii.round, borderWidth: 1, borderColor: colors.border },
}));
