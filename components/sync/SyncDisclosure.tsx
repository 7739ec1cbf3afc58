import type { ReactElement } from 'react';

import { useIsSyncEnabled } from '@/hooks/sync/useSyncProgress';
import { useStores } from '@/hooks/useStores';

import { ListGroup } from '../ui/ListGroup';
import { SwitchRow } from '../ui/SwitchRow';

const DISCLOSURE =
  "Sync stores your pins (positions, names, notes and dates), Home, Work and this device's model on Pinward's server, with no account. With sync off, no name or note is uploaded.";

/** The sync switch, with what it uploads. */
export function SyncDisclosure(): ReactElement {
  const { sync, toasts } = useStores();
  const isEnabled = useIsSyncEnabled();
  return (
    <ListGroup footnote={DISCLOSURE}>
      <SwitchRow
        label="Sync my pins"
        icon="sync"
        iconColor="pinTypeCar"
        isOn={isEnabled}
        onChange={(isOn) => sync.setEnabled(isOn).catch(toasts.showWriteError)}
      />
    </ListGroup>
  );
}
