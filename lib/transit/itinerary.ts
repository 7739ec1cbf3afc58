import { compact, uniq } from 'es-toolkit';

import type { LegMode, RouteOption, TransitLeg } from '@/types/route';

import { formatCount } from '../text';
import { SECOND_MS } from '../time';
import { formatStopClockTime, formatStopDay, formatStopTime } from './time';

const LEG_MODE_LABELS: Record<LegMode, string> = {
  walk: 'Walk',
  subway: 'Subway',
  tram: 'Tram',
  bus: 'Bus',
  train: 'Train',
  ferry: 'Ferry',
  other: 'Line',
};

export function selectRides({ legs }: RouteOption): TransitLeg[] {
  return legs.filter(({ mode }) => mode !== 'walk');
}

export function selectAgencyNames({ legs }: RouteOption): string[] {
  return uniq(compact(legs.map(({ agencyName }) => agencyName)));
}

/** Null for a drive or walk route. */
export function getItineraryTimes({
  legs,
}: RouteOption): Pick<TransitLeg, 'departAt' | 'arriveAt'> | null {
  const firstLeg = legs[0];
  const lastLeg = legs.at(-1);
  return firstLeg && lastLeg ? { departAt: firstLeg.departAt, arriveAt: lastLeg.arriveAt } : null;
}

export function getLegSeconds({ departAt, arriveAt }: TransitLeg): number {
  return (Date.parse(arriveAt) - Date.parse(departAt)) / SECOND_MS;
}

/** "Tram 4". */
export function describeLine({ mode, lineName }: Pick<TransitLeg, 'mode' | 'lineName'>): string {
  return `${LEG_MODE_LABELS[mode]} ${lineName}`.trim();
}

/** "Tram 4 to Kauppatori", or "Walk to your destination". */
export function describeLeg(leg: TransitLeg): string {
  return `${describeLine(leg)} to ${leg.toStop || 'your destination'}`;
}

/** The arrival names its day only if that is not the departure's. Null for a drive or walk route. */
export function formatItineraryTimes(
  option: RouteOption,
  nowMs: number,
): { departure: string; arrival: string } | null {
  const times = getItineraryTimes(option);
  if (!times) return null;
  const { departAt, arriveAt } = times;
  const isSameDay = formatStopDay(departAt, nowMs) === formatStopDay(arriveAt, nowMs);
  return {
    departure: formatStopTime(departAt, nowMs),
    arrival: isSameDay ? formatStopClockTime(arriveAt) : formatStopTime(arriveAt, nowMs),
  };
}

/** "Leave 09:43 · arrive 10:17 · 1 change". */
export function describeItinerary(option: RouteOption, nowMs: number): string {
  const times = formatItineraryTimes(option, nowMs);
  if (!times) return '';
  const changeCount = selectRides(option).length - 1;
  const changes = changeCount > 0 ? formatCount(changeCount, 'change') : 'direct';
  return `Leave ${times.departure} · arrive ${times.arrival} · ${changes}`;
}
