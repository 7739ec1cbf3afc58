import { compact, minBy } from 'es-toolkit';

import type { PositionFix } from '@/types/geo';
import type { Pin, PinType } from '@/types/pin';
import type { UnitSystem } from '@/types/preferences';

import { isFixAccurate } from './fixQuality';
import { formatCoordinates } from './format/coordinates';
import { formatDistance } from './format/distance';
import { getDistanceMeters } from './geo';

const MAX_PIN_DISTANCE_METERS = 25;

/** The names of other types are often personal, such as "Our flat", so they are not shared. */
const PUBLIC_PIN_TYPES: readonly PinType[] = ['hotel', 'restaurant'];

function describeNearestPin(fix: PositionFix, pins: readonly Pin[]): string {
  const pin = minBy(pins, (candidate) => getDistanceMeters(fix, candidate));
  if (!pin || getDistanceMeters(fix, pin) > MAX_PIN_DISTANCE_METERS) return '';
  return compact([PUBLIC_PIN_TYPES.includes(pin.type) && pin.name, pin.address]).join(', ');
}

/** The place label of Meet Me Here, from data on the device alone. */
export function buildMeetingLabel(
  fix: PositionFix,
  pins: readonly Pin[],
  unitSystem: UnitSystem,
): string {
  const coordinates = formatCoordinates(fix);
  if (isFixAccurate(fix)) return describeNearestPin(fix, pins) || coordinates;
  return fix.accuracyMeters === null
    ? coordinates
    : `${coordinates} (within ${formatDistance(fix.accuracyMeters, unitSystem)})`;
}
