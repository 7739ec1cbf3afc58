import { noop, withTimeout } from 'es-toolkit';

import { buildDirectionsUrls } from '@/lib/routes/directionsUrls';
import { SECOND_MS } from '@/lib/time';
import type { TripPlan } from '@/types/trip';

import { useServices } from '../useServices';
import { useStores } from '../useStores';

const START_TIMEOUT_MS = 2 * SECOND_MS;

const BATTERY_NOTICE = {
  title: 'Background location uses battery',
  message:
    'Pinward follows your trip while your maps app is open, which can drain the battery heavily. ' +
    'It stops when you arrive or tap Stop.',
  confirmLabel: 'Continue',
  cancelLabel: 'Not this trip',
};

type TripActions = {
  /** Starts the trip, then hands it to the maps app. Needs no route. */
  startTrip: (plan: TripPlan) => Promise<void>;
  openMapsApp: (plan: TripPlan) => Promise<void>;
};

export function useTripActions(): TripActions {
  const { device, linking } = useServices();
  const { dialog, location, pins, preferences, profile, toasts, trip } = useStores();

  async function confirmBackgroundLocation(): Promise<boolean> {
    // An approximate fix never counts as an arrival, so updates would run until the timeout.
    if (location.getState().access !== 'precise') return false;
    if (profile.getState().batteryNoticeAck) return true;
    if (!(await dialog.requestConfirmation(BATTERY_NOTICE))) return false;
    profile.setFields({ batteryNoticeAck: true }).catch(toasts.showWriteError);
    return true;
  }

  async function openMapsApp({ destination, mode }: TripPlan): Promise<void> {
    for (const url of buildDirectionsUrls(
      destination,
      mode,
      preferences.getState().mapsApp,
      device,
    )) {
      const isOpened = await linking.openUrl(url).then(
        () => true,
        () => false,
      );
      if (isOpened) return;
    }
    toasts.showToast({ message: "Couldn't open a maps app.", tone: 'error' });
  }

  async function startTrip(plan: TripPlan): Promise<void> {
    const { pinId } = plan.destination;
    if (pinId) pins.markUsed(pinId, plan.mode).catch(toasts.showWriteError);
    const usesBackgroundLocation = await confirmBackgroundLocation();
    // Android refuses to start location updates once the maps app is in front, so they start
    // first. After the timeout the hand-off goes ahead without them.
    await withTimeout(() => trip.startTrip(plan, usesBackgroundLocation), START_TIMEOUT_MS).catch(
      noop,
    );
    await openMapsApp(plan);
  }

  return { startTrip, openMapsApp };
}
