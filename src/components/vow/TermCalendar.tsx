import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../context/AppContext';
import { useFormats } from '../../context/FormatsContext';
import { usePresentSheet } from '../../context/SheetContext';
import { useShowToast } from '../../context/ToastContext';
import type { LocalDate } from '../../domain/localDate';
import type { VowRecord } from '../../domain/schemas';
import { getEndDate, isInAnswerWindow } from '../../domain/term';
import { listTermDays, type TermDay } from '../../domain/vowStats';
import { spacing } from '../../theme/metrics';
import { AnswerSheet } from '../answer/AnswerSheet';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';
import { CalendarCell } from './CalendarCell';
import { layOutCalendar } from './calendarLayout';
import { DayMark } from './DayMark';

const LEGEND_STATES = ['held', 'slipped', 'unanswered'] as const;

interface Props {
  record: VowRecord;
}

/** The whole term. Today and yesterday open the Answer sheet; other days are read-only. */
export const TermCalendar = ({ record }: Props): ReactNode => {
  const { t } = useTranslation();
  const { weekdays, formatDayMonth, formatLongDate, formatMonth } = useFormats();
  const presentSheet = usePresentSheet();
  const showToast = useShowToast();
  const today = useToday();
  const { vow } = record;

  const months = layOutCalendar(
    listTermDays(record, today),
    weekdays.map(({ index }) => index),
  );

  const text = t('calendar', { returnObjects: true });

  const openDay = useCallback(
    (date: LocalDate) => {
      if (isInAnswerWindow(date, today)) presentSheet(<AnswerSheet vowId={vow.id} date={date} />);
      else showToast({ tone: 'info', message: text.readOnly });
    },
    [presentSheet, showToast, text.readOnly, today, vow.id],
  );

  const renderCell = ({ date, state }: TermDay): ReactNode => (
    <CalendarCell
      date={date}
      state={state}
      label={`${formatLongDate(date)}, ${text.spokenStates[state]}`}
      hint={isInAnswerWindow(date, today) ? text.editableHint : text.readOnlyHint}
      isToday={date === today}
      onOpen={openDay}
    />
  );

  return (
    <Card style={styles.card}>
      <ThemedText variant="heading" role="heading">
        {`${formatDayMonth(vow.startDate)} – ${formatDayMonth(getEndDate(vow))}`}
      </ThemedText>
      {months.map(({ firstDay, weeks }) => (
        <View key={firstDay.date} style={styles.month}>
          {months.length > 1 && (
            <ThemedText variant="section" color="textMuted">
              {formatMonth(firstDay.date)}
            </ThemedText>
          )}
          <View aria-hidden style={styles.week}>
            {weekdays.map(({ index, initial }) => (
              <ThemedText
                key={index}
                variant="caption"
                color="textMuted"
                isCentered
                style={styles.column}
              >
                {initial}
              </ThemedText>
            ))}
          </View>
          {weeks.map((week, weekIndex) => (
            <View key={weekIndex} style={styles.week}>
              {week.map((day, columnIndex) => (
                <View key={columnIndex} style={styles.column}>
                  {day && renderCell(day)}
                </View>
              ))}
            </View>
          ))}
        </View>
      ))}
      <View aria-hidden style={styles.legend}>
        {LEGEND_STATES.map((state) => (
          <View key={state} style={styles.legendItem}>
            <DayMark state={state} size={16} />
            <ThemedText variant="caption" color="textMuted">
              {t(`dayStates.${state}`)}
            </ThemedText>
          </View>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  month: { gap: spacing.xs, marginTop: spacing.xs },
  week: { flexDirection: 'row', gap: spacing.xs },
  column: { flex: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    marginTop: spacing.xs,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
