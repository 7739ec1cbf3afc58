import { uniqBy } from 'es-toolkit';

import type { MapMarker } from '@/types/map';
import type { RouteOption, TransitLeg } from '@/types/route';

import { decodeGeometry } from '../routes/geometry';
import { selectRides } from './itinerary';
import { formatStopClockTime } from './time';

/** A point of the timeline, and the leg that leaves it. */
export type TimelineNode = {
  name: string;
  stopId: string | null;
  time: string;
  /** When the previous ride arrives, if that is before the minute of `time`. */
  arrivalTime: string | null;
  leg: TransitLeg | null;
};

function getEarlierArrival(previousLeg: TransitLeg | undefined, departAt: string): string | null {
  if (!previousLeg || previousLeg.mode === 'walk') return null;
  const { arriveAt } = previousLeg;
  return formatStopClockTime(arriveAt) === formatStopClockTime(departAt) ? null : arriveAt;
}

export function buildTimeline({ legs }: RouteOption, destinationName: string): TimelineNode[] {
  const nodes = legs.map<TimelineNode>((leg, index) => ({
    name: leg.fromStop || 'Your location',
    stopId: leg.fromStopId,
    time: leg.departAt,
    arrivalTime: getEarlierArrival(legs[index - 1], leg.departAt),
    leg,
  }));
  const lastLeg = legs.at(-1);
  if (lastLeg) {
    const { toStop, toStopId, arriveAt } = lastLeg;
    nodes.push({
      name: toStop || destinationName,
      stopId: toStopId,
      time: arriveAt,
      arrivalTime: null,
      leg: null,
    });
  }
  return nodes;
}

/** A marker, with the stop's id, wherever the traveller boards or alights. */
export function buildStopMarkers(option: RouteOption): MapMarker[] {
  const stops = selectRides(option).flatMap((ride) => {
    const points = decodeGeometry(ride.geometry);
    return [
      { id: ride.fromStopId, label: ride.fromStop, point: points[0] },
      { id: ride.toStopId, label: ride.toStop, point: points.at(-1) },
    ];
  });
  return uniqBy(stops, ({ id }) => id).flatMap(({ id, label, point }) =>
    id !== null && point ? { kind: 'stop', id, label, point } : [],
  );
}
