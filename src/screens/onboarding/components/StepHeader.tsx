import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import { radii, sizes, spacing } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/ThemeContext';

const STEP_NUMBERS = [1, 2, 3];

interface Props {
  stepNumber: number;
}

export const StepHeader = ({ stepNumber }: Props): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {stepNumber > 1 && (
          <IconButton
            label={t('common.back')}
            icon="arrow-back"
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      <View
        accessible
        role="img"
        aria-label={t('onboarding.step', { step: stepNumber, total: STEP_NUMBERS.length })}
        style={styles.steps}
      >
        {STEP_NUMBERS.map((number) => (
          <View key={number} style={[styles.step, number <= stepNumber && styles.reachedStep]} />
        ))}
      </View>
      <View style={styles.side} />
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.edge,
    paddingVertical: spacing.sm,
  },
  side: { width: sizes.touchTarget },
  steps: { flexDirection: 'row', gap: 6, paddingVertical: spacing.sm },
  step: { width: 32, height: 5, borderRadius: radii.round, backgroundColor: colors.border },
  reachedStep: { backgroundColor: colors.primary },
}));
