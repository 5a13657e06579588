import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getVowTitle } from '../../application/vowText';
import type { VowRecord } from '../../domain/schemas';
import { getStage } from '../../domain/stage';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme/metrics';
import { ThemedText } from '../common/ThemedText';
import type { Face } from '../companion/companionArt';
import { StillCompanion } from '../companion/StillCompanion';

interface Props {
  record: VowRecord;
  subtitle: string;
  face?: Face;
  accessory?: ReactNode;
}

/** A vow's companion, title and one line of status. */
export const VowHeading = ({ record, subtitle, face, accessory }: Props): ReactNode => {
  const isLargeText = useIsLargeText();
  const text = (
    <View style={[styles.text, !isLargeText && styles.betweenControls]}>
      <ThemedText variant="heading">{getVowTitle(record.vow)}</ThemedText>
      <ThemedText variant="caption" color="textMuted">
        {subtitle}
      </ThemedText>
    </View>
  );
  return (
    <View style={styles.text}>
      <View style={styles.heading}>
        <StillCompanion stage={getStage(record)} face={face} size={52} hasTile />
        {!isLargeText && text}
        {accessory}
      </View>
      {isLargeText && text}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  text: { gap: spacing.xxs },
  betweenControls: { flex: 1 },
});
