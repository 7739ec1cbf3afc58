import type { HapticEvent, HapticsService } from '@/services/haptics/HapticsService';

export type FakeHapticsService = HapticsService & { playedEvents: HapticEvent[] };

export function createFakeHapticsService(): FakeHapticsService {
  const playedEvents: HapticEvent[] = [];
  return { playedEvents, playHaptic: (event) => playedEvents.push(event) };
}
