import { screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Pressable, View } from 'react-native';

import type { MapViewProps } from '@/types/map';

const WORLD_AT_STREET_ZOOM = { west: -180, south: -85, east: 180, north: 85, zoom: 16 };

/** Renders each marker as a button named "Marker: <label>". */
export function TestMapView(props: MapViewProps) {
  const { markers, onMarkerPress, onViewportChange } = props;
  useEffect(() => onViewportChange?.(WORLD_AT_STREET_ZOOM), [onViewportChange]);
  return (
    <View testID="map" {...{ mapProps: props }}>
      {markers.map(({ id, label }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={`Marker: ${label}`}
          onPress={() => onMarkerPress?.(id)}
        />
      ))}
    </View>
  );
}

/** The props of the map on the topmost screen. */
export function getMapProps(): MapViewProps {
  return screen.getAllByTestId('map', { includeHiddenElements: true }).at(-1)!.props.mapProps;
}
