import type { LocationObject } from 'expo-location';

import type { PositionFix } from '@/types/geo';

export function toPositionFix({ coords, timestamp }: LocationObject): PositionFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    // An unknown accuracy is negative on iOS and 0 on Android.
    accuracyMeters: coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null,
    timestampMs: timestamp,
  };
}
