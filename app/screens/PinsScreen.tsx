import { type ReactElement, useCallback } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';

import { PastedPlaceOffer } from '@/components/links/PastedPlaceOffer';
import { EmptyPinList } from '@/components/pins/EmptyPinList';
import { PinFilterBar } from '@/components/pins/PinFilterBar';
import { PinList } from '@/components/pins/PinList';
import { PinSortButton } from '@/components/pins/PinSortButton';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { SearchField } from '@/components/ui/SearchField';
import { StateMessage } from '@/components/ui/StateMessage';
import { TabHeader } from '@/components/ui/TabHeader';
import { useLocationUpdates } from '@/hooks/location/useLocation';
import { usePinList } from '@/hooks/pins/usePinList';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDefaultMode } from '@/hooks/useDefaultMode';
import { useTheme } from '@/hooks/useTheme';
import { parsePastedPlace } from '@/lib/links/pastedPlace';
import { formatListCount } from '@/lib/pins/labels';
import { selectPinMode, toDestination } from '@/lib/pins/records';
import { clearFilter } from '@/lib/pins/search';
import type { Pin, PinDraft } from '@/types/pin';

import type { TabScreenProps } from '../navigation/routes';

export function PinsScreen({ navigation }: TabScreenProps<'Pins'>): ReactElement {
  const { tw } = useTheme();
  const { allPins, visiblePins, filter, setFilter } = usePinList();
  const [defaultMode] = useDefaultMode();
  const hasPins = allPins.length > 0;
  const countText = formatListCount(visiblePins.length, allPins.length);
  useAnnouncement(visiblePins.length < allPins.length ? countText : null);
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

  function savePastedPlace(draft: PinDraft): void {
    setFilter({ ...filter, query: '' });
    navigation.navigate('Map', { draft });
  }

  function renderResults(): ReactElement {
    if (visiblePins.length > 0) {
      return <PinList pins={visiblePins} filter={filter} onOpen={openPin} onGo={openDirections} />;
    }
    const pastedPlace = parsePastedPlace(filter.query);
    if (pastedPlace) return <PastedPlaceOffer {...pastedPlace} onSave={savePastedPlace} />;
    return hasPins ? (
      <StateMessage
        illustration={<IconTile icon="magnify-close" size={48} />}
        title="No pins match"
        message="Try another word or fewer types."
      >
        <Button label="Clear filters" onPress={() => setFilter(clearFilter(allPins, filter))} />
      </StateMessage>
    ) : (
      <EmptyPinList
        onOpenMap={() => navigation.navigate('Map')}
        onImport={() => navigation.navigate('ImportExport')}
      />
    );
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={tw`flex-1`}>
      {hasPins ? (
        <>
          <TabHeader title="Pins" subtitle={countText} accessory={<PinSortButton />} />
          <PinFilterBar filter={filter} onChange={setFilter} />
        </>
      ) : (
        <>
          <TabHeader title="Pins" subtitle="Nothing saved" />
          <View style={tw`px-4`}>
            <SearchField
              label="Map link or coordinates"
              placeholder="Paste a map link or coordinates"
              value={filter.query}
              onChange={(query) => setFilter({ ...filter, query })}
            />
          </View>
        </>
      )}
      {renderResults()}
    </KeyboardAvoidingView>
  );
}
