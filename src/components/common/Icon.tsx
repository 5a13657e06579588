import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/ThemeContext';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** A decorative glyph. The control that contains it carries the label. */
export const Icon = ({ name, color = 'primary', size = 20 }: Props): ReactNode => (
  <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />
);
