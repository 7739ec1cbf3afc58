import type { ReactElement } from 'react';

import { useServices } from '@/hooks/useServices';
import { useWatchStatus } from '@/hooks/useWatchStatus';
import type { WatchStatus } from '@/services/watch/WatchService';

import { ListRow } from '../ui/ListRow';

const STATUS_LABELS: Record<WatchStatus, string> = {
  unpaired: 'Not paired',
  notInstalled: 'Not installed',
  connected: 'Connected',
};

/** The row in Settings. Android has none. */
export function WatchRow({ onPress }: { onPress: () => void }): ReactElement | null {
  const { watch } = useServices();
  const status = useWatchStatus();
  if (!watch) return null;
  return (
    <ListRow
      icon="watch"
      iconColor="pinTypeCar"
      label="Watch"
      value={status ? STATUS_LABELS[status] : undefined}
      onPress={onPress}
    />
  );
}
