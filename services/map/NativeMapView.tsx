import { sortBy } from 'es-toolkit';
import Constants from 'expo-constants';
import { type ComponentType, type ReactElement, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { type MapPressEvent, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';

import { MAP_COLORS } from '@/constants/mapColors';
import type { Point } from '@/types/geo';
import type { MapViewProps } from '@/types/map';

import { getCameraBounds, limitInsets, type MapSize } from './cameraBounds';
import { GOOGLE_MAP_STYLES } from './googleMapStyle';
import { getMarkerImage } from './markerImages';
import { NativeMapLine } from './NativeMapLine';
import { NativeMapMarker } from './NativeMapMarker';
import { toPoint, toRegion, toViewport } from './regions';
import { CAMERA_ANIMATION_MS, useMapCamera } from './useMapCamera';
import { useMapSize } from './useMapSize';

function MeasuredMapView({ size, ...props }: MapViewProps & { size: MapSize }): ReactElement {
  const { colorScheme, markers, lines = [], isStatic = false } = props;
  const insets = limitInsets(props.insets, size.height);
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [initialRegion] = useState(() => toRegion(getCameraBounds(props.camera, size, insets)));
  const isMotionReduced = useReducedMotion();

  function reportViewport(region: Region): void {
    // iOS reports an empty region while the view is detached.
    if (region.longitudeDelta !== 0) props.onViewportChange?.(toViewport(region, size, insets));
  }

  const handleGesture = useMapCamera(props, isReady ? size : null, (bounds, isAnimated) => {
    const durationMs = isAnimated && !isMotionReduced && !isStatic ? CAMERA_ANIMATION_MS : 0;
    const region = toRegion(bounds);
    mapRef.current?.animateToRegion(region, durationMs);
    // No region event follows when the map is already there, as it is after `initialRegion`.
    if (durationMs === 0) reportViewport(region);
  });
  const handleMarkerPress = useLatestCallback((id: string) => props.onMarkerPress?.(id));
  const handleMarkerDragEnd = useLatestCallback((point: Point) => props.onMarkerDragEnd?.(point));
  const handleLinePress = useLatestCallback((id: string) => props.onLinePress?.(id));

  function handlePress({ nativeEvent }: MapPressEvent): void {
    // Presses on markers and lines bubble up to the map as "marker-press" and "polyline-press".
    if (!nativeEvent.action?.endsWith('-press')) props.onPress?.(toPoint(nativeEvent.coordinate));
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      mapPadding={{ ...insets, left: 0, right: 0 }}
      mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
      userInterfaceStyle={colorScheme}
      customMapStyle={GOOGLE_MAP_STYLES[colorScheme]}
      liteMode={isStatic}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      showsUserLocation={props.showsUserLocation}
      showsMyLocationButton={false}
      // The toolbar's directions button would start a trip without setting `lastUsedAt`.
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      onMapReady={() => setIsReady(true)}
      // Apple Maps never sets `isGesture`, and `onPanDrag` misses Android's double-tap zoom.
      onPanDrag={handleGesture}
      onRegionChangeStart={(_region, { isGesture }) => isGesture && handleGesture()}
      onRegionChangeComplete={reportViewport}
      onPress={handlePress}
      onLongPress={(event) => props.onLongPress?.(toPoint(event.nativeEvent.coordinate))}
    >
      {lines.map((line, index) => (
        // Apple Maps ignores `zIndex` and draws in insertion order, so a new order remounts all.
        <NativeMapLine
          key={`${line.id}:${lines.map(({ id }) => id).join()}`}
          {...line}
          zIndex={index}
          onPress={handleLinePress}
        />
      ))}
      {/* The native map removes and adds a marker whose order among its siblings changes. */}
      {sortBy(markers, ['id']).map((marker) => (
        <NativeMapMarker
          key={marker.id}
          id={marker.id}
          kind={marker.kind}
          lat={marker.point.lat}
          lon={marker.point.lon}
          label={marker.label}
          image={getMarkerImage(marker, colorScheme)}
          isDraggable={marker.kind === 'pin' && marker.isDraggable === true}
          onPress={handleMarkerPress}
          onDragEnd={handleMarkerDragEnd}
        />
      ))}
    </MapView>
  );
}

function NativeMapView(props: MapViewProps): ReactElement {
  const [size, handleLayout] = useMapSize();
  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: MAP_COLORS[props.colorScheme].land }]}
      // A tap on a lite-mode map would open the Google Maps app.
      pointerEvents={props.isStatic ? 'none' : 'auto'}
      onLayout={handleLayout}
    >
      {size !== null && <MeasuredMapView {...props} size={size} />}
    </View>
  );
}

/** Null in an Android build without a Google Maps key, where mounting the map crashes the app. */
export function getNativeMapView(): ComponentType<MapViewProps> | null {
  const hasGoogleMapsKey = Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  return Platform.OS === 'android' && !hasGoogleMapsKey ? null : NativeMapView;
}
