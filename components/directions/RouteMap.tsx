import { type ReactElement, useMemo } from 'react';

import type { Directions } from '@/hooks/directions/useDirections';
import type { RouteCamera } from '@/hooks/directions/useRouteCamera';
import { useTheme } from '@/hooks/useTheme';
import { buildRouteLines, getOptionLineId } from '@/lib/routes/mapLines';
import { buildStopMarkers } from '@/lib/transit/stops';
import type { MapInsets, MapMarker } from '@/types/map';
import type { TransitStop } from '@/types/route';

import { MapSurface } from '../map/MapSurface';
import { IconButton } from '../ui/IconButton';
import { PassThroughView } from '../ui/PassThroughView';
import { ToastSpacer } from '../ui/ToastSpacer';

type Props = {
  directions: Directions;
  routeCamera: RouteCamera;
  insets: MapInsets;
  onStopPress: (stop: TransitStop) => void;
};

export function RouteMap({ directions, routeCamera, insets, onStopPress }: Props): ReactElement {
  const { destination, selection, detour, isStale, selectOption } = directions;
  const { camera, isFixed, setFixedCamera } = routeCamera;
  const { colors, tw } = useTheme();
  const detourOption = detour?.option;

  const lines = useMemo(
    () => (selection ? buildRouteLines(selection, colors, { detourOption, isStale }) : []),
    [colors, detourOption, isStale, selection],
  );
  const markers = useMemo(
    (): MapMarker[] => [
      ...(selection ? buildStopMarkers(selection.selected) : []),
      {
        kind: 'pin',
        id: 'destination',
        point: destination,
        label: destination.name,
        pinType: destination.type,
      },
    ],
    [destination, selection],
  );

  function handleLinePress(lineId: string): void {
    const option = selection?.options.find((_option, index) => getOptionLineId(index) === lineId);
    if (option) selectOption(option);
  }

  function handleMarkerPress(markerId: string): void {
    const stop = markers.find(({ id, kind }) => id === markerId && kind === 'stop');
    if (stop) onStopPress({ id: stop.id, name: stop.label });
  }

  return (
    <>
      <MapSurface
        camera={camera}
        insets={insets}
        lines={lines}
        markers={markers}
        onUserGesture={() => setFixedCamera(camera)}
        onLinePress={handleLinePress}
        onMarkerPress={handleMarkerPress}
      />
      {isFixed && (
        <PassThroughView style={[tw`absolute right-3`, { bottom: insets.bottom + 28 }]}>
          <IconButton
            variant="floating"
            icon="arrow-expand-all"
            label="Show the whole route"
            onPress={() => setFixedCamera(null)}
          />
          <ToastSpacer />
        </PassThroughView>
      )}
    </>
  );
}
