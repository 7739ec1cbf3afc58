import { type ReactElement, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LocationBanner } from '@/components/map/LocationBanner';
import { MapOverlay } from '@/components/map/MapOverlay';
import { MapPanel } from '@/components/map/MapPanel';
import { MapTools } from '@/components/map/MapTools';
import { ParkedCarCard } from '@/components/map/ParkedCarCard';
import { PinMap } from '@/components/map/PinMap';
import { DamagedDataBanner } from '@/components/pins/DamagedDataBanner';
import { SavePinSheet } from '@/components/pins/SavePinSheet';
import { MapTripPanel } from '@/components/trip/MapTripPanel';
import { MAP_LEGAL_LABEL_HEIGHT, TAB_BAR_HEIGHT } from '@/constants/theme';
import { useLocationAccess, useLocationUpdates } from '@/hooks/location/useLocation';
import { useOfferCarRemoval } from '@/hooks/pins/useOfferCarRemoval';
import { useFollowingCamera } from '@/hooks/useFollowingCamera';
import { useMeasuredHeight } from '@/hooks/useMeasuredHeight';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { useToastInset } from '@/hooks/useToastInset';
import { buildCenterCamera, STREET_ZOOM } from '@/lib/mapCamera';
import { toDestination } from '@/lib/pins/records';
import type { Destination } from '@/types/destination';
import type { Point } from '@/types/geo';
import type { MapMarker } from '@/types/map';
import type { Pin, PinDraft } from '@/types/pin';
import type { TravelMode } from '@/types/travel';

import type { TabScreenProps } from '../navigation/routes';

const MIN_VISIBLE_MAP_HEIGHT = 120;

export function MapScreen({ navigation, route }: TabScreenProps<'Map'>): ReactElement {
  const draft = route.params?.draft;
  const { tw } = useTheme();
  const { toasts } = useStores();
  const offerCarRemoval = useOfferCarRemoval();
  const safeArea = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const access = useLocationAccess();
  const { camera, isFollowing, setFixedCamera } = useFollowingCamera();
  const [noticesHeight, onNoticesLayout] = useMeasuredHeight();
  const [panelHeight, onPanelLayout] = useMeasuredHeight();
  const [sheetHeight, setSheetHeight] = useState(0);
  const [draftMarker, setDraftMarker] = useState<MapMarker | null>(null);
  const draftCamera = useMemo(
    () => draftMarker && buildCenterCamera(draftMarker.point, STREET_ZOOM),
    [draftMarker],
  );
  const tabBarHeight = TAB_BAR_HEIGHT + safeArea.bottom;
  useToastInset(tabBarHeight + panelHeight + MAP_LEGAL_LABEL_HEIGHT);
  useLocationUpdates();

  // The sheet also covers the tab bar, which is below the map.
  const sheetOverlap =
    Math.min(sheetHeight, windowHeight - safeArea.top - MIN_VISIBLE_MAP_HEIGHT) - tabBarHeight;
  const insets = draft
    ? { top: safeArea.top, bottom: Math.max(sheetOverlap, 0) }
    : { top: safeArea.top + noticesHeight, bottom: panelHeight };

  const setDraft = (nextDraft?: PinDraft): void => navigation.setParams({ draft: nextDraft });
  const openPin = (pinId: string): void => navigation.navigate('PinDetail', { pinId });
  const openDirections = (destination: Destination, mode: TravelMode): void =>
    navigation.navigate('Directions', { destination, mode });

  function handleLongPress(point: Point): void {
    if (access === 'denied')
      toasts.showToast({ message: 'Turn on location to save pins.', tone: 'info' });
    else setDraft({ point });
  }

  function handleSaved(pin: Pin): void {
    if (draft?.point) setFixedCamera(draftCamera);
    setDraft(undefined);
    toasts.showToast({
      message: `Saved ${pin.name}`,
      tone: 'success',
      actions: [{ label: 'View', onPress: () => openPin(pin.id) }],
    });
    offerCarRemoval(pin);
  }

  return (
    <View style={tw`flex-1`}>
      <PinMap
        camera={draftCamera ?? camera}
        insets={insets}
        draftMarker={draftMarker}
        onCameraChange={setFixedCamera}
        onPinPress={openPin}
        onLongPress={handleLongPress}
      />
      <MapOverlay
        isHidden={draft !== undefined}
        onNoticesLayout={onNoticesLayout}
        onPanelLayout={onPanelLayout}
        notices={
          <>
            <DamagedDataBanner />
            <LocationBanner isFloating />
            <MapTripPanel onOpen={openDirections} onSaveParking={() => setDraft({ type: 'car' })} />
            <ParkedCarCard
              onOpen={openPin}
              onGo={(car) => openDirections(toDestination(car), 'walk')}
            />
          </>
        }
        tools={<MapTools isFollowing={isFollowing} onCameraChange={setFixedCamera} />}
        panel={
          <MapPanel
            onPinHere={() => setDraft({})}
            onSetSlot={(slot) => navigation.navigate('QuickNavSlot', { slot })}
            onGo={openDirections}
          />
        }
      />
      {draft ? (
        <SavePinSheet
          draft={draft}
          onMarkerChange={setDraftMarker}
          onHeightChange={setSheetHeight}
          onSaved={handleSaved}
          onClose={() => setDraft(undefined)}
        />
      ) : null}
    </View>
  );
}
