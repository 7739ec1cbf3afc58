import { memo, type ReactElement } from 'react';
import type { ImageRequireSource } from 'react-native';
import { Marker } from 'react-native-maps';

import { MARKER_ANCHOR_Y, MARKER_IMAGE_SIZE, MARKER_Z_INDEX } from '@/constants/mapMarkers';
import type { Point } from '@/types/geo';
import type { MapMarker } from '@/types/map';

import { toLatLng, toPoint } from './regions';

/** Primitive values only, because clustering creates new marker objects on each camera move. */
type NativeMapMarkerProps = Point & {
  id: string;
  kind: MapMarker['kind'];
  label: string;
  image: ImageRequireSource;
  isDraggable: boolean;
  onPress: (markerId: string) => void;
  onDragEnd: (point: Point) => void;
};

export const NativeMapMarker = memo(function NativeMapMarker({
  id,
  kind,
  lat,
  lon,
  label,
  image,
  isDraggable,
  onPress,
  onDragEnd,
}: NativeMapMarkerProps): ReactElement {
  const anchorY = MARKER_ANCHOR_Y[kind];
  return (
    <Marker
      identifier={id}
      coordinate={toLatLng({ lat, lon })}
      image={image}
      // Google Maps reads `anchor`; Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: anchorY / MARKER_IMAGE_SIZE }}
      centerOffset={{ x: 0, y: MARKER_IMAGE_SIZE / 2 - anchorY }}
      zIndex={MARKER_Z_INDEX[kind]}
      tracksViewChanges={false}
      draggable={isDraggable}
      stopPropagation
      accessibilityRole="button"
      accessibilityLabel={label}
      onPress={() => onPress(id)}
      onDragEnd={(event) => onDragEnd(toPoint(event.nativeEvent.coordinate))}
    />
  );
});
