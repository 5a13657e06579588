import type { ReactElement } from 'react';
import { FlexWidget, type WidgetRepresentation } from 'react-native-android-widget';
import { i18n } from '../i18n';
import type { ThemeName } from '../theme/colors';
import { DayView } from './components/DayView';
import { MessageView } from './components/MessageView';
import type { WidgetModel } from './widgetModel';
import { CARD_PADDING, CARD_RADIUS, getWidgetColors, type WidgetSize } from './widgetTheme';

// The library calls these components as plain functions. They cannot use hooks or fragments, and
// cannot return null.

interface Props {
  model: WidgetModel;
  size: WidgetSize;
  theme: ThemeName;
}

/** The widget is one image, so this label is all that a screen reader finds besides the buttons. */
const getAccessibilityLabel = (model: WidgetModel): string => {
  const lines =
    model.kind === 'day'
      ? [model.dateLabel, model.dayLabel, model.stageName, model.statusText]
      : [model.title, model.body];
  return [i18n.t('common.appName'), ...lines].join(', ');
};

const VowWidget = ({ model, size, theme }: Props): ReactElement => {
  const colors = getWidgetColors(theme);
  const contentSize = {
    width: size.width - CARD_PADDING * 2,
    height: size.height - CARD_PADDING * 2,
  };
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={getAccessibilityLabel(model)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: CARD_PADDING,
        borderRadius: CARD_RADIUS,
        backgroundColor: colors.surface,
      }}
    >
      {model.kind === 'day' ? (
        <DayView model={model} size={contentSize} colors={colors} />
      ) : (
        <MessageView model={model} size={contentSize} colors={colors} />
      )}
    </FlexWidget>
  );
};

/** Returns both themes. The launcher shows the one that matches the system. */
export const renderVowWidget = (model: WidgetModel, size: WidgetSize): WidgetRepresentation => ({
  light: <VowWidget model={model} size={size} theme="light" />,
  dark: <VowWidget model={model} size={size} theme="dark" />,
});
