import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LocalDate } from '../../domain/localDate';
import type { VowRecord } from '../../domain/schemas';
import { listTermDays } from '../../domain/vowStats';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';

interface Props {
  record: VowRecord;
  today: LocalDate;
}

const DAYS_PER_ROW = 30;

/** One mark for each day of the term. It is decorative: the calendar reads the days aloud. */
export const TermStrip = ({ record, today }: Props): ReactNode => {
  const styles = useStyles();
  const days = listTermDays(record, today);
  const rows = Array.from({ length: Math.ceil(days.length / DAYS_PER_ROW) }, (_, rowIndex) =>
    days.slice(rowIndex * DAYS_PER_ROW, (rowIndex + 1) * DAYS_PER_ROW),
  );
  return (
    <View aria-hidden style={styles.strip}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map(({ date, state }) => (
            <View key={date} style={[styles.day, styles[state]]} />
          ))}
        </View>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  strip: { gap: 3 },
  row: { flexDirection: 'row', gap: 3 },
  day: { flex: 1, height: 6, borderRadius: radii.round },
  held: { backgroundColor: colors.held },
  slipped: { backgroundColor: colors.slippedMark },
  unanswered: { borderWidth: 1, borderColor: colors.outline },
  future: { backgroundColor: colors.surfaceMuted },
}));
