import { upperFirst } from 'es-toolkit';

import type { Point, PositionFix } from '@/types/geo';

import { hasArrived } from './arrival';
import { isFixFresh } from './fixQuality';
import { formatCompassPoint } from './format/bearing';

/** The shortest rotation between two angles of any size, in [-180, 180). Positive is clockwise. */
export function getTurnDegrees(fromDegrees: number, toDegrees: number): number {
  return ((((toDegrees - fromDegrees) % 360) + 540) % 360) - 180;
}

/** Relative to the device, or as a compass point when `headingDegrees` is null. */
export function describeDirection(targetDegrees: number, headingDegrees: number | null): string {
  if (headingDegrees === null) return upperFirst(formatCompassPoint(targetDegrees));
  const turnDegrees = getTurnDegrees(headingDegrees, targetDegrees);
  const side = turnDegrees < 0 ? 'left' : 'right';
  const magnitude = Math.abs(turnDegrees);
  if (magnitude <= 15) return 'Straight ahead';
  if (magnitude <= 60) return `Ahead, slightly ${side}`;
  if (magnitude <= 120) return `To your ${side}`;
  if (magnitude <= 160) return `Behind you, to the ${side}`;
  return 'Behind you';
}

/** An arrival lasts until the wider walking radius is left, so that GPS jitter does not end it. */
export function isAtDestination(
  fix: PositionFix | null,
  destination: Point,
  wasAtDestination: boolean,
  nowMs: number,
): boolean {
  if (!fix || !isFixFresh(fix, nowMs)) return false;
  return hasArrived(fix, destination, wasAtDestination ? 'walk' : 'compass');
}
