import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ProgressBar } from '../../components/common/ProgressBar';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TabHeader } from '../../components/layout/TabHeader';
import { useStoreState } from '../../context/AppContext';
import { AWARD_KEYS } from '../../domain/schemas';
import { spacing } from '../../theme/metrics';
import { AwardTile } from './components/AwardTile';

const MIN_TILE_WIDTH = 84;
const MAX_COLUMN_COUNT = 3;

export const AwardsScreen = (): ReactNode => {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const earnedCount = useStoreState((state) => state.awards.length);
  // Each tile occupies its own width and one gap.
  const rowWidth = width - 2 * spacing.edge + spacing.sm;
  const fittingCount = Math.floor(rowWidth / (MIN_TILE_WIDTH * fontScale + spacing.sm));
  const columnCount = Math.min(Math.max(fittingCount, 1), MAX_COLUMN_COUNT);
  const tileWidth = Math.floor(rowWidth / columnCount) - spacing.sm;

  return (
    <ScrollScreen>
      <TabHeader
        eyebrow={t('awards.earnedCount', { earned: earnedCount, total: AWARD_KEYS.length })}
        title={t('tabs.Awards')}
      />
      <ProgressBar fraction={earnedCount / AWARD_KEYS.length} trackColor="border" />
      <View style={styles.grid}>
        {AWARD_KEYS.map((awardKey) => (
          <AwardTile key={awardKey} awardKey={awardKey} width={tileWidth} />
        ))}
      </View>
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
