import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

interface Props extends ViewProps {
  /** The scale from which the view springs to its size. Reduced motion leaves only the fade. */
  initialScale?: number;
}

export const FadeInView = ({ initialScale = 0.94, style, ...viewProps }: Props): ReactNode => {
  const opacity = useSharedValue(0);
  const scale = useSharedValue(initialScale);

  useEffect(() => {
    opacity.set(withTiming(1, { duration: 200, reduceMotion: ReduceMotion.Never }));
    scale.set(withSpring(1, { duration: 400, dampingRatio: 0.6 }));
  }, [opacity, scale]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ scale: scale.get() }],
  }));
  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
};
