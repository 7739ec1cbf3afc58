import { type QueryClient, queryOptions, type UseQueryOptions } from '@tanstack/react-query';

import { formatCoordinates } from '@/lib/format/coordinates';
import { toPoint } from '@/lib/geo';
import { buildDefaultName, findLivePin } from '@/lib/pins/records';
import { sortPinsByActivity } from '@/lib/pins/sort';
import { getEarliestUpdatedAt } from '@/lib/time';
import type { RoutingService } from '@/services/routing/RoutingService';
import type { Point } from '@/types/geo';
import type { GeocodedAddress, Pin } from '@/types/pin';

import type { PinStore } from './createPinStore';

// Bounds the requests after a large import. Other pins get their address when they are opened.
export const MAX_BACKFILL_COUNT = 20;

export type AddressLookup = {
  getQueryOptions(point: Point): UseQueryOptions<GeocodedAddress>;
  /**
   * Stores the pin's address, and replaces the coordinates in its default name with the street.
   * Resolves with null on failure, and never rejects.
   */
  fillPinAddress(pin: Pin): Promise<GeocodedAddress | null>;
  /** Fills the missing addresses of the most recent pins, one request at a time. */
  backfillAddresses(): Promise<void>;
};

export function createAddressLookup(
  routing: RoutingService,
  pins: PinStore,
  queryClient: QueryClient,
): AddressLookup {
  function getQueryOptions(point: Point): UseQueryOptions<GeocodedAddress> {
    return queryOptions<GeocodedAddress>({
      queryKey: ['address', formatCoordinates(point)],
      queryFn: () => routing.reverseGeocode(toPoint(point)),
      staleTime: Infinity,
      networkMode: 'always',
      refetchOnReconnect: true,
    });
  }

  async function renameAfterStreet(pin: Pin, street: string): Promise<void> {
    // The timestamps differ in an edited or imported pin, which keeps its name.
    if (pin.updatedAt !== pin.createdAt) return;
    if (pin.name !== buildDefaultName(pin.type, pin, null)) return;
    const name = buildDefaultName(pin.type, pin, street);
    await pins.commitChanges((records) => {
      const currentPin = findLivePin(records, pin.id);
      if (currentPin?.updatedAt !== pin.updatedAt) return [];
      const updatedAt = getEarliestUpdatedAt(pin.updatedAt);
      return [{ ...currentPin, name, updatedAt, syncState: 'local' }];
    });
  }

  async function fillPinAddress(pin: Pin): Promise<GeocodedAddress | null> {
    try {
      const result = await queryClient.query(getQueryOptions(pin));
      if (result.address !== null) await pins.fillAddress(pin.id, pin, result.address);
      if (result.street !== null) await renameAfterStreet(pin, result.street);
      return result;
    } catch {
      // The pin keeps showing its coordinates until the next backfill.
      return null;
    }
  }

  async function backfillAddresses(): Promise<void> {
    const pendingPins = sortPinsByActivity(pins.getState().pins).filter(
      (pin) => pin.address === null,
    );
    for (const pin of pendingPins.slice(0, MAX_BACKFILL_COUNT)) {
      if ((await fillPinAddress(pin)) === null) return;
    }
  }

  return { getQueryOptions, fillPinAddress, backfillAddresses };
}
