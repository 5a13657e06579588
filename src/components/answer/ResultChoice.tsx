import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DAY_RESULTS, type DayResult } from '../../domain/schemas';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { Icon } from '../common/Icon';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { DAY_STATE_APPEARANCE } from '../vow/DayMark';

interface Props {
  selectedResult: DayResult | undefined;
  onSelect: (result: DayResult) => void;
}

export const ResultChoice = ({ selectedResult, onSelect }: Props): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.row}>
      {DAY_RESULTS.map((result) => {
        const isSelected = result === selectedResult;
        const { color, icon } = DAY_STATE_APPEARANCE[result];
        return (
          <Touchable
            key={result}
            role="radio"
            label={t(`dayStates.${result}`)}
            aria-checked={isSelected}
            onPress={() => onSelect(result)}
            style={[styles.option, isSelected && styles[result]]}
          >
            {isSelected && <Icon name={icon} color={color} size={18} />}
            <ThemedText variant="label" color={isSelected ? color : 'text'}>
              {t(`dayStates.${result}`)}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    minWidth: '45%',
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  held: { borderColor: colors.todayOutline, backgroundColor: colors.held },
  slipped: { borderColor: colors.onSlipped, backgroundColor: colors.slipped },
}));
