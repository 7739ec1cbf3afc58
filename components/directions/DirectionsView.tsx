import type BottomSheet from '@gorhom/bottom-sheet';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OVERLAY_MAX_FONT_SCALE } from '@/constants/theme';
import { useDirections } from '@/hooks/directions/useDirections';
import { useDirectionsLayout } from '@/hooks/directions/useDirectionsLayout';
import { useRouteCamera } from '@/hooks/directions/useRouteCamera';
import { useTheme } from '@/hooks/useTheme';
import { buildCenterCamera, STREET_ZOOM } from '@/lib/mapCamera';
import type { Destination } from '@/types/destination';
import type { Point } from '@/types/geo';
import type { TransitStop } from '@/types/route';
import type { TravelMode } from '@/types/travel';

import { DestinationHeader } from '../map/DestinationHeader';
import { DeparturesSheet } from '../transit/DeparturesSheet';
import { ArrivalCard } from '../trip/ArrivalCard';
import { MaxFontScaleContext } from '../ui/AppText';
import { PassThroughView } from '../ui/PassThroughView';
import { DetourBanner } from './DetourBanner';
import { DirectionsSheet } from './DirectionsSheet';
import { RouteDetails } from './RouteDetails';
import { RouteMap } from './RouteMap';
import { RouteOverview } from './RouteOverview';

type Props = {
  destination: Destination;
  mode: TravelMode;
  onModeChange: (mode: TravelMode) => void;
  onBack: () => void;
  onOpenCompass: () => void;
  onSaveParking: () => void;
};

export function DirectionsView({
  destination,
  mode,
  onModeChange,
  onBack,
  onOpenCompass,
  onSaveParking,
}: Props): ReactElement {
  const { tw } = useTheme();
  const safeArea = useSafeAreaInsets();
  const directions = useDirections(destination, mode);
  const routeCamera = useRouteCamera(directions);
  const layout = useDirectionsLayout(directions);
  const sheetRef = useRef<BottomSheet>(null);
  const [openStop, setOpenStop] = useState<TransitStop | null>(null);

  function changeMode(nextMode: TravelMode): void {
    routeCamera.setFixedCamera(null);
    onModeChange(nextMode);
  }

  function showManeuver(point: Point): void {
    routeCamera.setFixedCamera(buildCenterCamera(point, STREET_ZOOM));
    sheetRef.current?.collapse();
  }

  return (
    <View style={tw`flex-1 overflow-hidden`}>
      <RouteMap
        directions={directions}
        routeCamera={routeCamera}
        insets={layout.mapInsets}
        onStopPress={setOpenStop}
      />
      <PassThroughView
        onLayout={layout.onTopLayout}
        style={[tw`absolute inset-x-3 gap-2 pt-3`, { top: safeArea.top }]}
      >
        <MaxFontScaleContext value={OVERLAY_MAX_FONT_SCALE}>
          <DestinationHeader destination={destination} onBack={onBack} />
          {directions.detour ? (
            <DetourBanner
              detour={directions.detour}
              onTake={directions.selectOption}
              onDismiss={directions.dismissDetour}
            />
          ) : null}
          <ArrivalCard destination={destination} onSaveParking={onSaveParking} />
        </MaxFontScaleContext>
      </PassThroughView>
      <DirectionsSheet ref={sheetRef} mapInsets={layout.mapInsets}>
        <View onLayout={layout.onOverviewLayout} style={tw`gap-3 px-4 pb-3 pt-1`}>
          <RouteOverview
            directions={directions}
            onModeChange={changeMode}
            onOpenCompass={onOpenCompass}
          />
        </View>
        <RouteDetails
          directions={directions}
          onManeuverPress={showManeuver}
          onStopPress={setOpenStop}
        />
      </DirectionsSheet>
      {openStop ? <DeparturesSheet stop={openStop} onClose={() => setOpenStop(null)} /> : null}
    </View>
  );
}
