import { START_POINT } from '@/dev/fakes/createFakeLocationService';
import { buildStreetOption } from '@/dev/fakes/sampleStreetRoutes';
import { buildTransitResponse } from '@/dev/fakes/sampleTransit';
import { toTimestamp } from '@/lib/time';
import type { Destination } from '@/types/destination';
import type { CachedRoute, Departure, RouteOption, RouteResponse } from '@/types/route';

import { buildPointNorth, NOW_MS } from './builders';

export const DESTINATION: Destination = {
  ...buildPointNorth(800),
  pinId: null,
  name: 'Harbour Inn',
  type: 'hotel',
};

const TURN_DISTANCES_METERS = { Kaivokatu: 400, Unioninkatu: 300, Bulevardi: 200 };

/** 800 m due north in 10 minutes, with one turn onto `via`. Each `via` has its own geometry. */
export function buildOption({
  via = 'Kaivokatu',
  ...overrides
}: Partial<RouteOption> & { via?: keyof typeof TURN_DISTANCES_METERS } = {}): RouteOption {
  const turnPoint = buildPointNorth(TURN_DISTANCES_METERS[via]);
  const values = { etaSeconds: overrides.etaSeconds ?? 600, distanceMeters: 800, via };
  return { ...buildStreetOption([START_POINT, turnPoint, DESTINATION], values), ...overrides };
}

/** By default: walk 09:43, tram 4 09:45–09:53, ferry 19 09:58–10:13, walk until 10:15. */
export function buildItinerary(departAt = toTimestamp(NOW_MS)): RouteResponse {
  return buildTransitResponse({ from: START_POINT, to: DESTINATION, mode: 'transit', departAt });
}

export function buildResponse(
  [best, ...alternatives]: RouteOption[],
  currentRoute: RouteResponse['currentRoute'] = null,
): RouteResponse {
  return { ...best!, alternatives, currentRoute };
}

export function buildCachedRoute(overrides: Partial<CachedRoute> = {}): CachedRoute {
  const response = buildResponse([buildOption()]);
  return {
    response,
    origin: START_POINT,
    followedGeometry: null,
    fetchedAtMs: NOW_MS,
    ...overrides,
  };
}

export function buildDeparture(overrides: Partial<Departure> = {}): Departure {
  return {
    mode: 'tram',
    lineName: '4',
    headsign: 'Katajanokka',
    color: null,
    textColor: null,
    scheduledAt: '2027-01-09T09:45:00+02:00',
    expectedAt: null,
    isCancelled: false,
    ...overrides,
  };
}
