import type { ReactElement } from 'react';

import { useDeviceList } from '@/hooks/sync/useSyncRequests';

import { ListRow } from '../ui/ListRow';

export function RecoveryCodeRow({ onPress }: { onPress: () => void }): ReactElement {
  const { data } = useDeviceList();
  const value = data && (data.recoveryCodeCreatedAt ? 'Created' : 'Not created');
  return <ListRow label="Recovery code" value={value} icon="key-variant" onPress={onPress} />;
}
