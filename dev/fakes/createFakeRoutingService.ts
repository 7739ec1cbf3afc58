import { delay } from 'es-toolkit';

import { API_TIMEOUT_MS } from '@/constants/limits';
import { ApiError } from '@/services/api/ApiError';
import type { RoutingService } from '@/services/routing/RoutingService';
import type { Point } from '@/types/geo';
import type { RouteRequest } from '@/types/route';

import { buildDriveResponse, buildWalkResponse } from './sampleStreetRoutes';
import { buildStopDepartures, buildTransitResponse } from './sampleTransit';

export const FAKE_ROUTING_MODES = ['fixed', 'delay', 'failure', 'empty-transit'] as const;
export type FakeRoutingMode = (typeof FAKE_ROUTING_MODES)[number];

type ModeOptions = {
  /** For `delay`. A value at or above the API timeout rejects as a timeout. */
  delayMs: number;
  /** For `failure`. */
  error: ApiError;
};

export type FakeRoutingService = RoutingService & {
  setMode(mode: FakeRoutingMode, options?: Partial<ModeOptions>): void;
  routeRequests: RouteRequest[];
  geocodeRequests: Point[];
  departureRequests: string[];
};

const DEFAULT_OPTIONS: ModeOptions = { delayMs: 3000, error: new ApiError('http', 500) };
const RESPONSE_BUILDERS = {
  drive: buildDriveResponse,
  transit: buildTransitResponse,
  walk: buildWalkResponse,
};

export function createFakeRoutingService(): FakeRoutingService {
  let mode: FakeRoutingMode = 'fixed';
  let options = DEFAULT_OPTIONS;
  const routeRequests: RouteRequest[] = [];
  const geocodeRequests: Point[] = [];
  const departureRequests: string[] = [];

  async function simulateNetwork(): Promise<void> {
    if (mode === 'failure') throw options.error;
    if (mode !== 'delay') return;
    const { delayMs } = options;
    await delay(Math.min(delayMs, API_TIMEOUT_MS));
    if (delayMs >= API_TIMEOUT_MS) throw new ApiError('timeout');
  }

  return {
    routeRequests,
    geocodeRequests,
    departureRequests,

    setMode(nextMode, nextOptions) {
      mode = nextMode;
      options = { ...DEFAULT_OPTIONS, ...nextOptions };
    },

    async getRoute(request) {
      routeRequests.push(request);
      await simulateNetwork();
      if (mode === 'empty-transit' && request.mode === 'transit') {
        throw new ApiError('http', 404, 'no_transit_route');
      }
      return RESPONSE_BUILDERS[request.mode](request);
    },

    async reverseGeocode(point) {
      geocodeRequests.push(point);
      await simulateNetwork();
      return { address: 'Fabianinkatu 27, Helsinki', street: 'Fabianinkatu' };
    },

    async getDepartures(stopId) {
      departureRequests.push(stopId);
      await simulateNetwork();
      const stop = buildStopDepartures(stopId);
      return mode === 'empty-transit' ? { ...stop, departures: [] } : stop;
    },
  };
}
