import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getVowTitle } from '../../../application/vowText';
import { Medal } from '../../../components/awards/Medal';
import { FadeInView } from '../../../components/common/FadeInView';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { ThemedText } from '../../../components/common/ThemedText';
import { Sheet } from '../../../components/layout/Sheet';
import { useVowRecord } from '../../../context/AppContext';
import { useFormats } from '../../../context/FormatsContext';
import type { AwardKey } from '../../../domain/schemas';
import { spacing } from '../../../theme/metrics';
import { useAwardStanding } from '../hooks/useAwardStanding';

interface Props {
  awardKey: AwardKey;
}

export const AwardSheet = ({ awardKey }: Props): ReactNode => {
  const { t } = useTranslation();
  const { formatFullDate } = useFormats();
  const { earnedDate, vowId, progress } = useAwardStanding(awardKey);
  const record = useVowRecord(vowId);
  return (
    <Sheet
      eyebrow={
        earnedDate ? t('awards.earnedOn', { date: formatFullDate(earnedDate) }) : t('awards.locked')
      }
      title={t(`awards.names.${awardKey}`)}
    >
      <View style={styles.content}>
        <FadeInView initialScale={0.6}>
          <Medal awardKey={awardKey} isEarned={earnedDate !== undefined} size={112} />
        </FadeInView>
        <ThemedText isCentered>{t(`awards.descriptions.${awardKey}`)}</ThemedText>
        {record && (
          <ThemedText variant="label" color="accent" isCentered>
            {getVowTitle(record.vow)}
          </ThemedText>
        )}
        {progress && (
          <>
            <ProgressBar fraction={progress.current / progress.target} height={10} />
            <ThemedText variant="label" color="textMuted">
              {t('awards.progress', { ...progress })}
            </ThemedText>
          </>
        )}
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.md },
});
