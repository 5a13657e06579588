import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { ThemedText } from '../../../components/common/ThemedText';
import { useFormats } from '../../../context/FormatsContext';
import { spacing } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/ThemeContext';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 84;

interface Props {
  /** Indexed from Sunday. At least one is positive. */
  counts: number[];
}

export const WeekdayChart = ({ counts }: Props): ReactNode => {
  const { t } = useTranslation();
  const { weekdays } = useFormats();
  const styles = useStyles();
  const maxCount = Math.max(...counts);
  return (
    <Card style={styles.chart}>
      {weekdays.map(({ index, initial, name }) => {
        const count = counts[index] ?? 0;
        const height = Math.max((count / maxCount) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);
        return (
          <View
            key={index}
            accessible
            role="img"
            aria-label={`${name}: ${t('insights.slipCount', { count })}`}
            style={styles.column}
          >
            <ThemedText variant="caption" color="textMuted" maxFontSizeMultiplier={1.3} isCentered>
              {count}
            </ThemedText>
            <View style={[styles.bar, count === maxCount && styles.tallestBar, { height }]} />
            <ThemedText variant="caption" color="textMuted" isCentered>
              {initial}
            </ThemedText>
          </View>
        );
      })}
    </Card>
  );
};

const useStyles = createThemedStyles((colors) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  column: { flex: 1, gap: spacing.xs },
  bar: { borderRadius: spacing.sm, backgroundColor: colors.chartMuted },
  tallestBar: { backgroundColor: colors.primary },
}));
