import type { Point } from '@/types/geo';
import type { GeocodedAddress } from '@/types/pin';
import type { RouteRequest, RouteResponse, StopDepartures } from '@/types/route';

/** A failed request rejects with an `ApiError`. */
export type RoutingService = {
  getRoute(request: RouteRequest): Promise<RouteResponse>;
  reverseGeocode(point: Point): Promise<GeocodedAddress>;
  getDepartures(stopId: string): Promise<StopDepartures>;
};
