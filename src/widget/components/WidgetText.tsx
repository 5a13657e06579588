import type { ReactElement } from 'react';
import { TextWidget, type HexColor, type TextWidgetStyle } from 'react-native-android-widget';

interface Props {
  text: string;
  size: number;
  color: HexColor;
  weight?: keyof typeof FONT_FAMILIES;
  maxLines?: number;
  style?: TextWidgetStyle;
}

const FONT_FAMILIES = { medium: 'Inter_500Medium', semibold: 'Inter_600SemiBold' };

/** The widget is an image that cannot scroll, so text scales with its size and not the system's. */
export const WidgetText = ({
  text,
  size,
  color,
  weight = 'medium',
  maxLines = 1,
  style,
}: Props): ReactElement => (
  <TextWidget
    text={text}
    maxLines={maxLines}
    truncate="END"
    allowFontScaling={false}
    style={{ fontFamily: FONT_FAMILIES[weight], fontSize: size, color, ...style }}
  />
);
