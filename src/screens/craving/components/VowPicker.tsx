import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../components/common/ThemedText';
import { AnimatedCompanion } from '../../../components/companion/AnimatedCompanion';
import { VowRow } from '../../../components/vow/VowRow';
import { useToday } from '../../../context/AppContext';
import type { VowRecord } from '../../../domain/schemas';
import { getDayNumber } from '../../../domain/term';
import { spacing } from '../../../theme/metrics';
import { CravingFrame } from './CravingFrame';

interface Props {
  records: VowRecord[];
  onSelect: (vowId: string) => void;
}

export const VowPicker = ({ records, onSelect }: Props): ReactNode => {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <CravingFrame title={t('tabs.Craving')}>
      <View style={styles.introduction}>
        <AnimatedCompanion stage="flame" face="calm" size={120} />
        <ThemedText variant="title" role="heading" isCentered>
          {t('craving.pickTitle')}
        </ThemedText>
        <ThemedText color="textMuted" isCentered>
          {t('craving.pickBody')}
        </ThemedText>
      </View>
      <View style={styles.rows}>
        {records.map((record) => (
          <VowRow
            key={record.vow.id}
            record={record}
            subtitle={t('common.dayOfTerm', {
              day: getDayNumber(record.vow, today),
              term: record.vow.termDays,
            })}
            onPress={() => onSelect(record.vow.id)}
          />
        ))}
      </View>
    </CravingFrame>
  );
};

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.xs },
  rows: { flexGrow: 1, gap: spacing.sm, marginTop: spacing.sm },
});
