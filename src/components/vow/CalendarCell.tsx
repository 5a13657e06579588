import { memo, type ReactNode } from 'react';
import { getDateParts, type LocalDate } from '../../domain/localDate';
import type { TermDay } from '../../domain/vowStats';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { Icon } from '../common/Icon';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { DAY_STATE_APPEARANCE, useDayStateStyles } from './DayMark';

interface Props extends TermDay {
  label: string;
  hint: string;
  isToday: boolean;
  onOpen: (date: LocalDate) => void;
}

/** A term has up to 90 cells, so each takes finished text and renders only when its day changes. */
export const CalendarCell = memo(function CalendarCell({
  date,
  state,
  label,
  hint,
  isToday,
  onOpen,
}: Props): ReactNode {
  const styles = useStyles();
  const stateStyles = useDayStateStyles();
  const { color, icon } = DAY_STATE_APPEARANCE[state];
  const [, , dayOfMonth] = getDateParts(date);

  return (
    <Touchable
      label={label}
      accessibilityHint={hint}
      onPress={() => onOpen(date)}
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
});

const useStyles = createThemedStyles((colors) => ({
  cell: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.small },
  today: { borderWidth: 2, borderStyle: 'solid', borderColor: colors.todayOutline },
}));
