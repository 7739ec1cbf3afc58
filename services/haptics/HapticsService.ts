export type HapticEvent = 'selection' | 'success' | 'delete';

export type HapticsService = {
  playHaptic(event: HapticEvent): void;
};
