import { ApiError } from '@/services/api/ApiError';
import type { RouteFailure } from '@/types/route';

/** A failure that the app detects by itself, without an error response. */
export class RouteError extends Error {
  constructor(readonly failure: RouteFailure) {
    super(`Route request failed: failure=${failure}`);
    this.name = 'RouteError';
  }
}

/** `error` is the rejection of the latest request, or null after a success. */
export function toRouteFailure(error: unknown, isOnline: boolean): RouteFailure | null {
  if (!isOnline) return 'offline';
  if (error === null) return null;
  if (error instanceof RouteError) return error.failure;
  // Any other error is an invalid response body, such as a captive portal's page.
  if (!(error instanceof ApiError) || error.kind === 'network') return 'unavailable';
  if (error.kind === 'timeout') return 'timeout';
  switch (error.code) {
    case 'outside_coverage':
    case 'no_route':
    case 'no_transit_data':
    case 'no_transit_route':
      return error.code;
    default:
      return 'refused';
  }
}
