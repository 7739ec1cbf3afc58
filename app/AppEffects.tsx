import { useEffect } from 'react';

import { useAddressBackfill } from '@/hooks/pins/useAddresses';
import { useStores } from '@/hooks/useStores';
import { watchTrip } from '@/stores/trip/watchTrip';

/** Runs the work that belongs to no screen. Mounted after storage and navigation are ready. */
export function AppEffects(): null {
  const stores = useStores();
  useAddressBackfill();
  useEffect(() => watchTrip(stores.trip, stores.location), [stores]);
  return null;
}
