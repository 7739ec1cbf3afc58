import type { Unsubscribe } from '@/types/subscription';

import type { LocationStore } from '../createLocationStore';
import type { TripStore } from './createTripStore';

/** Ends the active trip on arrival or timeout while the app is open, without background location. */
export function watchTrip(tripStore: TripStore, location: LocationStore): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleTimeout(): void {
    clearTimeout(timer);
    const { trip } = tripStore.getState();
    if (trip) timer = setTimeout(tripStore.stopTrip, trip.expiresAtMs - Date.now());
  }

  scheduleTimeout();
  const unsubscribeTrip = tripStore.subscribe(scheduleTimeout);
  const unsubscribeLocation = location.subscribe(({ fix }) => {
    if (fix && tripStore.getState().trip) void tripStore.checkTrip([fix]);
  });

  return () => {
    clearTimeout(timer);
    unsubscribeTrip();
    unsubscribeLocation();
  };
}
