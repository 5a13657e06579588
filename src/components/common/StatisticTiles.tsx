import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Card } from './Card';
import { ThemedText } from './ThemedText';

const MIN_TILE_WIDTH = 86;

interface Props {
  statistics: { label: string; value: number }[];
}

export const StatisticTiles = ({ statistics }: Props): ReactNode => {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {statistics.map(({ label, value }) => (
        <Card
          key={label}
          accessible
          role="summary"
          aria-label={`${label}: ${value}`}
          style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
        >
          <ThemedText variant="title" isCentered>
            {value}
          </ThemedText>
          <ThemedText variant="caption" color="textMuted" isCentered>
            {label}
          </ThemedText>
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, gap: 0, paddingVertical: spacing.md, paddingHorizontal: spacing.xxs },
});
