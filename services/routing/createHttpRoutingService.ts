import { toPoint } from '@/lib/geo';

import type { ApiClient } from '../api/createApiClient';
import * as api from '../api/generated';
import { zReverseGeocodeResponse, zRouteResponse, zStopDepartures } from '../api/generated/zod.gen';
import type { RoutingService } from './RoutingService';

/**
 * Sends coordinates alone, even when a caller passes a pin as a point. Validates each response,
 * because a captive portal answers any request with status 200.
 */
export function createHttpRoutingService(client: ApiClient): RoutingService {
  return {
    async getRoute(request) {
      const body = { ...request, from: toPoint(request.from), to: toPoint(request.to) };
      const { data } = await api.getRoute({ client, body });
      return zRouteResponse.parse(data);
    },

    async reverseGeocode(point) {
      const { data } = await api.reverseGeocode({ client, body: toPoint(point) });
      return zReverseGeocodeResponse.parse(data);
    },

    async getDepartures(stopId) {
      const { data } = await api.getDepartures({ client, path: { stop_id: stopId } });
      return zStopDepartures.parse(data);
    },
  };
}
