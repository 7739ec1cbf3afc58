import { type Map as GlMap, Marker } from 'maplibre-gl';
import { type ReactElement, type ReactNode, useEffect, useId, useState } from 'react';
import { createPortal } from 'react-dom';
import { useStore } from 'zustand';

import { MARKER_ANCHOR_Y, MARKER_IMAGE_SIZE, MARKER_Z_INDEX } from '@/constants/mapMarkers';
import type { ThemeColors } from '@/constants/theme';
import { drawClusterMarker, drawPinMarker, drawStopMarker } from '@/scripts/artwork/markers';
import { getClusterImageCount } from '@/services/map/markerImages';
import type { Point } from '@/types/geo';
import type { MapMarker } from '@/types/map';

import type { FakeLocationService } from '../fakes/createFakeLocationService';
import { toPoint } from './mapEvents';

type MapOverlayProps = {
  map: GlMap;
  point: Point;
  offsetY?: number;
  zIndex?: number;
  /** Makes the overlay draggable. */
  onDragEnd?: (point: Point) => void;
  children: ReactNode;
};

function MapOverlay(props: MapOverlayProps): ReactElement {
  const { map, point, offsetY = 0, zIndex = 0, onDragEnd, children } = props;
  const [marker] = useState(() => {
    const element = document.createElement('div');
    element.style.zIndex = `${zIndex}`;
    return new Marker({ element, offset: [0, offsetY] }).setLngLat(point);
  });

  useEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [map, marker]);

  useEffect(() => {
    marker.setLngLat([point.lon, point.lat]);
  }, [marker, point.lat, point.lon]);

  useEffect(() => {
    marker.setDraggable(onDragEnd !== undefined);
    return marker.on('dragend', () => onDragEnd?.(toPoint(marker.getLngLat()))).unsubscribe;
  }, [marker, onDragEnd]);

  return createPortal(children, marker.getElement());
}

function drawMarker(marker: MapMarker, colors: ThemeColors): string {
  switch (marker.kind) {
    case 'pin':
      return drawPinMarker(marker.pinType, colors);
    case 'cluster':
      return drawClusterMarker(getClusterImageCount(marker.pinCount), colors);
    case 'stop':
      return drawStopMarker(colors);
  }
}

type BrowserMarkerProps = {
  map: GlMap;
  marker: MapMarker;
  colors: ThemeColors;
  onPress?: (markerId: string) => void;
  onDragEnd?: (point: Point) => void;
};

export function BrowserMarker(props: BrowserMarkerProps): ReactElement {
  const { map, marker, colors, onPress, onDragEnd } = props;
  // SVG ids are global in a document, and a filter on a hidden screen does not render.
  const svg = drawMarker(marker, colors).replaceAll('shadow', useId());
  return (
    <MapOverlay
      map={map}
      point={marker.point}
      offsetY={MARKER_IMAGE_SIZE / 2 - MARKER_ANCHOR_Y[marker.kind]}
      zIndex={MARKER_Z_INDEX[marker.kind]}
      onDragEnd={marker.kind === 'pin' && marker.isDraggable ? onDragEnd : undefined}
    >
      <button
        type="button"
        className="map-marker"
        style={{ width: MARKER_IMAGE_SIZE }}
        aria-label={marker.label}
        onClick={() => onPress?.(marker.id)}
        dangerouslySetInnerHTML={{ __html: svg }}
      />
    </MapOverlay>
  );
}

type UserDotProps = { map: GlMap; location: FakeLocationService; color: string };

export function UserDot({ map, location, color }: UserDotProps): ReactElement | null {
  const fix = useStore(location.state, (state) => state.fix);
  if (fix === null) return null;
  return (
    <MapOverlay map={map} point={fix}>
      <div className="map-user-dot" style={{ color }} />
    </MapOverlay>
  );
}
