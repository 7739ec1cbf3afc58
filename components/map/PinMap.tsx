import { type ReactElement, useMemo, useState } from 'react';

import { useTripLines } from '@/hooks/directions/useTripLines';
import { usePins } from '@/hooks/pins/usePins';
import { groupVisiblePins, resolveGroupTarget } from '@/lib/pins/clusters';
import type { Point } from '@/types/geo';
import type { MapCamera, MapInsets, MapMarker, MapViewport } from '@/types/map';
import type { Pin } from '@/types/pin';

import { MapSurface } from './MapSurface';
import { OverlappingPinsSheet } from './OverlappingPinsSheet';

type Props = {
  camera: MapCamera;
  insets: MapInsets;
  /** The pin being saved. It is shown alone. */
  draftMarker: MapMarker | null;
  /** Called with the current camera after a gesture, and with a closer one for a cluster. */
  onCameraChange: (camera: MapCamera) => void;
  onPinPress: (pinId: string) => void;
  onLongPress: (point: Point) => void;
};

/** Every saved pin, clustered. */
export function PinMap({
  camera,
  insets,
  draftMarker,
  onCameraChange,
  onPinPress,
  onLongPress,
}: Props): ReactElement {
  const pins = usePins();
  const tripLines = useTripLines();
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [overlappingPins, setOverlappingPins] = useState<Pin[] | null>(null);
  const groups = useMemo(
    () => (viewport ? groupVisiblePins(pins, viewport) : []),
    [pins, viewport],
  );
  const markers = useMemo(
    () => (draftMarker ? [draftMarker] : groups.map(({ marker }) => marker)),
    [draftMarker, groups],
  );

  function handleMarkerPress(markerId: string): void {
    const group = groups.find(({ marker }) => marker.id === markerId);
    if (!group || !viewport) return;
    const target = resolveGroupTarget(group, viewport.zoom);
    if (target.kind === 'pin') onPinPress(target.pinId);
    if (target.kind === 'camera') onCameraChange(target.camera);
    if (target.kind === 'overlappingPins') setOverlappingPins(target.pins);
  }

  return (
    <>
      <MapSurface
        camera={camera}
        insets={insets}
        markers={markers}
        lines={tripLines}
        onViewportChange={setViewport}
        onUserGesture={() => onCameraChange(camera)}
        onMarkerPress={handleMarkerPress}
        onLongPress={onLongPress}
      />
      {overlappingPins ? (
        <OverlappingPinsSheet
          pins={overlappingPins}
          onPinPress={onPinPress}
          onClose={() => setOverlappingPins(null)}
        />
      ) : null}
    </>
  );
}
