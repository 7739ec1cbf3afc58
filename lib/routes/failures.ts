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

const FAILURE_ADVICE: Record<RouteFailure, string> = {
  offline: 'The compass works without a signal.',
  timeout: 'Your connection may be slow. The compass works without one.',
  unavailable: 'Your maps app and the compass still work.',
  refused: 'Try again in a moment.',
  outside_coverage: 'Your maps app may know the way.',
  no_route: 'Try another travel mode.',
  no_transit_data: 'You can walk or drive there instead.',
  no_transit_route: 'Try another time, or walk or drive there.',
  no_location: 'Pinward needs your position to plan a route.',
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

export function describeFailureAdvice(failure: RouteFailure): string {
  return FAILURE_ADVICE[failure];
}

/** Whether the server answered that no route exists, which supersedes a cached route. */
export function isDefinitiveFailure(failure: RouteFailure | null): boolean {
  return failure !== null && DEFINITIVE_FAILURES.includes(failure);
}
