import type { UnitSystem } from '@/types/preferences';
import type { LegMode, Maneuver, RouteOption, RouteResult } from '@/types/route';

import { formatDistance } from '../format/distance';
import { formatDuration, getDurationQuantities } from '../format/duration';
import { expandUnits } from '../format/quantity';
import { describeRouteFailure } from '../routes/failures';
import { getRouteExpiryMs } from '../routes/staleness';
import { describeLeg } from '../transit/itinerary';
import { formatStopTime } from '../transit/time';
import { WATCH_PROTOCOL_VERSION, type WatchDirections, type WatchEta } from './protocol';

// Keeps a reply well under WatchConnectivity's message limit of about 65 KB.
const MAX_STEP_COUNT = 100;

/** SF Symbols names. */
const STEP_SYMBOLS: Record<Maneuver | LegMode, string> = {
  depart: 'arrow.up',
  straight: 'arrow.up',
  slight_left: 'arrow.up.left',
  left: 'arrow.turn.up.left',
  sharp_left: 'arrow.down.left',
  slight_right: 'arrow.up.right',
  right: 'arrow.turn.up.right',
  sharp_right: 'arrow.down.right',
  u_turn_left: 'arrow.uturn.down',
  u_turn_right: 'arrow.uturn.down',
  keep_left: 'arrow.up.left',
  keep_right: 'arrow.up.right',
  ramp_left: 'arrow.up.left',
  ramp_right: 'arrow.up.right',
  merge: 'arrow.triangle.merge',
  roundabout: 'arrow.triangle.2.circlepath',
  roundabout_exit: 'arrow.triangle.2.circlepath',
  stairs: 'figure.stairs',
  elevator: 'arrow.up.arrow.down',
  arrive: 'flag.fill',
  walk: 'figure.walk',
  subway: 'tram.fill.tunnel',
  tram: 'tram.fill',
  bus: 'bus.fill',
  train: 'train.side.front.car',
  ferry: 'ferry.fill',
  other: 'cablecar.fill',
};

export function buildWatchEta({ route, isStale }: RouteResult): WatchEta | null {
  if (!route) return null;
  const { etaSeconds } = route.response;
  return {
    quantities: getDurationQuantities(etaSeconds),
    spokenText: expandUnits(formatDuration(etaSeconds)),
    fetchedAtMs: route.fetchedAtMs,
    staleAtMs: isStale ? route.fetchedAtMs : getRouteExpiryMs(route),
  };
}

function buildSteps(
  { steps, legs }: RouteOption,
  unitSystem: UnitSystem,
  nowMs: number,
): WatchDirections['steps'] {
  return [
    ...steps.map(({ maneuver, instruction, distanceMeters }) => ({
      symbol: STEP_SYMBOLS[maneuver],
      title: instruction,
      detail: distanceMeters > 0 ? formatDistance(distanceMeters, unitSystem) : '',
    })),
    ...legs.map((leg) => ({
      symbol: STEP_SYMBOLS[leg.mode],
      title: describeLeg(leg),
      detail: `${formatStopTime(leg.departAt, nowMs)} from ${leg.fromStop || 'here'}`,
    })),
  ].slice(0, MAX_STEP_COUNT);
}

export function buildWatchDirections(
  result: RouteResult,
  unitSystem: UnitSystem,
  nowMs: number,
): WatchDirections {
  const option = result.route?.response;
  return {
    version: WATCH_PROTOCOL_VERSION,
    eta: buildWatchEta(result),
    summary: option ? formatDistance(option.distanceMeters, unitSystem) : null,
    steps: option ? buildSteps(option, unitSystem, nowMs) : [],
    failure: result.failure && describeRouteFailure(result.failure),
  };
}
