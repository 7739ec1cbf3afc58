import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardMessage } from '@/components/sync/CardMessage';
import { LinkedDeviceList } from '@/components/sync/LinkedDeviceList';
import { PairingCode } from '@/components/sync/PairingCode';
import { SyncStatusCard } from '@/components/sync/SyncStatusCard';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useNewlyLinkedDevice } from '@/hooks/sync/useNewlyLinkedDevice';
import { useIsSyncEnabled } from '@/hooks/sync/useSyncProgress';
import { useTheme } from '@/hooks/useTheme';

import type { ScreenProps } from '../navigation/routes';

export function AddDeviceScreen({ navigation }: ScreenProps<'AddDevice'>): ReactElement {
  const { tw } = useTheme();
  const isEnabled = useIsSyncEnabled();
  const newDevice = useNewlyLinkedDevice();

  // Unlinking this device while the screen is open turns sync off and revokes its code.
  if (!isEnabled) {
    return (
      <ScrollScreen title="Add a device" onBack={navigation.goBack}>
        <SyncStatusCard />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      title="Add a device"
      onBack={navigation.goBack}
      footer={newDevice && <Button label="Done" onPress={navigation.goBack} />}
    >
      {newDevice ? (
        <Card style={tw`px-4 py-8`}>
          <CardMessage
            icon="check"
            color="primary"
            title={`${newDevice.name} is linked`}
            message="Your pins are now the same on both."
          />
        </Card>
      ) : (
        <>
          <AppText color="textSecondary">
            Scan this with your other phone's camera. Your pins will stay the same on both, with no
            account.
          </AppText>
          <View style={tw`gap-1.5`}>
            <Card style={tw`min-h-88 justify-center px-3 py-5`}>
              <PairingCode />
            </Card>
            <AppText variant="caption" color="textSecondary">
              The other device needs Pinward. To type the code there, open Settings, then Devices.
            </AppText>
          </View>
        </>
      )}
      <LinkedDeviceList />
    </ScrollScreen>
  );
}
