import type { LatLng, Region } from 'react-native-maps';

import type { Point } from '@/types/geo';
import type { MapInsets, MapViewport } from '@/types/map';

import {
  getZoom,
  type MapBounds,
  type MapSize,
  projectLatitude,
  unprojectLatitude,
} from './cameraBounds';

function wrapLongitude(longitude: number): number {
  return longitude - 360 * Math.round(longitude / 360);
}

export function toLatLng({ lat, lon }: Point): LatLng {
  return { latitude: lat, longitude: lon };
}

export function toPoint({ latitude, longitude }: LatLng): Point {
  return { lat: latitude, lon: longitude };
}

export function toRegion({ west, south, east, north }: MapBounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: wrapLongitude((west + east) / 2),
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

/** `region` is centred between the insets. The viewport includes the map around the panels. */
export function toViewport(region: Region, size: MapSize, insets: MapInsets): MapViewport {
  const { latitude, longitude, longitudeDelta } = region;
  // Android reports east minus west, which is negative across the antimeridian.
  const longitudeSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  const degreesPerDp = longitudeSpan / size.width;
  const heightAboveCenter = (size.height + insets.top - insets.bottom) / 2;
  const topY = projectLatitude(latitude) + heightAboveCenter * degreesPerDp;
  const isWholeWorld = longitudeSpan >= 360;
  return {
    west: isWholeWorld ? -180 : wrapLongitude(longitude - longitudeSpan / 2),
    south: unprojectLatitude(topY - size.height * degreesPerDp),
    east: isWholeWorld ? 180 : wrapLongitude(longitude + longitudeSpan / 2),
    north: unprojectLatitude(topY),
    zoom: getZoom(longitudeSpan, size.width),
  };
}
