import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { AwardKey } from '../../domain/schemas';
import { radii, shadows } from '../../theme/metrics';
import { createThemedStyles, useColors } from '../../theme/ThemeContext';
import { Icon, type IconName } from '../common/Icon';
import { ThemedText } from '../common/ThemedText';

const EMBLEMS: Record<AwardKey, IconName | number> = {
  firstHeldDay: 'checkmark',
  streak3: 3,
  streak7: 7,
  streak14: 14,
  streak30: 30,
  streak60: 60,
  streak90: 90,
  firstCraving: 'leaf',
  tenCravings: 'water',
  firstVow: 'flag',
  completed30: 'ribbon',
  completed90: 'trophy',
  noSlips: 'diamond',
  heldAfterSlip: 'arrow-redo',
  sevenJournalLines: 'book',
  threeVows: 'bonfire',
};

interface Props {
  awardKey: AwardKey;
  isEarned: boolean;
  size: number;
}

export const Medal = ({ awardKey, isEarned, size }: Props): ReactNode => {
  const styles = useStyles();
  const colors = useColors();
  const emblem = EMBLEMS[awardKey];
  const color = isEarned ? 'onHeld' : 'textMuted';

  return (
    <View
      aria-hidden
      style={[
        styles.rim,
        isEarned && styles.earnedRim,
        { width: size, height: size, padding: size * 0.06 },
      ]}
    >
      <LinearGradient
        colors={
          isEarned
            ? [colors.medalStart, colors.medalEnd]
            : [colors.surfaceMuted, colors.surfaceMuted]
        }
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={styles.disc}
      >
        {typeof emblem === 'number' ? (
          <ThemedText
            variant="display"
            color={color}
            allowFontScaling={false}
            style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
          >
            {emblem}
          </ThemedText>
        ) : (
          <Icon name={emblem} color={color} size={size * 0.42} />
        )}
      </LinearGradient>
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  rim: { borderRadius: radii.round, backgroundColor: colors.surfaceMuted },
  earnedRim: { backgroundColor: colors.medalRim, boxShadow: shadows.glow },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
}));
