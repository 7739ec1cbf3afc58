import type { RouteFailure } from '@/types/route';

/** `summary` fits half the width of a small phone. */
type FailureTexts = { message: string; advice: string; summary: string };

const FAILURE_TEXTS: Record<RouteFailure, FailureTexts> = {
  offline: {
    message: "You're offline — route needs a connection",
    advice: 'The compass works without a signal.',
    summary: "You're offline",
  },
  timeout: {
    message: 'The route is taking too long to load',
    advice: 'Your connection may be slow. The compass works without one.',
    summary: 'Slow connection',
  },
  unavailable: {
    message: "Pinward's server can't be reached",
    advice: 'Your maps app and the compass still work.',
    summary: 'Server unavailable',
  },
  refused: {
    message: "The route couldn't be loaded",
    advice: 'Try again in a moment.',
    summary: "Couldn't load",
  },
  outside_coverage: {
    message: 'Pinward has no routes in this area',
    advice: 'Your maps app may know the way.',
    summary: 'No routes here',
  },
  no_route: {
    message: 'No route found',
    advice: 'Try another travel mode.',
    summary: 'No route found',
  },
  no_transit_data: {
    message: 'No transit timetable for this area',
    advice: 'You can walk or drive there instead.',
    summary: 'No timetable here',
  },
  no_transit_route: {
    message: 'No transit route found',
    advice: 'Try another time, or walk or drive there.',
    summary: 'No transit route',
  },
  no_location: {
    message: "Your location isn't available",
    advice: 'Pinward needs your position to plan a route.',
    summary: 'Needs location',
  },
};

const DEFINITIVE_FAILURES: readonly RouteFailure[] = [
  'outside_coverage',
  'no_route',
  'no_transit_data',
  'no_transit_route',
];

export function describeRouteFailure(failure: RouteFailure): string {
  return FAILURE_TEXTS[failure].message;
}

export function describeFailureAdvice(failure: RouteFailure): string {
  return FAILURE_TEXTS[failure].advice;
}

export function summarizeRouteFailure(failure: RouteFailure): string {
  return FAILURE_TEXTS[failure].summary;
}

/** Whether the server answered that no route exists, which supersedes a cached route. */
export function isDefinitiveFailure(failure: RouteFailure | null): boolean {
  return failure !== null && DEFINITIVE_FAILURES.includes(failure);
}
