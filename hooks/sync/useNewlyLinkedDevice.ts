import { useEffect, useState } from 'react';

import { SECOND_MS } from '@/lib/time';
import type { LinkedDevice } from '@/types/sync';

import { useStores } from '../useStores';
import { useDeviceList } from './useSyncRequests';

// A notice refreshes the list at once. Polling covers networks that block WebSockets.
const POLL_INTERVAL_MS = 5 * SECOND_MS;

/** The first device that joined after this hook mounted. Its pins are fetched at once. */
export function useNewlyLinkedDevice(): LinkedDevice | null {
  const { sync } = useStores();
  const devices = useDeviceList(POLL_INTERVAL_MS).data?.devices;
  const [initialIds, setInitialIds] = useState<string[] | null>(null);
  if (devices && !initialIds) setInitialIds(devices.map(({ id }) => id));
  const newDevice = (initialIds && devices?.find(({ id }) => !initialIds.includes(id))) ?? null;
  const newDeviceId = newDevice?.id;

  useEffect(() => {
    if (newDeviceId) void sync.syncNow();
  }, [newDeviceId, sync]);
  return newDevice;
}
