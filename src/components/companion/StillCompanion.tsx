import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { drawCompanionSvg } from './companionArt';
import { useAppearance, type AppearanceProps } from './useAppearance';

interface Props extends AppearanceProps {
  size: number;
  /** Draws the companion on a dark rounded square. */
  hasTile?: boolean;
}

/** The companion without animation, for lists and sheets. */
export const StillCompanion = ({ size, hasTile, ...appearanceProps }: Props): ReactNode => {
  const styles = useStyles();
  const svg = drawCompanionSvg(useAppearance(appearanceProps), useId());
  return (
    <View aria-hidden style={hasTile && styles.tile}>
      <SvgXml xml={svg} width={size} height={size} />
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  tile: { borderRadius: radii.control, backgroundColor: colors.heroEnd },
}));
