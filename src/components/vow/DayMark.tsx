import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DayState } from '../../domain/vowStats';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { Icon } from '../common/Icon';

/** The content colour and glyph of each state, so that colour is never the only signal. */
export const DAY_STATE_APPEARANCE = {
  held: { color: 'onHeld', icon: 'checkmark' },
  slipped: { color: 'onSlipped', icon: 'remove' },
  unanswered: { color: 'textMuted', icon: undefined },
  future: { color: 'textMuted', icon: undefined },
} as const;

interface Props {
  state: DayState;
  size: number;
}

export const DayMark = ({ state, size }: Props): ReactNode => {
  const styles = useDayStateStyles();
  const { color, icon } = DAY_STATE_APPEARANCE[state];
  return (
    <View aria-hidden style={[styles.mark, styles[state], { width: size, height: size }]}>
      {icon && <Icon name={icon} color={color} size={size * 0.65} />}
    </View>
  );
};

export const useDayStateStyles = createThemedStyles((colors) => ({
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  held: { backgroundColor: colors.held },
  slipped: { backgroundColor: colors.slipped },
  unanswered: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.textMuted },
  future: { backgroundColor: colors.surfaceMuted },
}));
