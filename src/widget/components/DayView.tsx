import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import type { DayWidgetModel } from '../widgetModel';
import { BUTTON_HEIGHT, clampSize, type WidgetColors, type WidgetSize } from '../widgetTheme';
import { AnswerBadge } from './AnswerBadge';
import { AnswerButtons } from './AnswerButtons';
import { DayPanel } from './DayPanel';
import { WidgetText } from './WidgetText';

interface Props {
  model: DayWidgetModel;
  size: WidgetSize;
  colors: WidgetColors;
}

const GAP_HEIGHT = 6;
const STATUS_HEIGHT = 30;
const MIN_PANEL_HEIGHT = 40;
const MIN_HEIGHT_FOR_QUESTION = 142;

/** The panel, a status line and the answer row. A short widget omits the question, never an error. */
export const DayView = ({ model, size, colors }: Props): ReactElement => {
  const { result, statusText, hasSaveFailed } = model;
  const hasStatusLine = hasSaveFailed || (!result && size.height >= MIN_HEIGHT_FOR_QUESTION);
  const heightAboveAnswer = size.height - BUTTON_HEIGHT;
  const panelHeight = heightAboveAnswer - (hasStatusLine ? STATUS_HEIGHT : GAP_HEIGHT);
  const hasPanel = !hasSaveFailed || panelHeight >= MIN_PANEL_HEIGHT;
  const textSize = clampSize(size.width / 13, 12, 15);

  return (
    <FlexWidget style={{ width: 'match_parent', height: 'match_parent' }}>
      {hasPanel && (
        <DayPanel model={model} size={{ width: size.width, height: panelHeight }} colors={colors} />
      )}
      <FlexWidget style={{ flex: 1, height: 0, justifyContent: 'center', paddingHorizontal: 6 }}>
        {!hasPanel && <WidgetText text={model.dateLabel} size={11} color={colors.textMuted} />}
        {hasStatusLine && (
          <WidgetText
            text={statusText}
            size={textSize - 1}
            weight="semibold"
            color={hasSaveFailed ? colors.destructive : colors.text}
          />
        )}
      </FlexWidget>
      {result ? (
        <AnswerBadge result={result} text={statusText} textSize={textSize} colors={colors} />
      ) : (
        <AnswerButtons model={model} colors={colors} />
      )}
    </FlexWidget>
  );
};
