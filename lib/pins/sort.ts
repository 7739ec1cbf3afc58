import type { Point } from '@/types/geo';
import type { Pin } from '@/types/pin';
import type { PinSortOrder } from '@/types/preferences';

import { createIncrementalSort } from '../createIncrementalSort';
import { getDistanceMeters } from '../geo';
import { memoizeByIdentity } from '../memoizeByIdentity';

// localeCompare builds a collator on every call, which takes seconds for a long list on Hermes.
const nameCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

function compareNumbers(first: number, second: number): number {
  return first - second;
}

const sortPinsByName = createIncrementalSort((pin: Pin) => pin.name, nameCollator.compare);

const getDistanceSort = memoizeByIdentity((origin: Point) =>
  createIncrementalSort((pin: Pin) => getDistanceMeters(origin, pin), compareNumbers),
);

/**
 * Latest first. A pin that was never used counts from its creation. The list, the quick actions
 * and the watch share one result per pin change.
 */
export const sortPinsByActivity = memoizeByIdentity(
  createIncrementalSort((pin: Pin) => -Date.parse(pin.lastUsedAt ?? pin.createdAt), compareNumbers),
);

/** Without an `origin`, the distance order falls back to the recent order. */
export function sortPins(
  pins: readonly Pin[],
  order: PinSortOrder,
  origin: Point | null,
): readonly Pin[] {
  if (order === 'name') return sortPinsByName(pins);
  if (order === 'distance' && origin) return getDistanceSort(origin)(pins);
  return sortPinsByActivity(pins);
}

/** The used pins with the latest `lastUsedAt`, latest first. */
export function selectRecentPins(pins: readonly Pin[], count: number): Pin[] {
  const recentPins: Pin[] = [];
  for (const pin of sortPinsByActivity(pins)) {
    if (recentPins.length === count) break;
    if (pin.lastUsedAt !== null) recentPins.push(pin);
  }
  return recentPins;
}
