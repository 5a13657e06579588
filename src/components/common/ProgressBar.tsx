import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { useColors } from '../../theme/ThemeContext';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
  height?: number;
}

/** A decorative bar. The text beside it states the value. */
export const ProgressBar = ({
  fraction,
  color = 'held',
  trackColor = 'surfaceMuted',
  height = 6,
}: Props): ReactNode => {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.track, { height, backgroundColor: colors[trackColor] }]}>
      <View
        style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', borderRadius: radii.round, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.round },
});
