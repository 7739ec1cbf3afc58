import type { RouteFailure } from '@/types/route';

const FAILURE_MESSAGES: Record<RouteFailure, string> = {
  offline: "You're offline — route needs a connection",
  timeout: 'The route is taking too long to load',
  unavailable: "Pinward's server can't be reached",
  refused: "The route couldn't be loaded",
  outside_coverage: 'Pinward has no routes in this area',
  no_route: 'No route found',
  no_transit_data: 'No transit timetable for this area',
  no_transit_route: 'No transit route found',
  no_location: "Your location isn't available",
};

const DEFINITIVE_FAILURES: readonly RouteFailure[] = [
  'outside_coverage',
  'no_route',
  'no_transit_data',
  'no_transit_route',
];

export function describeRouteFailure(failure: RouteFailure): string {
  return FAILURE_MESSAGES[failure];
}

/** Whether the server answered that no route exists, which supersedes a cached route. */
export function isDefinitiveFailure(failure: RouteFailure): boolean {
  return DEFINITIVE_FAILURES.includes(failure);
}
