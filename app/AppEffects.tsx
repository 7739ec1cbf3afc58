import { useEffect } from 'react';

import { useAddressBackfill } from '@/hooks/pins/useAddresses';
import { useAutomaticSync } from '@/hooks/sync/useAutomaticSync';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import { watchTrip } from '@/stores/trip/watchTrip';
import { connectWatch } from '@/stores/watch/connectWatch';

import { useIncomingLinks } from './effects/useIncomingLinks';
import { useQuickActions } from './effects/useQuickActions';
import { useRootNavigation } from './navigation/useRootNavigation';

/** Runs the work that belongs to no screen. Mounted after loading and onboarding. */
export function AppEffects(): null {
  const { lifecycle, watch } = useServices();
  const stores = useStores();
  const navigation = useRootNavigation();
  useAddressBackfill();
  useAutomaticSync(() => navigation.navigate('Devices', undefined, { pop: true }));
  useQuickActions();
  useIncomingLinks();
  // The notification shade has the system's location switch.
  useEffect(() => lifecycle.watchWindowFocus(stores.location.refreshAccess), [lifecycle, stores]);
  useEffect(() => stores.feedback.startDelivery(), [stores]);
  useEffect(() => watchTrip(stores.trip, stores.location), [stores]);
  useEffect(() => (watch ? connectWatch(watch, stores) : undefined), [stores, watch]);
  return null;
}
