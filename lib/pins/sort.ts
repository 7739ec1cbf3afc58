import type { Point } from '@/types/geo';
import type { Pin } from '@/types/pin';
import type { PinSortOrder } from '@/types/preferences';

import { getDistanceMeters } from '../geo';
import { getLastUsedMs } from './records';

// localeCompare builds a collator on every call, which takes seconds for a long list on Hermes.
const nameCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** Ascending. Computes each key once. */
function sortByKey(pins: readonly Pin[], getKey: (pin: Pin) => number): Pin[] {
  return pins
    .map((pin) => ({ pin, key: getKey(pin) }))
    .sort((first, second) => first.key - second.key)
    .map(({ pin }) => pin);
}

/** Latest first. A pin that was never used counts from its creation. */
export function sortPinsByActivity(pins: readonly Pin[]): Pin[] {
  return sortByKey(pins, (pin) => -Date.parse(pin.lastUsedAt ?? pin.createdAt));
}

/** Without an `origin`, the distance order falls back to the recent order. */
export function sortPins(pins: readonly Pin[], order: PinSortOrder, origin: Point | null): Pin[] {
  if (order === 'name') {
    return [...pins].sort((first, second) => nameCollator.compare(first.name, second.name));
  }
  if (order === 'distance' && origin) {
    return sortByKey(pins, (pin) => getDistanceMeters(origin, pin));
  }
  return sortPinsByActivity(pins);
}

/** The used pins with the latest `lastUsedAt`, latest first. */
export function selectRecentPins(pins: readonly Pin[], count: number): Pin[] {
  const usedPins = pins.filter((pin) => pin.lastUsedAt !== null);
  return sortByKey(usedPins, (pin) => -getLastUsedMs(pin)).slice(0, count);
}
