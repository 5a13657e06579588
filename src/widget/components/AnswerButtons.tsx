import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import { DAY_RESULTS } from '../../domain/schemas';
import { i18n } from '../../i18n';
import { ANSWER_CLICK_ACTION, type AnswerClick } from '../answerClick';
import type { DayWidgetModel } from '../widgetModel';
import { BUTTON_HEIGHT, PANEL_RADIUS, type WidgetColors } from '../widgetTheme';
import { WidgetText } from './WidgetText';

interface Props {
  model: DayWidgetModel;
  colors: WidgetColors;
}

export const AnswerButtons = ({ model, colors }: Props): ReactElement => (
  <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', flexGap: 6 }}>
    {DAY_RESULTS.map((result) => (
      <FlexWidget
        key={result}
        clickAction={ANSWER_CLICK_ACTION}
        clickActionData={{ vowId: model.vowId, date: model.date, result } satisfies AnswerClick}
        accessibilityLabel={`${i18n.t(`widget.${result}`)}, ${model.dateLabel}`}
        style={{
          flex: 1,
          width: 0,
          height: BUTTON_HEIGHT,
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius: PANEL_RADIUS,
          backgroundColor: result === 'held' ? colors.primary : colors.surfaceMuted,
        }}
      >
        <WidgetText
          text={i18n.t(`widget.${result}`)}
          size={15}
          weight="semibold"
          color={result === 'held' ? colors.onPrimary : colors.text}
        />
      </FlexWidget>
    ))}
  </FlexWidget>
);
