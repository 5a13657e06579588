import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getVowTitle } from '../../application/vowText';
import type { VowRecord } from '../../domain/schemas';
import { getStage } from '../../domain/stage';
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
export const VowHeading = ({ record, subtitle, face, accessory }: Props): ReactNode => (
  <View style={styles.heading}>
    <StillCompanion stage={getStage(record)} face={face} size={52} hasTile />
    <View style={styles.text}>
      <ThemedText variant="heading">{getVowTitle(record.vow)}</ThemedText>
      <ThemedText variant="caption" color="textMuted">
        {subtitle}
      </ThemedText>
    </View>
    {accessory}
  </View>
);

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
});
