import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getVowTitle } from '../../application/vowText';
import { useToday } from '../../context/AppContext';
import { usePresentSheet } from '../../context/SheetContext';
import type { LocalDate } from '../../domain/localDate';
import { DAY_RESULTS, type VowRecord } from '../../domain/schemas';
import { useTapCooldown } from '../../context/TapCooldownContext';
import { spacing } from '../../theme/metrics';
import { Button } from '../common/Button';
import { ThemedText } from '../common/ThemedText';
import { AnswerSheet } from './AnswerSheet';
import { AnswerStatus } from './AnswerStatus';
import { useQuickAnswer } from './useQuickAnswer';

interface Props {
  record: VowRecord;
  /** The open date that Held and Slipped answer: today or yesterday. */
  questionDate?: LocalDate;
  /** The date whose state is shown with a way to change it. */
  statusDate?: LocalDate;
}

export const DayPrompt = ({ record, questionDate, statusDate }: Props): ReactNode => {
  const { t } = useTranslation();
  const today = useToday();
  const presentSheet = usePresentSheet();
  const answerQuickly = useQuickAnswer(record.vow.id);
  // An answer puts another control under the finger, which a double tap must not reach.
  const runOutsideCooldown = useTapCooldown();

  return (
    <View style={styles.prompt}>
      {questionDate && (
        <>
          <ThemedText variant="label">
            {t(questionDate === today ? 'answer.cardQuestion' : 'answer.yesterdayQuestion')}
          </ThemedText>
          <View style={styles.buttons}>
            {DAY_RESULTS.map((result) => (
              <Button
                key={result}
                label={t(`dayStates.${result}`)}
                hint={getVowTitle(record.vow)}
                variant={result === 'held' ? 'primary' : 'secondary'}
                style={styles.button}
                onPress={() => runOutsideCooldown(() => answerQuickly(questionDate, result))}
              />
            ))}
          </View>
        </>
      )}
      {statusDate && (
        <AnswerStatus
          record={record}
          date={statusDate}
          onPress={() =>
            runOutsideCooldown(() =>
              presentSheet(<AnswerSheet vowId={record.vow.id} date={statusDate} />),
            )
          }
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  prompt: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%', paddingHorizontal: spacing.xs },
});
