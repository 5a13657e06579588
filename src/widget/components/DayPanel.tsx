import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import type { DayWidgetModel } from '../widgetModel';
import { clampSize, getHeroStyle, type WidgetColors, type WidgetSize } from '../widgetTheme';
import { WidgetCompanion } from './WidgetCompanion';
import { WidgetText } from './WidgetText';

interface Props {
  model: DayWidgetModel;
  size: WidgetSize;
  colors: WidgetColors;
}

const LEFT_PADDING = 4;
const RIGHT_PADDING = 12;
const TRACK_HEIGHT = 5;
const MIN_HEIGHT_FOR_PROGRESS = 66;
const MIN_HEIGHT_FOR_STAGE = 92;
/** The width of "Day 90 of 90" in multiples of its font size, with a margin. */
const DAY_LABEL_WIDTH_EM = 6.5;

const capitalizeText = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** The companion, the date and the day number. It drops details as `size` shrinks. */
export const DayPanel = ({ model, size, colors }: Props): ReactElement => {
  const companionSize = clampSize(Math.min(size.height - 6, size.width * 0.4), 0, 160);
  const textWidth = size.width - LEFT_PADDING * 2 - companionSize - RIGHT_PADDING;
  const headlineSize = clampSize(Math.min(textWidth / DAY_LABEL_WIDTH_EM, size.height / 3), 12, 28);
  const captionSize = clampSize(headlineSize * 0.62, 11, 15);

  return (
    <FlexWidget
      style={{
        ...getHeroStyle(colors),
        width: 'match_parent',
        height: size.height,
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: LEFT_PADDING,
        flexGap: LEFT_PADDING,
      }}
    >
      <WidgetCompanion appearance={model.companion} size={companionSize} />
      <FlexWidget style={{ width: textWidth }}>
        <WidgetText text={model.dateLabel} size={captionSize} color={colors.onHeroMuted} />
        <WidgetText
          text={capitalizeText(model.dayLabel)}
          size={headlineSize}
          weight="semibold"
          color={colors.onHero}
        />
        {size.height >= MIN_HEIGHT_FOR_PROGRESS && (
          <FlexWidget
            style={{
              width: textWidth,
              marginTop: 6,
              borderRadius: TRACK_HEIGHT / 2,
              backgroundColor: colors.heroTrack,
            }}
          >
            <FlexWidget
              style={{
                width: clampSize(textWidth * model.progress, TRACK_HEIGHT, textWidth),
                height: TRACK_HEIGHT,
                borderRadius: TRACK_HEIGHT / 2,
                backgroundColor: colors.held,
              }}
            />
          </FlexWidget>
        )}
        {size.height >= MIN_HEIGHT_FOR_STAGE && (
          <WidgetText
            text={model.stageName}
            size={captionSize}
            color={colors.onHeroMuted}
            style={{ marginTop: 6 }}
          />
        )}
      </FlexWidget>
    </FlexWidget>
  );
};
