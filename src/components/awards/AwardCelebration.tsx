import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useActions, useServices, useStoreState } from '../../context/AppContext';
import type { EarnedAward } from '../../domain/schemas';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radii, shadows, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { FadeInView } from '../common/FadeInView';
import { IconButton } from '../common/IconButton';
import { ThemedText } from '../common/ThemedText';
import { Medal } from './Medal';

const DISPLAY_DURATION_MS = 5000;
/** Keeps the banner below the buttons of every header. */
const HEADER_CLEARANCE = 70;

interface Props {
  /** False while the banner would interrupt the user or could not be seen. */
  isAllowed: boolean;
}

/** Celebrates new awards once, in a banner that leaves the screen beneath it usable. */
export const AwardCelebration = ({ isAllowed }: Props): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const { haptics } = useServices();
  const { markAwardsShown } = useActions();
  // Hides the banner even if storing `shown` fails.
  const [dismissedAwards, setDismissedAwards] = useState<EarnedAward[]>([]);
  const newAwards = useStoreState(({ awards }) =>
    awards.filter((award) => !award.shown && !dismissedAwards.includes(award)),
  );
  const awardKey = isAllowed ? newAwards.at(-1)?.awardKey : undefined;
  const heading = t('awards.newAward', { count: newAwards.length });

  const dismiss = (): void => {
    setDismissedAwards([...dismissedAwards, ...newAwards]);
    void markAwardsShown(newAwards.map((award) => award.awardKey));
  };
  const handleTimeout = useEffectEvent(dismiss);

  useEffect(() => {
    if (!awardKey) return undefined;
    haptics.play('success');
    AccessibilityInfo.announceForAccessibility(`${heading}: ${t(`awards.names.${awardKey}`)}`);
    const timeout = setTimeout(() => handleTimeout(), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [awardKey, haptics, heading, t]);

  if (!awardKey) return null;
  return (
    <FadeInView
      key={awardKey}
      role="alert"
      style={[styles.banner, { top: insets.top + HEADER_CLEARANCE }]}
    >
      {!isLargeText && (
        <FadeInView initialScale={0.2}>
          <Medal awardKey={awardKey} isEarned size={76} />
        </FadeInView>
      )}
      <View accessible style={styles.text}>
        <ThemedText variant="section" color="held">
          {heading}
        </ThemedText>
        <ThemedText variant="title" color="onHero">
          {t(`awards.names.${awardKey}`)}
        </ThemedText>
      </View>
      <View style={styles.dismiss}>
        <IconButton
          label={t('awards.dismiss')}
          icon="close"
          color="onHeroMuted"
          isPlain
          onPress={dismiss}
        />
      </View>
    </FadeInView>
  );
};

const useStyles = createThemedStyles((colors) => ({
  banner: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    minHeight: 142,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.edge,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: colors.held,
    backgroundColor: colors.heroEnd,
    boxShadow: shadows.raised,
  },
  text: { flex: 1, gap: spacing.xs },
  dismiss: { position: 'absolute', top: 0, right: 0 },
}));
