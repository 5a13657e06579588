import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget } from 'react-native-android-widget';
import type { DayResult } from '../../domain/schemas';
import { BUTTON_HEIGHT, PANEL_RADIUS, type WidgetColors } from '../widgetTheme';
import { WidgetText } from './WidgetText';

interface Props {
  result: DayResult;
  text: string;
  textSize: number;
  colors: WidgetColors;
}

const GLYPH_PATHS: Record<DayResult, string> = { held: 'M3 8.5L6.5 12L13 4.5', slipped: 'M4 8H12' };

const drawGlyphSvg = (result: DayResult, color: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 16 16"><path d="${GLYPH_PATHS[result]}" fill="none" stroke="${color}" stroke-width="2.2" stroke-linecap="round" stroke-linejoin="round"/></svg>`;

export const AnswerBadge = ({ result, text, textSize, colors }: Props): ReactElement => {
  const color = result === 'held' ? colors.onHeld : colors.onSlipped;
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: BUTTON_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        flexGap: 4,
        borderRadius: PANEL_RADIUS,
        backgroundColor: colors[result],
      }}
    >
      <SvgWidget svg={drawGlyphSvg(result, color)} style={{ width: textSize, height: textSize }} />
      <WidgetText text={text} size={textSize} weight="semibold" color={color} />
    </FlexWidget>
  );
};
