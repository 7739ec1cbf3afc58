import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { describeSyncFailure } from '@/lib/sync/failures';
import { ApiError } from '@/services/api/ApiError';
import { DEVICE_LIST_QUERY } from '@/stores/sync/createSyncStore';
import type { DeviceListResponse, PairingCodeResponse } from '@/types/sync';

import { useIsOnline, useIsScreenVisible } from '../useEnvironment';
import { useStores } from '../useStores';
import { useIsSyncEnabled } from './useSyncProgress';

export function useDescribeSyncError(): (error: unknown) => string {
  const isOnline = useIsOnline();
  return (error) => describeSyncFailure(error instanceof ApiError ? error.code : null, isOnline);
}

/** Keeps no code in the mutation cache. */
export function useSyncMutation<Result, Input = void>(
  mutationFn: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  return useMutation({ mutationFn, gcTime: 0 });
}

export function useDeviceList(pollIntervalMs?: number): UseQueryResult<DeviceListResponse> {
  const { sync } = useStores();
  const isEnabled = useIsSyncEnabled();
  const isVisible = useIsScreenVisible();
  return useQuery({
    ...DEVICE_LIST_QUERY,
    queryFn: sync.listDevices,
    enabled: isEnabled && isVisible,
    networkMode: 'always',
    refetchOnReconnect: true,
    refetchInterval: pollIntervalMs,
  });
}

/** Each fetch revokes the previous code, so only a failed request is repeated automatically. */
export function usePairingCode(): UseQueryResult<PairingCodeResponse> {
  return useQuery({
    queryKey: ['pairingCode'],
    queryFn: useStores().sync.createPairingCode,
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: Infinity,
    gcTime: 0,
  });
}
