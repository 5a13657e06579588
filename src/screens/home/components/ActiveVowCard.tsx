import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getVowTitle } from '../../../application/vowText';
import { CurrentPrompt } from '../../../components/answer/CurrentPrompt';
import { Card } from '../../../components/common/Card';
import { ThemedText } from '../../../components/common/ThemedText';
import { Touchable } from '../../../components/common/Touchable';
import { TermStrip } from '../../../components/vow/TermStrip';
import { VowHeading } from '../../../components/vow/VowHeading';
import { useToday } from '../../../context/AppContext';
import type { VowRecord } from '../../../domain/schemas';
import { getStage } from '../../../domain/stage';
import { getDayNumber } from '../../../domain/term';
import { findDayEntry } from '../../../domain/vowRecord';
import { getVowStats } from '../../../domain/vowStats';
import { spacing } from '../../../theme/metrics';

interface Props {
  record: VowRecord;
}

export const ActiveVowCard = memo(function ActiveVowCard({ record }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { vow } = record;
  const { currentStreak } = getVowStats(record);
  const dayLabel = t('common.dayOfTerm', { day: getDayNumber(vow, today), term: vow.termDays });
  const stageName = t(`stages.${getStage(record)}`);

  return (
    <Card>
      <Touchable
        label={[getVowTitle(vow), dayLabel, stageName, `${t('home.streak')} ${currentStreak}`].join(
          ', ',
        )}
        onPress={() => navigation.navigate('VowDetail', { vowId: vow.id })}
        style={styles.summary}
      >
        <VowHeading
          record={record}
          subtitle={`${dayLabel} · ${stageName}`}
          face={findDayEntry(record, today)?.result === 'held' ? 'happy' : undefined}
          accessory={
            <View style={styles.streak}>
              <ThemedText variant="title" color="accent" maxFontSizeMultiplier={1.3}>
                {currentStreak}
              </ThemedText>
              <ThemedText variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
                {t('home.streak')}
              </ThemedText>
            </View>
          }
        />
        <TermStrip record={record} today={today} />
      </Touchable>
      <CurrentPrompt record={record} />
    </Card>
  );
});

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  streak: { alignItems: 'flex-end' },
});
