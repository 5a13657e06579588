import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { ThemedText } from '../common/ThemedText';

interface Props {
  title: string;
  eyebrow: string;
  action?: ReactNode;
}

/** The large title of a tab. It scrolls with the content. */
export const TabHeader = ({ title, eyebrow, action }: Props): ReactNode => (
  <View style={styles.header}>
    <View style={styles.titles}>
      <ThemedText variant="caption" color="textMuted">
        {eyebrow}
      </ThemedText>
      <ThemedText variant="display" role="heading">
        {title}
      </ThemedText>
    </View>
    {action}
  </View>
);

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  titles: { flex: 1 },
});
