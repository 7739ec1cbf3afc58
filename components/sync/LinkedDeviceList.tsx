import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useDescribeSyncError, useDeviceList } from '@/hooks/sync/useSyncRequests';
import { useNow } from '@/hooks/useNow';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { formatLastSync } from '@/lib/sync/status';
import { MINUTE_MS } from '@/lib/time';
import type { LinkedDevice } from '@/types/sync';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Skeleton } from '../ui/Skeleton';
import { LinkedDeviceRow } from './LinkedDeviceRow';

export function LinkedDeviceList(): ReactElement {
  const { tw } = useTheme();
  const { lastSyncedAtMs } = useStore(useStores().sync.settings);
  const { data, error, isPending, isLoadingError, refetch } = useDeviceList();
  const describeError = useDescribeSyncError();
  const nowMs = useNow(MINUTE_MS);

  function getLastSyncMs({ isCurrent, lastSyncedAt }: LinkedDevice): number | null {
    if (isCurrent) return lastSyncedAtMs;
    return lastSyncedAt === null ? null : Date.parse(lastSyncedAt);
  }

  return (
    <ListGroup title="Linked devices">
      {data?.devices.map((device) => (
        <LinkedDeviceRow
          key={device.id}
          device={device}
          lastSync={formatLastSync(getLastSyncMs(device), nowMs)}
          canUnlink={data.devices.length > 1}
        />
      ))}
      {isPending && (
        <View
          accessible
          aria-busy
          aria-label="Loading devices"
          style={tw`h-14 flex-row items-center gap-3 px-3`}
        >
          <Skeleton width={32} height={32} />
          <Skeleton width="50%" height={16} />
        </View>
      )}
      {isLoadingError && (
        <ListRow
          icon="refresh"
          iconColor="pinTypeOther"
          label="Reload devices"
          description={describeError(error)}
          accessory={null}
          onPress={refetch}
        />
      )}
    </ListGroup>
  );
}
