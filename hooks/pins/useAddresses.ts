import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Point } from '@/types/geo';
import type { GeocodedAddress, Pin } from '@/types/pin';

import { useIsForeground, useIsOnline } from '../useEnvironment';
import { useStores } from '../useStores';

export type AddressResult = GeocodedAddress & { isLoading: boolean };

/** Both texts are null without a `point`, while loading and after a failure. */
export function useAddress(point: Point | null): AddressResult {
  const { addresses } = useStores();
  const { data, isLoading } = useQuery<GeocodedAddress>(
    point ? addresses.getQueryOptions(point) : { queryKey: ['address'], queryFn: skipToken },
  );
  return { address: data?.address ?? null, street: data?.street ?? null, isLoading };
}

/** Looks up the address of a displayed pin that has none. */
export function usePinAddressLookup(pin: Pin | null): void {
  const { addresses } = useStores();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline && pin?.address === null) void addresses.fillPinAddress(pin);
  }, [addresses, isOnline, pin]);
}

/** Retries missing addresses on launch, on foreground and on reconnect. */
export function useAddressBackfill(): void {
  const { addresses } = useStores();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (isOnline && isForeground) void addresses.backfillAddresses();
  }, [addresses, isForeground, isOnline]);
}
