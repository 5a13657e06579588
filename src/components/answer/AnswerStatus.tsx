import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getVowTitle } from '../../application/vowText';
import { useToday } from '../../context/AppContext';
import type { LocalDate } from '../../domain/localDate';
import type { VowRecord } from '../../domain/schemas';
import { findDayEntry } from '../../domain/vowRecord';
import { radii, sizes, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { FadeInView } from '../common/FadeInView';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { DayMark } from '../vow/DayMark';

interface Props {
  record: VowRecord;
  date: LocalDate;
  onPress: () => void;
}

/** The state of today or yesterday, as a button that changes it. */
export const AnswerStatus = ({ record, date, onPress }: Props): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles();
  const day = date === useToday() ? 'today' : 'yesterday';
  const state = findDayEntry(record, date)?.result ?? 'unanswered';
  const status = t(`answer.status.${day}.${state}`);
  const actionLabel = t(state === 'unanswered' ? 'answer.answer' : 'answer.change');

  return (
    <Touchable
      label={`${status}, ${actionLabel}`}
      accessibilityHint={getVowTitle(record.vow)}
      onPress={onPress}
      style={[styles.row, state !== 'unanswered' && styles.answered]}
    >
      <FadeInView key={state} initialScale={0.3}>
        <DayMark state={state} size={24} />
      </FadeInView>
      <View style={styles.labels}>
        <ThemedText variant="label" color={state === 'unanswered' ? 'textMuted' : 'text'}>
          {status}
        </ThemedText>
        <ThemedText variant="label" color="accent">
          {actionLabel}
        </ThemedText>
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  answered: {
    minHeight: sizes.button,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
