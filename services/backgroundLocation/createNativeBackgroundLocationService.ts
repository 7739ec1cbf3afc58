import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { THEME_COLORS } from '@/constants/theme';
import { SECOND_MS } from '@/lib/time';

import { toPositionFix } from '../location/toPositionFix';
import type { BackgroundFixHandler, BackgroundLocationService } from './BackgroundLocationService';

const TASK_NAME = 'pinward-trip-location';
const UPDATE_INTERVAL_MS = 5 * SECOND_MS;

const TASK_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.High,
  // A stationary device must keep reporting, because each fix also checks the trip's timeout.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  timeInterval: UPDATE_INTERVAL_MS,
  deferredUpdatesInterval: UPDATE_INTERVAL_MS,
  showsBackgroundLocationIndicator: true,
  // With a foreground service, Android needs no background location permission.
  foregroundService: {
    notificationTitle: 'Trip in progress',
    notificationBody: 'Pinward uses your location until you arrive or tap Stop.',
    notificationColor: THEME_COLORS.light.primary,
  },
};

/** Call this in the entry's module scope: the system can run the task without mounting a view. */
export function createNativeBackgroundLocationService(): BackgroundLocationService {
  let handleFixes: BackgroundFixHandler | null = null;

  TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
    TASK_NAME,
    async ({ data, error }) => handleFixes?.(error ? [] : data.locations.map(toPositionFix)),
  );

  return {
    startUpdates: () => Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS),

    async stopUpdates() {
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      }
    },

    setFixHandler(handler) {
      handleFixes = handler;
    },
  };
}
