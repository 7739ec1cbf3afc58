import type { ColorName } from '@/constants/theme';
import type { RouteOption, RouteResponse } from '@/services/api/generated';

import type { Point } from './geo';
import type { TravelMode } from './travel';

// Type-only, so that lib/ can use the API's types without importing a service.
export type {
  CongestedStretch,
  Departure,
  LegMode,
  Maneuver,
  RouteOption,
  RouteRequest,
  RouteResponse,
  StopDepartures,
  TransitLeg,
} from '@/services/api/generated';

/** The cache key of a route. `departAt` applies to transit only; without it, the trip starts now. */
export type RouteQuery = { destination: Point; mode: TravelMode; departAt?: string };

export type CachedRoute = {
  response: RouteResponse;
  origin: Point;
  /** The geometry that `response.currentRoute` describes. */
  followedGeometry: string | null;
  fetchedAtMs: number;
};

export type RouteFailure =
  | 'offline'
  | 'timeout'
  | 'unavailable'
  | 'refused'
  | 'outside_coverage'
  | 'no_route'
  | 'no_transit_data'
  | 'no_transit_route'
  | 'no_location';

/** A failed refresh has both a `failure` and the earlier `route`, which is then stale. */
export type RouteResult = {
  route: CachedRoute | null;
  failure: RouteFailure | null;
  isStale: boolean;
};

/** A closed `selected` option is not among `options`, and its ETA no longer holds. */
export type RouteSelection = {
  options: readonly RouteOption[];
  selected: RouteOption;
  isClosed: boolean;
};

/** `savedMinutes` is null when the followed route is closed. */
export type Detour = { option: RouteOption; savedMinutes: number | null };

export type TransitStop = { id: string; name: string };

/** A traffic or punctuality status, in words and in colour. */
export type StatusText = { text: string; color: ColorName };
