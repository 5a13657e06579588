import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { ThemedText } from '../../../components/common/ThemedText';
import { Touchable } from '../../../components/common/Touchable';
import { StillCompanion } from '../../../components/companion/StillCompanion';
import { useHasPlus, useStoreState } from '../../../context/AppContext';
import { LOOKS } from '../../../domain/schemas';
import { getEffectiveLook } from '../../../domain/settings';
import { useUpdateSettings } from '../../../hooks/useUpdateSettings';
import { radii, spacing } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/ThemeContext';

export const LookChoice = (): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();
  const hasPlus = useHasPlus();
  const selectedLook = useStoreState((state) => getEffectiveLook(state.settings));

  return (
    <View role="radiogroup" aria-label={t('settings.look')} style={styles.row}>
      {LOOKS.map((look) => {
        const isSelected = look === selectedLook;
        const isLocked = !hasPlus && !isSelected;
        const name = t(`looks.${look}`);
        const selectLook = (): void => {
          if (isLocked) navigation.navigate('Upgrade');
          else if (!isSelected) updateSettings({ look });
        };
        return (
          <Touchable
            key={look}
            role="radio"
            label={isLocked ? `${name}: ${t('common.needsPlus')}` : name}
            aria-checked={isSelected}
            onPress={selectLook}
            style={styles.option}
          >
            <View style={[styles.frame, isSelected && styles.selectedFrame]}>
              <StillCompanion stage="flame" look={look} size={50} hasTile />
              {isLocked && (
                <View style={styles.lock}>
                  <Icon name="lock-closed" color="onHeld" size={10} />
                </View>
              )}
            </View>
            <ThemedText variant="caption" color={isSelected ? 'text' : 'textMuted'}>
              {name}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  option: { flexGrow: 1, alignItems: 'center', gap: spacing.xxs },
  frame: { padding: 2, borderRadius: radii.card, borderWidth: 2, borderColor: colors.surface },
  selectedFrame: { borderColor: colors.primary },
  lock: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.held,
  },
}));
