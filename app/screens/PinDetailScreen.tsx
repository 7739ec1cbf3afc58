import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SharePlaceSheet } from '@/components/links/SharePlaceSheet';
import { DeletedPinNotice } from '@/components/pins/DeletedPinNotice';
import { PinGoFooter } from '@/components/pins/PinGoFooter';
import { PinHeading } from '@/components/pins/PinHeading';
import { PinMetadataCard } from '@/components/pins/PinMetadataCard';
import { PinMiniMap } from '@/components/pins/PinMiniMap';
import { ConflictOffer } from '@/components/sync/ConflictOffer';
import { IconButton } from '@/components/ui/IconButton';
import { TileButton } from '@/components/ui/TileButton';
import { ToastSpacer } from '@/components/ui/ToastSpacer';
import { useLocationUpdates } from '@/hooks/location/useLocation';
import { usePinAddressLookup } from '@/hooks/pins/useAddresses';
import { useDeletePin } from '@/hooks/pins/useDeletePin';
import { usePin } from '@/hooks/pins/usePins';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { toDestination } from '@/lib/pins/records';
import type { Pin } from '@/types/pin';

import type { ScreenProps } from '../navigation/routes';

export function PinDetailScreen({ navigation, route }: ScreenProps<'PinDetail'>): ReactElement {
  const { pinId } = route.params;
  const { tw } = useTheme();
  const { top } = useSafeAreaInsets();
  const { dialog } = useStores();
  const deletePin = useDeletePin();
  const [isSharing, setIsSharing] = useState(false);
  // Keeps the content on screen while the screen slides away after a delete.
  const [deletedPin, setDeletedPin] = useState<Pin | null>(null);
  const pin = usePin(pinId) ?? deletedPin;
  useLocationUpdates();
  usePinAddressLookup(pin);

  if (!pin) return <DeletedPinNotice onBack={navigation.goBack} />;
  const destination = toDestination(pin);

  const confirmDelete = async (): Promise<void> => {
    const isConfirmed = await dialog.requestConfirmation({
      title: `Delete ${pin.name}?`,
      message: 'It is also removed from your linked devices.',
      confirmLabel: 'Delete pin',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setDeletedPin(pin);
    if (await deletePin(pin)) navigation.goBack();
    else setDeletedPin(null);
  };

  return (
    <View style={tw`flex-1`}>
      <PinMiniMap pin={pin} />
      <IconButton
        variant="floating"
        icon="arrow-left"
        label="Back"
        onPress={navigation.goBack}
        style={[tw`absolute left-3`, { top: top + 12 }]}
      />
      <ScrollView contentContainerStyle={tw`gap-3 p-4`}>
        <PinHeading pin={pin} />
        <ConflictOffer pin={pin} />
        <View style={tw`flex-row flex-wrap gap-1.5`}>
          <TileButton
            icon="compass"
            label="Compass"
            onPress={() => navigation.navigate('Compass', { destination })}
          />
          <TileButton icon="export-variant" label="Share" onPress={() => setIsSharing(true)} />
          <TileButton
            icon="pencil"
            label="Edit"
            onPress={() => navigation.navigate('EditPin', { pinId })}
          />
          <TileButton icon="delete" label="Delete" color="error" onPress={confirmDelete} />
        </View>
        <PinMetadataCard pin={pin} />
        <ToastSpacer />
      </ScrollView>
      <PinGoFooter
        pin={pin}
        onGo={(mode) => navigation.navigate('Directions', { destination, mode })}
      />
      {isSharing && <SharePlaceSheet pin={pin} onClose={() => setIsSharing(false)} />}
    </View>
  );
}
