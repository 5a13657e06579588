import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCardStyles } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { ThemedText } from '../../../components/common/ThemedText';
import { Touchable } from '../../../components/common/Touchable';
import { StillCompanion } from '../../../components/companion/StillCompanion';
import type { Character } from '../../../domain/schemas';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { spacing } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/ThemeContext';

interface Props {
  character: Character;
  isSelected: boolean;
  onPress: () => void;
}

export const CharacterOption = ({ character, isSelected, onPress }: Props): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const name = t(`characters.${character}.name`);
  const description = t(`characters.${character}.description`);
  return (
    <Touchable
      role="radio"
      label={name}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onPress}
      style={[useCardStyles().card, styles.option, isSelected && styles.selected]}
    >
      {!isLargeText && <StillCompanion stage="flame" face={character} size={60} hasTile />}
      <View style={styles.text}>
        <ThemedText variant="heading">{name}</ThemedText>
        <ThemedText variant="caption" color="textMuted">
          {description}
        </ThemedText>
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? 'primary' : 'outline'}
        size={24}
      />
    </Touchable>
  );
};

const useStyles = createThemedStyles((colors) => ({
  option: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  selected: { borderWidth: 2, borderColor: colors.primary, padding: spacing.md - 1 },
  text: { flex: 1, gap: spacing.xxs },
}));
