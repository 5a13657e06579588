import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getVowTitle } from '../../../application/vowText';
import { Card } from '../../../components/common/Card';
import { Section } from '../../../components/common/Section';
import { ThemedText } from '../../../components/common/ThemedText';
import { DayMark } from '../../../components/vow/DayMark';
import { useFormats } from '../../../context/FormatsContext';
import { listHistoryItems } from '../../../domain/insights';
import type { LocalDate } from '../../../domain/localDate';
import type { VowRecords } from '../../../domain/schemas';
import { listRecords } from '../../../domain/vowStatus';
import { spacing } from '../../../theme/metrics';

interface Props {
  records: VowRecords;
  date: LocalDate;
}

export const HistoryDay = memo(function HistoryDay({ records, date }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatListDate } = useFormats();
  return (
    <Section title={formatListDate(date)}>
      <Card>
        {listHistoryItems(listRecords(records), date).map(({ vow, entry }) => {
          const state = entry?.result ?? 'unanswered';
          const details = [
            t(`dayStates.${state}`),
            entry?.trigger && t(`triggers.${entry.trigger}`),
          ]
            .filter(Boolean)
            .join(' · ');
          return (
            <View
              key={vow.id}
              accessible
              aria-label={`${getVowTitle(vow)}: ${details}`}
              style={styles.row}
            >
              <DayMark state={state} size={24} />
              <View style={styles.text}>
                <ThemedText variant="message">{getVowTitle(vow)}</ThemedText>
                <ThemedText variant="caption" color="textMuted">
                  {details}
                </ThemedText>
              </View>
            </View>
          );
        })}
      </Card>
    </Section>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
