import { useEffect, useState } from 'react';

import type { WatchStatus } from '@/services/watch/WatchService';

import { useServices } from './useServices';

/** Null until the status is known, and on Android. */
export function useWatchStatus(): WatchStatus | null {
  const { watch } = useServices();
  const [status, setStatus] = useState<WatchStatus | null>(null);
  useEffect(() => watch?.subscribeToStatus(setStatus), [watch]);
  return status;
}
