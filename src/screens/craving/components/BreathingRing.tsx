import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { AnimatedCompanion } from '../../../components/companion/AnimatedCompanion';
import { useStoreState } from '../../../context/AppContext';
import { CRAVING_DURATION_SEC, getBreathPosition } from '../../../domain/craving';
import type { Stage } from '../../../domain/stage';
import { radii } from '../../../theme/metrics';
import { createThemedStyles, useColors } from '../../../theme/ThemeContext';

const MAX_RING_SIZE = 300;
const RING_WIDTH = 8;
const EXHALED_SCALE = 0.76;

interface Props {
  elapsedSec: number;
  stage: Stage;
}

/** The ring shows the session's progress. The halo and the companion swell with the breath. */
export const BreathingRing = ({ elapsedSec, stage }: Props): ReactNode => {
  const styles = useStyles();
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const size = Math.min(width * 0.76, height * 0.36, MAX_RING_SIZE);
  const isMotionReduced = useReducedMotion();
  const isForeground = useStoreState((state) => state.isForeground);
  const { phase, remainingSec } = getBreathPosition(elapsedSec);
  // 0 is fully exhaled and 1 is fully inhaled.
  const breathLevel = useSharedValue(0);

  const animateToPhaseEnd = useEffectEvent(() => {
    const config = {
      duration: remainingSec * 1000,
      easing: Easing.inOut(Easing.sin),
      reduceMotion: ReduceMotion.Never,
    };
    breathLevel.set(withTiming(phase === 'exhale' ? 0 : 1, config));
  });
  useEffect(() => {
    if (isForeground) animateToPhaseEnd();
    return () => cancelAnimation(breathLevel);
  }, [breathLevel, isForeground, phase]);

  const breathStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? { opacity: 0.45 + 0.55 * breathLevel.get() }
      : { transform: [{ scale: EXHALED_SCALE + (1 - EXHALED_SCALE) * breathLevel.get() }] },
  );

  return (
    <View aria-hidden style={styles.ring}>
      <CircularProgress
        size={size}
        width={RING_WIDTH}
        fill={(elapsedSec / CRAVING_DURATION_SEC) * 100}
        rotation={0}
        lineCap="round"
        tintColor={colors.held}
        backgroundColor={colors.heroTrack}
      />
      <Animated.View style={[styles.halo, styles.outerHalo, { padding: size * 0.07 }, breathStyle]}>
        <View style={[styles.halo, { padding: size * 0.02 }]}>
          <AnimatedCompanion stage={stage} face="calm" size={size * 0.68} />
        </View>
      </Animated.View>
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  ring: { alignItems: 'center', justifyContent: 'center' },
  halo: { borderRadius: radii.round, backgroundColor: colors.cravingHalo },
  outerHalo: { position: 'absolute' },
}));
