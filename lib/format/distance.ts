import type { UnitSystem } from '@/types/preferences';

import { joinQuantities, type Quantity } from './quantity';

const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;

export function getDistanceQuantity(distanceMeters: number, unitSystem: UnitSystem): Quantity {
  if (unitSystem === 'imperial') {
    const feet = Math.round(distanceMeters / METERS_PER_FOOT);
    return feet < 1000
      ? { value: String(feet), unit: 'ft' }
      : { value: (distanceMeters / METERS_PER_MILE).toFixed(1), unit: 'mi' };
  }
  const meters = Math.round(distanceMeters);
  return meters < 1000
    ? { value: String(meters), unit: 'm' }
    : { value: (distanceMeters / 1000).toFixed(1), unit: 'km' };
}

export function formatDistance(distanceMeters: number, unitSystem: UnitSystem): string {
  return joinQuantities([getDistanceQuantity(distanceMeters, unitSystem)]);
}
