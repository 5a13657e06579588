import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../components/common/ThemedText';
import { BREATH_PHASE_SEC, CRAVING_DURATION_SEC, getBreathPosition } from '../../../domain/craving';
import type { Stage } from '../../../domain/stage';
import { spacing } from '../../../theme/metrics';
import { useBreathCues } from '../hooks/useBreathCues';
import { BreathingRing } from './BreathingRing';
import { CravingReason } from './CravingReason';

interface Props {
  elapsedSec: number;
  stage: Stage;
  reason: string;
}

export const BreathingGuide = ({ elapsedSec, stage, reason }: Props): ReactNode => {
  const { t } = useTranslation();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useBreathCues(elapsedSec);
  const { phase } = getBreathPosition(elapsedSec);
  const remainingSec = CRAVING_DURATION_SEC - elapsedSec;
  const minutes = Math.floor(remainingSec / 60);
  const seconds = remainingSec % 60;

  return (
    <>
      <View style={styles.instruction}>
        <ThemedText variant="display" role="heading" isCentered>
          {t(`craving.phases.${phase}`)}
        </ThemedText>
        <ThemedText variant="message" color="textMuted" isCentered>
          {t(`craving.phaseNotes.${phase}`, { seconds: BREATH_PHASE_SEC[phase] })}
        </ThemedText>
      </View>
      <View style={styles.timer}>
        <BreathingRing elapsedSec={elapsedSec} stage={stage} />
        <ThemedText
          variant="title"
          role="timer"
          aria-label={t('craving.remaining', { minutes, seconds })}
          isCentered
          style={styles.digits}
        >
          {`${minutes}:${String(seconds).padStart(2, '0')}`}
        </ThemedText>
      </View>
      <CravingReason reason={reason} />
    </>
  );
};

const styles = StyleSheet.create({
  instruction: { gap: spacing.xs },
  timer: { gap: spacing.md },
  digits: { fontVariant: ['tabular-nums'] },
});
