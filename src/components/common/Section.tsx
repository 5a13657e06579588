import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { ThemedText } from './ThemedText';

interface Props {
  title: string;
  children?: ReactNode;
  footnote?: string;
}

/** An uppercase label over its content. */
export const Section = ({ title, children, footnote }: Props): ReactNode => (
  <View style={styles.section}>
    <ThemedText variant="section" color="textMuted" role="heading">
      {title}
    </ThemedText>
    {children}
    {footnote && (
      <ThemedText variant="caption" color="textMuted">
        {footnote}
      </ThemedText>
    )}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.sm },
});
