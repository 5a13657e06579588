import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { SvgXml } from 'react-native-svg';
import { drawCompanionLayers, wrapInSvg } from './companionArt';
import { useAppearance, type AppearanceProps } from './useAppearance';
import { useCompanionMotion } from './useCompanionMotion';

interface Props extends AppearanceProps {
  size: number;
}

/** The living companion. It must be inside a navigator screen, whose focus starts and stops it. */
export const AnimatedCompanion = ({ size, ...appearanceProps }: Props): ReactNode => {
  const appearance = useAppearance(appearanceProps);
  const layers = drawCompanionLayers(appearance, useId());
  const { bodyStyle, flameStyle, sparkleStyle } = useCompanionMotion(
    Object.values(appearance).join(),
  );
  const renderLayer = (markup: string): ReactNode => (
    <SvgXml xml={wrapInSvg(markup)} width={size} height={size} />
  );

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {renderLayer(layers.glow)}
      <Animated.View style={[styles.layer, bodyStyle]}>
        <Animated.View style={[styles.layer, flameStyle]}>
          {renderLayer(layers.flame)}
        </Animated.View>
        <View style={styles.layer}>{renderLayer(layers.stand)}</View>
        <Animated.View style={[styles.layer, sparkleStyle]}>
          {renderLayer(layers.sparkles)}
        </Animated.View>
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    transformOrigin: '50% 82%',
  },
});
