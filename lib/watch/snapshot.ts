import { uniq } from 'es-toolkit';

import { QUICK_NAV_LABELS } from '@/constants/labels';
import type { Destination } from '@/types/destination';
import type { Point } from '@/types/geo';
import type { Pin } from '@/types/pin';
import type { UnitSystem } from '@/types/preferences';
import { QUICK_NAV_SLOTS, type QuickNavSlot } from '@/types/quickNav';
import type { RouteResult } from '@/types/route';
import type { TravelMode } from '@/types/travel';
import type { Trip } from '@/types/trip';

import { formatDistance } from '../format/distance';
import { getDistanceMeters } from '../geo';
import { selectPinMode, toDestination } from '../pins/records';
import { selectRecentPins, sortPinsByActivity } from '../pins/sort';
import { MINUTE_MS } from '../time';
import { buildWatchEta } from './directions';
import { WATCH_PROTOCOL_VERSION, type WatchPlace, type WatchSnapshot } from './protocol';

const LIST_PIN_COUNT = 10;
const RECENT_PIN_COUNT = 2;
const MAX_DISTANCE_AGE_MS = 2 * MINUTE_MS;

export type TimedPoint = Point & { timestampMs: number };

export type SnapshotSource = Pick<WatchSnapshot, 'acknowledgedIds' | 'outboxError'> & {
  pins: readonly Pin[];
  slots: readonly { slot: QuickNavSlot; destination: Destination; result: RouteResult }[];
  trip: Trip | null;
  origin: TimedPoint | null;
  defaultMode: TravelMode;
  unitSystem: UnitSystem;
};

export function buildWatchSnapshot(source: SnapshotSource): WatchSnapshot {
  const { pins, trip, origin, defaultMode, unitSystem } = source;

  function toPlace(destination: Destination, mode: TravelMode): WatchPlace {
    const distanceText =
      origin && formatDistance(getDistanceMeters(origin, destination), unitSystem);
    return { ...destination, mode, distanceText };
  }

  function toPinPlace(pin: Pin): WatchPlace {
    return toPlace(toDestination(pin), selectPinMode(pin, defaultMode));
  }

  const listPins = sortPinsByActivity(pins).slice(0, LIST_PIN_COUNT);
  // Until two pins have been used, the newest saved ones fill the summary.
  const recentPins = uniq([...selectRecentPins(pins, RECENT_PIN_COUNT), ...listPins]);

  return {
    version: WATCH_PROTOCOL_VERSION,
    pins: listPins.map(toPinPlace),
    recentPins: recentPins.slice(0, RECENT_PIN_COUNT).map(toPinPlace),
    slots: QUICK_NAV_SLOTS.map((slot) => {
      const slotRoute = source.slots.find((candidate) => candidate.slot === slot);
      return {
        label: QUICK_NAV_LABELS[slot],
        place: slotRoute ? toPlace(slotRoute.destination, defaultMode) : null,
        eta: slotRoute ? buildWatchEta(slotRoute.result) : null,
      };
    }),
    trip: trip && { place: toPlace(trip.destination, trip.mode), expiresAtMs: trip.expiresAtMs },
    distancesExpireAtMs: origin ? origin.timestampMs + MAX_DISTANCE_AGE_MS : 0,
    acknowledgedIds: source.acknowledgedIds,
    outboxError: source.outboxError,
  };
}
