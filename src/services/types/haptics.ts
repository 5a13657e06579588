export type HapticPattern = 'selection' | 'pulse' | 'softPulse' | 'success';

export interface Haptics {
  play(pattern: HapticPattern): void;
}
