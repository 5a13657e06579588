import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../../context/AppContext';
import { BREATH_PHASE_SEC, getBreathPosition } from '../../../domain/craving';

/** Guides the breath without the screen: a pulse and an announcement for each phase. */
export const useBreathCues = (elapsedSec: number): void => {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { phase, remainingSec } = getBreathPosition(elapsedSec);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(t(`craving.phases.${phase}`));
    haptics.play('pulse');
  }, [haptics, phase, t]);

  // Soft pulses count the seconds of the inhale, so that it feels different from the exhale.
  useEffect(() => {
    if (phase === 'inhale' && remainingSec < BREATH_PHASE_SEC.inhale) haptics.play('softPulse');
  }, [haptics, phase, remainingSec]);
};
