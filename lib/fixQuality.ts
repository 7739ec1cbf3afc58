import type { PositionFix } from '@/types/geo';
import type { UnitSystem } from '@/types/preferences';

import { formatAge } from './format/date';
import { formatDistance } from './format/distance';
import { getDistanceMeters } from './geo';
import { SECOND_MS } from './time';

const MAX_ACCURACY_METERS = 50;
const MAX_FIX_AGE_MS = 60 * SECOND_MS;

/** How long to wait for a fix before offering the last known position. */
export const FIX_TIMEOUT_MS = 10 * SECOND_MS;

export function isFixFresh(fix: PositionFix, nowMs: number): boolean {
  return nowMs - fix.timestampMs <= MAX_FIX_AGE_MS;
}

export function isFixAccurate({ accuracyMeters }: PositionFix): boolean {
  return accuracyMeters !== null && accuracyMeters <= MAX_ACCURACY_METERS;
}

/** The sentence to show wherever a stale or inaccurate fix is used; null for a good fix. */
export function describeFixWarning(
  fix: PositionFix,
  nowMs: number,
  unitSystem: UnitSystem,
): string | null {
  if (!isFixFresh(fix, nowMs)) {
    return `This is your last known position, from ${formatAge(fix.timestampMs, nowMs)}.`;
  }
  if (fix.accuracyMeters === null) return 'The accuracy of this position is unknown.';
  if (isFixAccurate(fix)) return null;
  return `This position may be off by ${formatDistance(fix.accuracyMeters, unitSystem)}.`;
}

/**
 * The better estimate of where the user stood at `startedAtMs`. An accurate fix is not replaced
 * by one outside its error, so a pin does not follow a user who walks off while typing.
 */
export function refineFix(
  currentFix: PositionFix | null,
  nextFix: PositionFix,
  startedAtMs: number,
): PositionFix {
  if (!currentFix || currentFix.timestampMs < startedAtMs) return nextFix;
  const currentError = currentFix.accuracyMeters ?? Infinity;
  const nextError = nextFix.accuracyMeters ?? Infinity;
  const hasMoved =
    isFixAccurate(currentFix) && getDistanceMeters(currentFix, nextFix) > currentError + nextError;
  return nextError < currentError && !hasMoved ? nextFix : currentFix;
}
