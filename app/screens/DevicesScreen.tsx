import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { EraseCollectionGroup } from '@/components/sync/EraseCollectionGroup';
import { LinkedDeviceList } from '@/components/sync/LinkedDeviceList';
import { RecoveryCodeRow } from '@/components/sync/RecoveryCodeRow';
import { SyncDisclosure } from '@/components/sync/SyncDisclosure';
import { SyncStatusCard } from '@/components/sync/SyncStatusCard';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useStores } from '@/hooks/useStores';

import type { ScreenProps } from '../navigation/routes';

export function DevicesScreen({ navigation }: ScreenProps<'Devices'>): ReactElement {
  const { isEnabled, isRegistered } = useStore(useStores().sync.settings);
  return (
    <ScrollScreen
      title="Devices"
      onBack={navigation.goBack}
      footer={
        isEnabled && (
          <Button
            label="Add a device"
            icon="qrcode"
            onPress={() => navigation.navigate('AddDevice')}
          />
        )
      }
    >
      <SyncStatusCard />
      {isEnabled && <LinkedDeviceList />}
      <ListGroup title="Link and restore">
        <ListRow
          label="Enter a code from another device"
          icon="link-variant"
          onPress={() => navigation.navigate('JoinDevice')}
        />
        <ListRow
          label="Restore with a recovery code"
          icon="backup-restore"
          onPress={() => navigation.navigate('JoinDevice', { kind: 'recovery' })}
        />
        {isEnabled && <RecoveryCodeRow onPress={() => navigation.navigate('RecoveryCode')} />}
      </ListGroup>
      <SyncDisclosure />
      {isRegistered && <EraseCollectionGroup />}
    </ScrollScreen>
  );
}
