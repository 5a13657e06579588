import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { HeroCard } from '../../../components/common/HeroCard';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { ThemedText } from '../../../components/common/ThemedText';
import { AnimatedCompanion } from '../../../components/companion/AnimatedCompanion';
import { useToday } from '../../../context/AppContext';
import type { VowRecord } from '../../../domain/schemas';
import { findNextStage, getStage } from '../../../domain/stage';
import { getDayNumber } from '../../../domain/term';
import { findDayEntry } from '../../../domain/vowRecord';
import { useStartText } from '../../../hooks/useStartText';
import { spacing } from '../../../theme/metrics';

interface Props {
  record: VowRecord;
  isScheduled: boolean;
}

export const StageHero = ({ record, isScheduled }: Props): ReactNode => {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const today = useToday();
  const { vow } = record;
  const startText = useStartText(vow);
  const stage = getStage(record);
  const nextStage = findNextStage(record, today);
  const dayNumber = isScheduled ? 0 : getDayNumber(vow, today);
  const remainingDays = vow.termDays - dayNumber;

  return (
    <HeroCard direction="row">
      <AnimatedCompanion
        stage={stage}
        face={findDayEntry(record, today)?.result === 'held' ? 'happy' : undefined}
        size={Math.min(width * 0.4, 170)}
      />
      <View style={styles.details}>
        <ThemedText variant="caption" color="onHeroMuted">
          {isScheduled ? startText : t('common.dayOfTerm', { day: dayNumber, term: vow.termDays })}
        </ThemedText>
        <ThemedText variant="display" color="onHero">
          {t(`stages.${stage}`)}
        </ThemedText>
        <ProgressBar fraction={dayNumber / vow.termDays} trackColor="heroTrack" />
        <ThemedText variant="caption" color="onHeroMuted">
          {remainingDays === 0
            ? t('vowDetail.lastDay')
            : t('vowDetail.remainingDays', { count: remainingDays })}
        </ThemedText>
        {nextStage && (
          <ThemedText variant="caption" color="held">
            {t('vowDetail.nextStage', {
              count: nextStage.remainingHeldDays,
              stage: t(`stages.${nextStage.stage}`),
            })}
          </ThemedText>
        )}
      </View>
    </HeroCard>
  );
};

const styles = StyleSheet.create({
  details: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
