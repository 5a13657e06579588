import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { ThemedText } from '../../../components/common/ThemedText';
import { TRIGGER_CATEGORIES, type TriggerCounts } from '../../../domain/insights';
import { spacing } from '../../../theme/metrics';

interface Props {
  counts: TriggerCounts;
}

export const TriggerChart = ({ counts }: Props): ReactNode => {
  const { t } = useTranslation();
  const maxCount = Math.max(...Object.values(counts));
  const categories = TRIGGER_CATEGORIES.filter(
    (category) => counts[category] > 0 || (category !== 'other' && category !== 'notGiven'),
  ).sort((left, right) => counts[right] - counts[left]);

  return (
    <Card>
      {categories.map((category) => {
        const name = t(`triggers.${category}`);
        const count = counts[category];
        return (
          <View
            key={category}
            accessible
            role="img"
            aria-label={`${name}: ${t('insights.slipCount', { count })}`}
            style={styles.row}
          >
            <View style={styles.labels}>
              <ThemedText variant="message">{name}</ThemedText>
              <ThemedText variant="label">{count}</ThemedText>
            </View>
            <ProgressBar
              fraction={count / maxCount}
              color={count === maxCount ? 'primary' : 'chartMuted'}
              height={10}
            />
          </View>
        );
      })}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  labels: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
