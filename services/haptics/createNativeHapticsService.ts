import { noop } from 'es-toolkit';
import * as Haptics from 'expo-haptics';

import type { HapticEvent, HapticsService } from './HapticsService';

const HAPTIC_PLAYERS: Record<HapticEvent, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  delete: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
};

export function createNativeHapticsService(): HapticsService {
  return {
    playHaptic(event) {
      // A device without a vibration motor rejects, which must not fail the user's action.
      HAPTIC_PLAYERS[event]().catch(noop);
    },
  };
}
