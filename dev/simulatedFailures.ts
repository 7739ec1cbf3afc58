import { ApiError } from '@/services/api/ApiError';

/** What the fake routing service rejects with in its `failure` mode. */
export const ROUTING_ERRORS = {
  refused: new ApiError('http', 500),
  timeout: new ApiError('timeout'),
  unavailable: new ApiError('network'),
  'outside-coverage': new ApiError('http', 404, 'outside_coverage'),
  'no-route': new ApiError('http', 404, 'no_route'),
  'no-transit-data': new ApiError('http', 404, 'no_transit_data'),
};

export type RoutingErrorName = keyof typeof ROUTING_ERRORS;

export const ROUTING_ERROR_NAMES = Object.keys(ROUTING_ERRORS) as RoutingErrorName[];

export const STORAGE_FAILURES = ['none', 'read', 'write'] as const;

export type StorageFailure = (typeof STORAGE_FAILURES)[number];
