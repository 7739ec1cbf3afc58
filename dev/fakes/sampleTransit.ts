import { encodeGeometry } from '@/lib/routes/geometry';
import { HOUR_MS, MINUTE_MS, toTimestamp } from '@/lib/time';
import type { Point } from '@/types/geo';
import type {
  RouteOption,
  RouteRequest,
  RouteResponse,
  StopDepartures,
  TransitLeg,
} from '@/types/route';

const TIME_ZONE = 'Etc/GMT-2';
const WALK = { mode: 'walk', lineName: '', headsign: null, color: null, textColor: null } as const;
const TRAM = {
  mode: 'tram',
  lineName: '4',
  headsign: 'Katajanokka',
  color: '#00804A',
  textColor: '#FFFFFF',
} as const;
const FERRY = {
  mode: 'ferry',
  lineName: '19',
  headsign: 'Fortress',
  color: '#007A97',
  textColor: '#FFFFFF',
} as const;

type Line = typeof WALK | typeof TRAM | typeof FERRY;
type Waypoint = { name: string; point: Point; time: string };

function formatLocalTime(startMs: number, minutes: number): string {
  return toTimestamp(startMs + minutes * MINUTE_MS + 2 * HOUR_MS).replace('Z', '+02:00');
}

function buildLeg(line: Line, start: Waypoint, end: Waypoint, stops: Waypoint[] = []): TransitLeg {
  const isWalk = line.mode === 'walk';
  return {
    ...line,
    agencyName: isWalk ? null : 'Sample Transit',
    fromStop: start.name,
    fromStopId: start.name || null,
    toStop: end.name,
    toStopId: end.name || null,
    departAt: start.time,
    arriveAt: end.time,
    timeZone: TIME_ZONE,
    delaySeconds: line === TRAM ? 0 : null,
    intermediateStops: stops.map(({ name, point, time }) => ({
      id: name,
      name,
      point,
      arriveAt: time,
    })),
    distanceMeters: isWalk ? 140 : 1200,
    geometry: encodeGeometry([start.point, end.point]),
  };
}

function buildItinerary(
  { from, to }: RouteRequest,
  requestedMs: number,
  waitMinutes: number,
): RouteOption {
  const buildWaypoint = (name: string, fraction: number, minutes: number): Waypoint => ({
    name,
    point: {
      lat: from.lat + (to.lat - from.lat) * fraction,
      lon: from.lon + (to.lon - from.lon) * fraction,
    },
    time: formatLocalTime(requestedMs, waitMinutes + minutes),
  });
  const tramStop = buildWaypoint('Lasipalatsi', 0.1, 2);
  const transferStop = buildWaypoint('Kauppatori', 0.5, 10);
  const pier = buildWaypoint('Suomenlinna', 0.9, 30);
  return {
    etaSeconds: (waitMinutes + 32) * 60,
    distanceMeters: 2680,
    geometry: encodeGeometry([from, to]),
    steps: [],
    legs: [
      buildLeg(WALK, buildWaypoint('', 0, 0), tramStop),
      buildLeg(TRAM, tramStop, transferStop, [buildWaypoint('Senaatintori', 0.3, 6)]),
      buildLeg(FERRY, buildWaypoint('Kauppatori', 0.5, 15), pier),
      buildLeg(WALK, pier, buildWaypoint('', 1, 32)),
    ],
    via: null,
    traffic: null,
  };
}

/** Tram 4 and ferry 19, leaving in 2 minutes and arriving in 34; the same again 10 minutes later. */
export function buildTransitResponse(request: RouteRequest): RouteResponse {
  const requestedMs = request.departAt ? Date.parse(request.departAt) : Date.now();
  return {
    ...buildItinerary(request, requestedMs, 2),
    alternatives: [buildItinerary(request, requestedMs, 12)],
    currentRoute: null,
  };
}

/** One departure of each state: on time, late, cancelled and scheduled. */
export function buildStopDepartures(stopName: string): StopDepartures {
  const formatTime = (minutes: number): string => formatLocalTime(Date.now(), minutes);
  return {
    stopName,
    timeZone: TIME_ZONE,
    departures: [
      { ...TRAM, scheduledAt: formatTime(4), expectedAt: formatTime(4), isCancelled: false },
      { ...TRAM, scheduledAt: formatTime(5), expectedAt: formatTime(7), isCancelled: false },
      { ...TRAM, scheduledAt: formatTime(11), expectedAt: null, isCancelled: true },
      { ...FERRY, scheduledAt: formatTime(75), expectedAt: null, isCancelled: false },
    ],
  };
}
