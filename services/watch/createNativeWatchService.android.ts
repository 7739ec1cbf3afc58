import type { WatchService } from './WatchService';

/** Android has no watch app, and importing react-native-watch-connectivity there throws. */
export function createNativeWatchService(): WatchService | null {
  return null;
}
