import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { ViewStyle } from 'react-native';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withSequence,
  withSpring,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { useStoreState } from '../../context/AppContext';

const SWAY_PERIOD_MS = 3600;

interface CompanionMotion {
  bodyStyle: AnimatedStyle<ViewStyle>;
  flameStyle: AnimatedStyle<ViewStyle>;
  sparkleStyle: AnimatedStyle<ViewStyle>;
}

/** Sways while the screen is visible, and springs whenever `appearanceKey` changes. */
export const useCompanionMotion = (appearanceKey: string): CompanionMotion => {
  const isFocused = useIsFocused();
  const isForeground = useStoreState((state) => state.isForeground);
  const isMotionReduced = useReducedMotion();
  const swayAngle = useSharedValue(0);
  const scale = useSharedValue(1);
  const opacity = useSharedValue(1);
  const previousKey = useRef(appearanceKey);

  useEffect(() => {
    if (!isFocused || !isForeground || isMotionReduced) return undefined;
    swayAngle.set(0);
    swayAngle.set(
      withRepeat(withTiming(2 * Math.PI, { duration: SWAY_PERIOD_MS, easing: Easing.linear }), -1),
    );
    return () => cancelAnimation(swayAngle);
  }, [isFocused, isForeground, isMotionReduced, swayAngle]);

  useEffect(() => {
    if (previousKey.current === appearanceKey) return;
    previousKey.current = appearanceKey;
    if (isMotionReduced) {
      opacity.set(0.3);
      opacity.set(withTiming(1, { duration: 400, reduceMotion: ReduceMotion.Never }));
    } else {
      scale.set(
        withSequence(
          withTiming(0.78, { duration: 90 }),
          withSpring(1, { duration: 700, dampingRatio: 0.35 }),
        ),
      );
    }
  }, [appearanceKey, isMotionReduced, opacity, scale]);

  return {
    bodyStyle: useAnimatedStyle(() => ({
      opacity: opacity.get(),
      transform: [{ scale: scale.get() }],
    })),
    flameStyle: useAnimatedStyle(() => ({
      transform: [
        { rotate: `${2.2 * Math.sin(swayAngle.get())}deg` },
        { scaleY: 1 + 0.02 * Math.sin(2 * swayAngle.get()) },
      ],
    })),
    sparkleStyle: useAnimatedStyle(() => ({ opacity: 0.7 + 0.3 * Math.cos(2 * swayAngle.get()) })),
  };
};
