import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { ThemedText } from '../common/ThemedText';
import { StillCompanion } from './StillCompanion';
import type { AppearanceProps } from './useAppearance';

interface Props extends AppearanceProps {
  message: string;
}

/** A small companion with one line, on any surface. */
export const CompanionRemark = ({ message, ...appearanceProps }: Props): ReactNode => (
  <View style={styles.remark}>
    <StillCompanion {...appearanceProps} size={52} hasTile />
    <ThemedText variant="message">{message}</ThemedText>
  </View>
);

const styles = StyleSheet.create({
  remark: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
