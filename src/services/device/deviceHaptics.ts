import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import type { HapticPattern, Haptics } from '../types/haptics';
import { captureFailure } from './captureFailure';

const PLAYERS_BY_PATTERN: Record<HapticPattern, () => Promise<void>> = {
  selection: () => selectionAsync(),
  pulse: () => impactAsync(ImpactFeedbackStyle.Medium),
  softPulse: () => impactAsync(ImpactFeedbackStyle.Soft),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export const createDeviceHaptics = (): Haptics => ({
  play: (pattern) => void captureFailure('hapticFailed', PLAYERS_BY_PATTERN[pattern]),
});
