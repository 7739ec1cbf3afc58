import { maxBy } from 'es-toolkit';

import type { Pin } from '@/types/pin';

import { formatAge } from './format/date';
import { hasCreationDate } from './pins/creationDate';
import { HOUR_MS } from './time';

export const MAX_PARKING_AGE_MS = 48 * HOUR_MS;

function selectNewestCar(pins: readonly Pin[]): Pin | null {
  const cars = pins.filter((pin) => pin.type === 'car');
  // An unknown creation date is the epoch, so it is the newest only if no car has a date.
  const newestCar = maxBy(cars, (pin) => Date.parse(pin.createdAt));
  return newestCar && hasCreationDate(newestCar) ? newestCar : null;
}

/** Dismissing a car also hides the older ones, so `dismissedCreatedAtMs` is a time and not an id. */
export function selectParkedCar(
  pins: readonly Pin[],
  dismissedCreatedAtMs: number,
  nowMs: number,
): Pin | null {
  const car = selectNewestCar(pins);
  const cutoffMs = Math.max(dismissedCreatedAtMs, nowMs - MAX_PARKING_AGE_MS);
  return car && Date.parse(car.createdAt) > cutoffMs ? car : null;
}

/** The Car pin that `savedPin` supersedes. Null when `savedPin` is of another type. */
export function selectPreviousCar(pins: readonly Pin[], savedPin: Pin): Pin | null {
  if (savedPin.type !== 'car') return null;
  return selectNewestCar(pins.filter((pin) => pin.id !== savedPin.id));
}

/** "parked 42 min ago". */
export function formatParkingAge(car: Pin, nowMs: number): string {
  return `parked ${formatAge(Date.parse(car.createdAt), nowMs)}`;
}
