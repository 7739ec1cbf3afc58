import { encodeGeometry } from '@/lib/routes/geometry';
import type { Point } from '@/types/geo';
import type { RouteOption, RouteRequest, RouteResponse } from '@/types/route';

type OptionValues = Pick<RouteOption, 'etaSeconds' | 'distanceMeters' | 'via'>;

/** A route of two equal halves that meet at the second of `points`. */
export function buildStreetOption(
  points: [Point, Point, Point],
  values: OptionValues,
): RouteOption {
  const half = {
    distanceMeters: Math.round(values.distanceMeters / 2),
    durationSeconds: Math.round(values.etaSeconds / 2),
  };
  return {
    ...values,
    geometry: encodeGeometry(points),
    steps: [
      { ...half, instruction: 'Head north on Fabianinkatu', maneuver: 'depart', geometryIndex: 0 },
      { ...half, instruction: `Turn left onto ${values.via}`, maneuver: 'left', geometryIndex: 1 },
      {
        instruction: 'You have arrived at your destination',
        maneuver: 'arrive',
        distanceMeters: 0,
        durationSeconds: 0,
        geometryIndex: 2,
      },
    ],
    legs: [],
    traffic: null,
  };
}

/** 10 minutes, 800 m. */
export function buildWalkResponse({ from, to }: RouteRequest): RouteResponse {
  const option = buildStreetOption([from, { lat: to.lat, lon: from.lon }, to], {
    etaSeconds: 600,
    distanceMeters: 800,
    via: 'Kaivokatu',
  });
  return { ...option, alternatives: [], currentRoute: null };
}

/** 18 minutes via Kaivokatu, or 21 minutes via Unioninkatu. */
export function buildDriveResponse({ from, to, currentRoute }: RouteRequest): RouteResponse {
  const fastest = buildStreetOption([from, { lat: to.lat, lon: from.lon }, to], {
    etaSeconds: 1080,
    distanceMeters: 2100,
    via: 'Kaivokatu',
  });
  const alternative = buildStreetOption([from, { lat: from.lat, lon: to.lon }, to], {
    etaSeconds: 1260,
    distanceMeters: 2400,
    via: 'Unioninkatu',
  });
  const remaining =
    [fastest, alternative].find(({ geometry }) => geometry === currentRoute?.geometry) ?? null;
  return {
    ...fastest,
    alternatives: [alternative],
    currentRoute: currentRoute ? { state: remaining ? 'following' : 'off_route', remaining } : null,
  };
}
