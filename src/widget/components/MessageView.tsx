import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import type { MessageWidgetModel } from '../widgetModel';
import { clampSize, getHeroStyle, type WidgetColors, type WidgetSize } from '../widgetTheme';
import { WidgetCompanion } from './WidgetCompanion';
import { WidgetText } from './WidgetText';

interface Props {
  model: MessageWidgetModel;
  size: WidgetSize;
  colors: WidgetColors;
}

const MIN_HEIGHT_FOR_COLUMN = 142;
const CAPTION_HEIGHT = 56;
/** The width of the longest title in multiples of its font size, with a margin. */
const TITLE_WIDTH_EM = 14;

/** The companion with a title and a line of text: below it in a tall widget, beside it otherwise. */
export const MessageView = ({ model, size, colors }: Props): ReactElement => {
  const isColumn = size.height >= MIN_HEIGHT_FOR_COLUMN;
  const panelWidth = isColumn ? size.width : clampSize(size.width * 0.36, 0, size.height);
  const panelHeight = isColumn ? size.height - CAPTION_HEIGHT : size.height;
  const titleSize = clampSize(size.width / TITLE_WIDTH_EM, isColumn ? 11 : 13, 17);

  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: isColumn ? 'column' : 'row',
      }}
    >
      <FlexWidget
        style={{
          ...getHeroStyle(colors),
          width: panelWidth,
          height: panelHeight,
          alignItems: 'center',
          justifyContent: 'center',
        }}
      >
        <WidgetCompanion
          appearance={model.companion}
          size={Math.min(panelWidth, panelHeight) - 4}
        />
      </FlexWidget>
      <FlexWidget
        style={{
          width: isColumn ? size.width : size.width - panelWidth,
          height: isColumn ? CAPTION_HEIGHT : size.height,
          alignItems: isColumn ? 'center' : 'flex-start',
          justifyContent: 'center',
          paddingLeft: isColumn ? 0 : 10,
          flexGap: 2,
        }}
      >
        <WidgetText
          text={model.title}
          size={titleSize}
          weight="semibold"
          color={colors.text}
          maxLines={isColumn ? 1 : 3}
        />
        <WidgetText
          text={model.body}
          size={clampSize(titleSize * 0.85, 11, 13)}
          color={colors.textMuted}
          maxLines={isColumn ? 1 : 2}
        />
      </FlexWidget>
    </FlexWidget>
  );
};
