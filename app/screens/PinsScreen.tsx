import { type ReactElement, useCallback } from 'react';
import { KeyboardAvoidingView } from 'react-native';

import { EmptyPinList } from '@/components/pins/EmptyPinList';
import { PinFilterBar } from '@/components/pins/PinFilterBar';
import { PinList } from '@/components/pins/PinList';
import { PinSortButton } from '@/components/pins/PinSortButton';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { StateMessage } from '@/components/ui/StateMessage';
import { TabHeader } from '@/components/ui/TabHeader';
import { usePinList } from '@/hooks/pins/usePinList';
import { useDefaultMode } from '@/hooks/useDefaultMode';
import { useLocationUpdates } from '@/hooks/useLocation';
import { useTheme } from '@/hooks/useTheme';
import { formatListCount } from '@/lib/pins/labels';
import { selectPinMode, toDestination } from '@/lib/pins/records';
import { clearFilter } from '@/lib/pins/search';
import type { Pin } from '@/types/pin';

import type { TabScreenProps } from '../navigation/routes';

export function PinsScreen({ navigation }: TabScreenProps<'Pins'>): ReactElement {
  const { tw } = useTheme();
  const { allPins, visiblePins, filter, setFilter } = usePinList();
  const [defaultMode] = useDefaultMode();
  useLocationUpdates();

  const openPin = useCallback(
    (pin: Pin) => navigation.navigate('PinDetail', { pinId: pin.id }),
    [navigation],
  );
  const openDirections = useCallback(
    (pin: Pin) =>
      navigation.navigate('Directions', {
        destination: toDestination(pin),
        mode: selectPinMode(pin, defaultMode),
      }),
    [defaultMode, navigation],
  );

  if (allPins.length === 0) {
    return (
      <>
        <TabHeader title="Pins" subtitle="Nothing saved" />
        <EmptyPinList
          onOpenMap={() => navigation.navigate('Map')}
          onImport={() => navigation.navigate('ImportExport')}
        />
      </>
    );
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={tw`flex-1`}>
      <TabHeader
        title="Pins"
        subtitle={formatListCount(visiblePins.length, allPins.length)}
        accessory={<PinSortButton />}
      />
      <PinFilterBar filter={filter} onChange={setFilter} />
      {visiblePins.length > 0 ? (
        <PinList pins={visiblePins} filter={filter} onOpen={openPin} onGo={openDirections} />
      ) : (
        <StateMessage
          illustration={<IconTile icon="magnify-close" size={48} />}
          title="No pins match"
          message="Try another word or fewer types."
        >
          <Button label="Clear filters" onPress={() => setFilter(clearFilter(allPins, filter))} />
        </StateMessage>
      )}
    </KeyboardAvoidingView>
  );
}
