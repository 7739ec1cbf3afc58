import type { LocationAccess, PositionFix } from '@/types/geo';
import type { Unsubscribe } from '@/types/subscription';

export type LocationService = {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system's "while using the app" prompt if the system still allows it. */
  requestAccess(): Promise<LocationAccess>;
  /** The fix may be of any age. */
  getLastKnownFix(): Promise<PositionFix | null>;
  /** Delivers high-accuracy foreground fixes, also while the device is stationary. */
  watchPosition(listener: (fix: PositionFix) => void): Promise<Unsubscribe>;
};
