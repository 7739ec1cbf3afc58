import CheapRuler from 'cheap-ruler';
import { sumBy } from 'es-toolkit';

import type { Point } from '@/types/geo';
import type { RouteOption } from '@/types/route';

import { decodeGeometry } from '../routes/geometry';
import { SECOND_MS } from '../time';
import { getItineraryTimes } from '../transit/itinerary';

const MAX_DEVIATION_METERS = 60;
/** A route starts on the nearest street, which can be this far from the traveller. */
const MAX_START_DEVIATION_METERS = 500;
const START_LENGTH_METERS = 20;

export type TripProgress = {
  /** The step to show: the first one at the start, then the next maneuver. For transit, the leg. */
  stepIndex: number;
  /** Null for transit. */
  metersToManeuver: number | null;
  remainingSeconds: number;
};

function getStreetProgress({ geometry, steps }: RouteOption, position: Point): TripProgress | null {
  const line = decodeGeometry(geometry).map(({ lat, lon }): [number, number] => [lon, lat]);
  if (line.length < 2) return null;

  const ruler = new CheapRuler(position.lat, 'meters');
  const { point, index } = ruler.pointOnLine(line, [position.lon, position.lat]);
  const isAtStart = ruler.lineDistance([...line.slice(0, index + 1), point]) < START_LENGTH_METERS;
  const deviationMeters = ruler.distance(point, [position.lon, position.lat]);
  if (deviationMeters > (isAtStart ? MAX_START_DEVIATION_METERS : MAX_DEVIATION_METERS))
    return null;

  const nextIndex = steps.findIndex(({ geometryIndex }) => geometryIndex > index);
  const step = steps[nextIndex - 1];
  const nextStep = steps[nextIndex];
  if (!step || !nextStep) return null;

  const stepEnd = nextStep.geometryIndex + 1;
  const stepMeters = ruler.lineDistance(line.slice(step.geometryIndex, stepEnd));
  const remainingMeters = ruler.lineDistance([point, ...line.slice(index + 1, stepEnd)]);
  const remainingFraction = stepMeters > 0 ? remainingMeters / stepMeters : 0;
  const laterSeconds = sumBy(steps.slice(nextIndex), ({ durationSeconds }) => durationSeconds);
  return {
    stepIndex: isAtStart && nextIndex === 1 ? 0 : nextIndex,
    metersToManeuver: Math.round(step.distanceMeters * remainingFraction),
    remainingSeconds: Math.round(step.durationSeconds * remainingFraction) + laterSeconds,
  };
}

/**
 * Transit follows the clock, because there is no fix underground. Null off the route, without a
 * position, and after an itinerary's arrival time.
 */
export function getTripProgress(
  option: RouteOption,
  position: Point | null,
  nowMs: number,
): TripProgress | null {
  const times = getItineraryTimes(option);
  if (!times) return position && getStreetProgress(option, position);

  const stepIndex = option.legs.findIndex(({ arriveAt }) => Date.parse(arriveAt) > nowMs);
  if (stepIndex === -1) return null;
  const remainingSeconds = Math.round((Date.parse(times.arriveAt) - nowMs) / SECOND_MS);
  return { stepIndex, metersToManeuver: null, remainingSeconds };
}

export function isOffRoute(option: RouteOption, position: Point): boolean {
  return option.steps.length > 0 && getStreetProgress(option, position) === null;
}
