import type { UnitSystem } from '@/types/preferences';
import type { RouteOption, TransitLeg } from '@/types/route';

import { formatDistance } from '../format/distance';
import { describeLeg, describeLine } from '../transit/itinerary';
import { formatStopTime } from '../transit/time';
import type { TripProgress } from './progress';

/** What to do next, and when or where. */
type Guidance = { instruction: string; detail: string };

function describeLegGuidance(leg: TransitLeg, nowMs: number): Guidance {
  const hasDeparted = Date.parse(leg.departAt) <= nowMs;
  const time = formatStopTime(hasDeparted ? leg.arriveAt : leg.departAt, nowMs);
  if (leg.mode === 'walk') {
    return {
      instruction: describeLeg(leg),
      detail: `${hasDeparted ? 'Be there by' : 'Leave at'} ${time}`,
    };
  }
  return hasDeparted
    ? { instruction: describeLeg(leg), detail: `Get off at ${time}` }
    : { instruction: `${describeLine(leg)} from ${leg.fromStop}`, detail: `Departs ${time}` };
}

export function describeGuidance(
  { legs, steps }: RouteOption,
  { stepIndex, metersToManeuver }: TripProgress,
  unitSystem: UnitSystem,
  nowMs: number,
): Guidance | null {
  const leg = legs[stepIndex];
  if (leg) return describeLegGuidance(leg, nowMs);
  const step = steps[stepIndex];
  if (!step || metersToManeuver === null) return null;
  const distance = formatDistance(metersToManeuver, unitSystem);
  return { instruction: step.instruction, detail: `${stepIndex === 0 ? 'For' : 'In'} ${distance}` };
}
