import type { ReactElement } from 'react';

import { useSyncProgress } from '@/hooks/sync/useSyncProgress';
import { useNow } from '@/hooks/useNow';
import { summarizeSync } from '@/lib/sync/status';
import { MINUTE_MS } from '@/lib/time';

import { ListRow } from '../ui/ListRow';

/** The row in Settings. */
export function DevicesRow({ onPress }: { onPress: () => void }): ReactElement {
  const summary = summarizeSync(useSyncProgress(), useNow(MINUTE_MS));
  return (
    <ListRow label="Devices" value={summary} icon="sync" iconColor="pinTypeCar" onPress={onPress} />
  );
}
