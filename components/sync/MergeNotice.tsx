import type { ReactElement } from 'react';

import { useDeviceList } from '@/hooks/sync/useSyncRequests';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

/** What the user agrees to by joining another collection. */
export function MergeNotice(): ReactElement {
  const { data } = useDeviceList();
  const hasOtherDevices = data !== undefined && data.devices.length > 1;
  const hasRecoveryCode = Boolean(data?.recoveryCodeCreatedAt);
  return (
    <ListGroup title="Before you link">
      <ListRow
        icon="call-merge"
        label="Both devices' pins will be merged"
        description="From then on they stay in sync."
      />
      <ListRow
        icon="shield-alert-outline"
        iconColor="warning"
        label="Only use a code of your own"
        description="Whoever made the code will see all your pins, Home and Work."
      />
      {hasOtherDevices && (
        <ListRow
          icon="link-off"
          iconColor="warning"
          label="This replaces your current link"
          description="The devices linked now keep their pins and stop syncing with this one."
        />
      )}
      {hasRecoveryCode && !hasOtherDevices && (
        <ListRow
          icon="key-remove"
          iconColor="warning"
          label="This device's recovery code will stop working"
          description="Its separate synced copy is erased after the merge."
        />
      )}
    </ListGroup>
  );
}
