import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../context/FormatsContext';
import { getDateParts } from '../../domain/localDate';
import type { TermDay } from '../../domain/vowStats';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { Icon } from '../common/Icon';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { DAY_STATE_APPEARANCE, useDayStateStyles } from './DayMark';

interface Props {
  day: TermDay;
  isToday: boolean;
  isEditable: boolean;
  onPress: () => void;
}

export const CalendarCell = ({
  day: { date, state },
  isToday,
  isEditable,
  onPress,
}: Props): ReactNode => {
  const { t } = useTranslation();
  const { formatLongDate } = useFormats();
  const styles = useStyles();
  const stateStyles = useDayStateStyles();
  const { color, icon } = DAY_STATE_APPEARANCE[state];
  const [, , dayOfMonth] = getDateParts(date);

  return (
    <Touchable
      label={`${formatLongDate(date)}, ${t(`calendar.spokenStates.${state}`)}`}
      accessibilityHint={t(isEditable ? 'calendar.editableHint' : 'calendar.readOnlyHint')}
      onPress={onPress}
      style={[styles.cell, stateStyles[state], isToday && styles.today]}
    >
      <ThemedText
        variant="smallLabel"
        color={isToday && !icon ? 'text' : color}
        maxFontSizeMultiplier={1.5}
      >
        {dayOfMonth}
      </ThemedText>
      {icon && <Icon name={icon} color={color} size={13} />}
    </Touchable>
  );
};

const useStyles = createThemedStyles((colors) => ({
  cell: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.small },
  today: { borderWidth: 2, borderStyle: 'solid', borderColor: colors.todayOutline },
}));
