import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Medal } from '../../../components/awards/Medal';
import { useCardStyles } from '../../../components/common/Card';
import { ThemedText } from '../../../components/common/ThemedText';
import { Touchable } from '../../../components/common/Touchable';
import { useFormats } from '../../../context/FormatsContext';
import { usePresentSheet } from '../../../context/SheetContext';
import type { AwardKey } from '../../../domain/schemas';
import { spacing } from '../../../theme/metrics';
import { useAwardStanding } from '../hooks/useAwardStanding';
import { AwardSheet } from './AwardSheet';

interface Props {
  awardKey: AwardKey;
  width: number;
}

export const AwardTile = ({ awardKey, width }: Props): ReactNode => {
  const { t } = useTranslation();
  const { formatShortDate, formatFullDate } = useFormats();
  const presentSheet = usePresentSheet();
  const { earnedDate, progress } = useAwardStanding(awardKey);
  const name = t(`awards.names.${awardKey}`);
  const progressText = progress && t('awards.progress', { ...progress });
  const spokenState = earnedDate
    ? t('awards.earnedOn', { date: formatFullDate(earnedDate) })
    : `${t('awards.locked')}, ${progressText}`;

  return (
    <Touchable
      label={`${name}, ${spokenState}`}
      onPress={() => presentSheet(<AwardSheet awardKey={awardKey} />)}
      style={[useCardStyles().card, styles.tile, { width }]}
    >
      <Medal awardKey={awardKey} isEarned={earnedDate !== undefined} size={64} />
      <ThemedText variant="smallLabel" isCentered style={styles.name}>
        {name}
      </ThemedText>
      <ThemedText variant="caption" color={earnedDate ? 'accent' : 'textMuted'} isCentered>
        {earnedDate ? formatShortDate(earnedDate) : progressText}
      </ThemedText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xxs,
  },
  name: { flexGrow: 1, marginTop: spacing.sm },
});
