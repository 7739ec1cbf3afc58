import { AxiosError } from 'axios';
import { noop } from 'es-toolkit';

import { type ApiClient, createApiClient } from '@/services/api/createApiClient';
import { createHttpFeedbackService } from '@/services/feedback/createHttpFeedbackService';
import { createHttpRoutingService } from '@/services/routing/createHttpRoutingService';
import type { RoutingService } from '@/services/routing/RoutingService';
import type { Services } from '@/services/Services';
import { createNativeStorageService } from '@/services/storage/createNativeStorageService';
import type { StorageService } from '@/services/storage/StorageService';
import { createHttpSyncService } from '@/services/sync/createHttpSyncService';

import { createBrowserAppearanceService } from './browser/createBrowserAppearanceService';
import { createBrowserFilesService } from './browser/createBrowserFilesService';
import { createBrowserScreenshotService } from './browser/createBrowserScreenshotService';
import { createBrowserSecureStorageService } from './browser/createBrowserSecureStorageService';
import type { SettingsStore } from './createSettingsStore';
import type { FakeRoutingService } from './fakes/createFakeRoutingService';
import type { FakeServices } from './fakes/createFakeServices';
import { createBrowserMapView } from './map/createBrowserMapView';
import { recordShownRoute } from './map/recordShownRoute';
import { ROUTING_ERRORS } from './simulatedFailures';

const createPendingPromise = (): Promise<never> => new Promise(noop);

const PENDING_ROUTING: RoutingService = {
  getRoute: createPendingPromise,
  reverseGeocode: createPendingPromise,
  getDepartures: createPendingPromise,
};

function connectFakes({ connectivity, location }: FakeServices, settings: SettingsStore): void {
  const { access, fix, isOnline } = settings.getState();
  location.state.setState({ access, fix });
  connectivity.setOnline(isOnline);
  location.state.subscribe(({ access, fix }) => settings.setState({ access, fix }));
  connectivity.state.subscribe(({ isOnline }) => settings.setState({ isOnline }));
}

function createSwitchableClient(apiUrl: string, settings: SettingsStore): ApiClient {
  const client = createApiClient(apiUrl);
  client.instance.interceptors.request.use((request) => {
    if (settings.getState().isOnline) return request;
    throw new AxiosError('The preview is set to offline', AxiosError.ERR_NETWORK);
  });
  return client;
}

function createSwitchableRouting(
  serverRouting: RoutingService,
  fakeRouting: FakeRoutingService,
  settings: SettingsStore,
): RoutingService {
  function selectRouting(): RoutingService {
    const { routing, routingError } = settings.getState();
    if (routing === 'server') return serverRouting;
    if (routing === 'pending') return PENDING_ROUTING;
    fakeRouting.setMode(routing, { error: ROUTING_ERRORS[routingError] });
    return fakeRouting;
  }

  return {
    getRoute: (...parameters) => selectRouting().getRoute(...parameters),
    reverseGeocode: (...parameters) => selectRouting().reverseGeocode(...parameters),
    getDepartures: (...parameters) => selectRouting().getDepartures(...parameters),
  };
}

function createSwitchableStorage(storage: StorageService, settings: SettingsStore): StorageService {
  function throwIfFailing(operation: 'read' | 'write'): void {
    if (settings.getState().storageFailure === operation) {
      throw new Error(`The preview is set to fail each storage ${operation}`);
    }
  }

  return {
    async readItems(keys) {
      throwIfFailing('read');
      return storage.readItems(keys);
    },
    async writeItems(entries) {
      throwIfFailing('write');
      return storage.writeItems(entries);
    },
  };
}

/** The real server and storage, with fakes in place of the phone's hardware and other apps. */
export function createPreviewServices(
  apiUrl: string,
  fakes: FakeServices,
  settings: SettingsStore,
): Services {
  connectFakes(fakes, settings);
  const client = createSwitchableClient(apiUrl, settings);
  return {
    ...fakes,
    appearance: createBrowserAppearanceService(),
    feedback: createHttpFeedbackService(client),
    files: createBrowserFilesService(),
    MapView: recordShownRoute(createBrowserMapView(`${apiUrl}/dev/map.geojson`, fakes.location)),
    routing: createSwitchableRouting(createHttpRoutingService(client), fakes.routing, settings),
    screenshots: createBrowserScreenshotService(),
    secureStorage: createBrowserSecureStorageService(),
    storage: createSwitchableStorage(createNativeStorageService(), settings),
    sync: createHttpSyncService(client),
  };
}
