import { QueryClient } from '@tanstack/react-query';

import type { Services } from '@/services/Services';

import { createDialogStore, type DialogStore } from './createDialogStore';
import { createEnvironmentStore, type EnvironmentStore } from './createEnvironmentStore';
import { createImportStore, type ImportStore } from './createImportStore';
import { createLocationStore, type LocationStore } from './createLocationStore';
import { createParkedCarStore, type ParkedCarStore } from './createParkedCarStore';
import { createPreferencesStore, type PreferencesStore } from './createPreferencesStore';
import { createProfileStore, type ProfileStore } from './createProfileStore';
import { createQuickNavStore, type QuickNavStore } from './createQuickNavStore';
import { createToastLayoutStore, type ToastLayoutStore } from './createToastLayoutStore';
import { createToastStore, type ToastStore } from './createToastStore';
import { type CrashReportStore, createCrashReportStore } from './feedback/createCrashReportStore';
import { createFeedbackStore, type FeedbackStore } from './feedback/createFeedbackStore';
import { type AddressLookup, createAddressLookup } from './pins/createAddressLookup';
import { createPinStore, type PinStore } from './pins/createPinStore';
import { createRouteCache, type RouteCache } from './routes/createRouteCache';
import { createSyncStore, type SyncStore } from './sync/createSyncStore';
import { createTripStore, type TripStore } from './trip/createTripStore';

export type Stores = {
  addresses: AddressLookup;
  crashReports: CrashReportStore;
  dialog: DialogStore;
  environment: EnvironmentStore;
  feedback: FeedbackStore;
  location: LocationStore;
  parkedCar: ParkedCarStore;
  pins: PinStore;
  placeImport: ImportStore;
  preferences: PreferencesStore;
  profile: ProfileStore;
  queryClient: QueryClient;
  quickNav: QuickNavStore;
  routes: RouteCache;
  sync: SyncStore;
  toastLayout: ToastLayoutStore;
  toasts: ToastStore;
  trip: TripStore;
};

/** Performs no I/O. */
export function createStores(services: Services): Stores {
  const { storage } = services;
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false }, mutations: { networkMode: 'always' } },
  });
  const environment = createEnvironmentStore(services);
  const location = createLocationStore(services.location, environment);
  const pins = createPinStore(storage);
  const profile = createProfileStore(storage, services.device);
  const quickNav = createQuickNavStore(storage);
  quickNav.followPins(pins);

  return {
    addresses: createAddressLookup(services.routing, pins, queryClient),
    crashReports: createCrashReportStore(services, environment),
    dialog: createDialogStore(),
    environment,
    feedback: createFeedbackStore(services, profile, environment),
    location,
    parkedCar: createParkedCarStore(storage),
    pins,
    placeImport: createImportStore(services, pins),
    preferences: createPreferencesStore(storage),
    profile,
    queryClient,
    quickNav,
    routes: createRouteCache(services, queryClient, location, environment),
    sync: createSyncStore({ services, environment, pins, profile, queryClient, quickNav }),
    toastLayout: createToastLayoutStore(),
    toasts: createToastStore(),
    trip: createTripStore(services),
  };
}

/** Rejects when a read fails, and can then be called again. */
export async function loadStores(stores: Stores): Promise<void> {
  await Promise.all([
    stores.pins.load(),
    stores.preferences.load(),
    stores.profile.load(),
    stores.quickNav.load(),
    stores.routes.load(),
    stores.sync.load(),
    stores.feedback.load(),
    stores.parkedCar.load(),
    stores.trip.load(),
    stores.location.refreshAccess(),
  ]);
}
