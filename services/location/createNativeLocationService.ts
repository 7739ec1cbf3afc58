import * as Location from 'expo-location';

import type { LocationAccess } from '@/types/geo';

import type { LocationService } from './LocationService';
import { toPositionFix } from './toPositionFix';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  // Android's default filter of 50 m would never refine the fix of a stationary device.
  distanceInterval: 0,
  timeInterval: 2000,
  // Declining Android's network-location dialog rejects the request even when GPS works.
  mayShowUserSettingsDialog: false,
};

async function toAccess(permission: Location.LocationPermissionResponse): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'disabled';
  // Android reports an expired "Only this time" as denied, although the prompt can be shown again.
  if (!permission.granted) return permission.canAskAgain ? 'undetermined' : 'denied';
  const isApproximate =
    permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
  return isApproximate ? 'approximate' : 'precise';
}

export function createNativeLocationService(): LocationService {
  return {
    getAccess: async () => toAccess(await Location.getForegroundPermissionsAsync()),
    requestAccess: async () => toAccess(await Location.requestForegroundPermissionsAsync()),

    async getLastKnownFix() {
      const position = await Location.getLastKnownPositionAsync();
      return position && toPositionFix(position);
    },

    async watchPosition(listener) {
      const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, (position) =>
        listener(toPositionFix(position)),
      );
      return () => subscription.remove();
    },
  };
}
