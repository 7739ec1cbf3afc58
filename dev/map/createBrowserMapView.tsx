import 'maplibre-gl/dist/maplibre-gl.css';
import './map.css';

import { Map as GlMap, setWorkerUrl } from 'maplibre-gl';
import { type ComponentType, type ReactElement, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { MAP_COLORS } from '@/constants/mapColors';
import { THEME_COLORS } from '@/constants/theme';
import {
  getZoom,
  limitInsets,
  type MapSize,
  projectLatitude,
  unprojectLatitude,
} from '@/services/map/cameraBounds';
import { CAMERA_ANIMATION_MS, useMapCamera } from '@/services/map/useMapCamera';
import { useMapSize } from '@/services/map/useMapSize';
import type { MapViewProps } from '@/types/map';

import type { FakeLocationService } from '../fakes/createFakeLocationService';
import { BrowserMarker, UserDot } from './BrowserMarkers';
import { addMapListeners } from './mapEvents';
import { buildMapStyle } from './mapStyle';

type BrowserMapProps = MapViewProps & {
  size: MapSize;
  regionUrl: string;
  location: FakeLocationService;
};

function BrowserMap(props: BrowserMapProps): ReactElement {
  const { colorScheme, insets, isStatic, lines, location, regionUrl, size } = props;
  const colors = THEME_COLORS[colorScheme];
  const [map, setMap] = useState<GlMap | null>(null);

  useEffect(() => {
    map?.setStyle(buildMapStyle(regionUrl, colorScheme, lines ?? []));
  }, [map, regionUrl, colorScheme, lines]);

  useEffect(() => {
    map?.resize();
  }, [map, size]);

  const onUserGesture = useMapCamera(props, map && size, (bounds, isAnimated) => {
    const { west, south, east, north } = bounds;
    map?.easeTo({
      center: [
        (west + east) / 2,
        unprojectLatitude((projectLatitude(south) + projectLatitude(north)) / 2),
      ],
      // MapLibre's world is 512 pixels wide at zoom 0.
      zoom: getZoom(east - west, size.width) - 1,
      padding: insets,
      duration: isAnimated ? CAMERA_ANIMATION_MS : 0,
    });
  });
  const getProps = useLatestCallback(() => ({ ...props, onUserGesture }));

  const mountMap = useCallback(
    (container: HTMLDivElement) => {
      const instance = new GlMap({
        container,
        style: { version: 8, sources: {}, layers: [], transition: { duration: 0 } },
        attributionControl: false,
        dragRotate: false,
        fadeDuration: 0,
        trackResize: false,
      });
      void instance.once('style.load', () => {
        addMapListeners(instance, getProps);
        setMap(instance);
      });
      return () => instance.remove();
    },
    [getProps],
  );

  return (
    <>
      <div ref={mountMap} inert={isStatic} data-idle="false" style={size} />
      {map && props.showsUserLocation && (
        <UserDot map={map} location={location} color={colors.userLocation} />
      )}
      {map &&
        props.markers.map((marker) => (
          <BrowserMarker
            key={marker.id}
            map={map}
            marker={marker}
            colors={colors}
            onPress={props.onMarkerPress}
            onDragEnd={props.onMarkerDragEnd}
          />
        ))}
      <span
        className="map-attribution"
        style={{
          bottom: insets.bottom,
          color: colors.textSecondary,
          background: MAP_COLORS[colorScheme].land,
        }}
      >
        Map data © OpenStreetMap
      </span>
    </>
  );
}

/** react-native-maps has no web implementation; this draws the sample region with MapLibre. */
export function createBrowserMapView(
  regionUrl: string,
  location: FakeLocationService,
): ComponentType<MapViewProps> {
  setWorkerUrl('/maplibre-gl-worker.mjs');

  return function BrowserMapView(props) {
    const [size, handleLayout] = useMapSize();
    const backgroundColor = MAP_COLORS[props.colorScheme].land;
    return (
      <View
        style={[StyleSheet.absoluteFill, { backgroundColor, overflow: 'hidden' }]}
        onLayout={handleLayout}
      >
        {size && (
          <BrowserMap
            {...props}
            insets={limitInsets(props.insets, size.height)}
            size={size}
            regionUrl={regionUrl}
            location={location}
          />
        )}
      </View>
    );
  };
}
