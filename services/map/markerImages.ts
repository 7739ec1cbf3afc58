import type { ImageRequireSource } from 'react-native';

import { CLUSTER_IMAGE_COUNTS, type ClusterImageCount } from '@/constants/mapMarkers';
import type { MapMarker } from '@/types/map';
import type { PinType } from '@/types/pin';
import type { ColorSchemeName } from '@/types/preferences';

type MarkerImages = Record<PinType | ClusterImageCount | 'stop', ImageRequireSource>;

// Rendered by `npm run generate:images`. Android clips or drops markers that are made of views.
const MARKER_IMAGES: Record<ColorSchemeName, MarkerImages> = {
  light: {
    hotel: require('@/assets/markers/light/hotel.png'),
    car: require('@/assets/markers/light/car.png'),
    restaurant: require('@/assets/markers/light/restaurant.png'),
    office: require('@/assets/markers/light/office.png'),
    other: require('@/assets/markers/light/other.png'),
    stop: require('@/assets/markers/light/stop.png'),
    2: require('@/assets/markers/light/cluster-2.png'),
    3: require('@/assets/markers/light/cluster-3.png'),
    4: require('@/assets/markers/light/cluster-4.png'),
    5: require('@/assets/markers/light/cluster-5.png'),
    6: require('@/assets/markers/light/cluster-6.png'),
    7: require('@/assets/markers/light/cluster-7.png'),
    8: require('@/assets/markers/light/cluster-8.png'),
    9: require('@/assets/markers/light/cluster-9.png'),
    10: require('@/assets/markers/light/cluster-10.png'),
    50: require('@/assets/markers/light/cluster-50.png'),
    100: require('@/assets/markers/light/cluster-100.png'),
    1000: require('@/assets/markers/light/cluster-1000.png'),
  },
  dark: {
    hotel: require('@/assets/markers/dark/hotel.png'),
    car: require('@/assets/markers/dark/car.png'),
    restaurant: require('@/assets/markers/dark/restaurant.png'),
    office: require('@/assets/markers/dark/office.png'),
    other: require('@/assets/markers/dark/other.png'),
    stop: require('@/assets/markers/dark/stop.png'),
    2: require('@/assets/markers/dark/cluster-2.png'),
    3: require('@/assets/markers/dark/cluster-3.png'),
    4: require('@/assets/markers/dark/cluster-4.png'),
    5: require('@/assets/markers/dark/cluster-5.png'),
    6: require('@/assets/markers/dark/cluster-6.png'),
    7: require('@/assets/markers/dark/cluster-7.png'),
    8: require('@/assets/markers/dark/cluster-8.png'),
    9: require('@/assets/markers/dark/cluster-9.png'),
    10: require('@/assets/markers/dark/cluster-10.png'),
    50: require('@/assets/markers/dark/cluster-50.png'),
    100: require('@/assets/markers/dark/cluster-100.png'),
    1000: require('@/assets/markers/dark/cluster-1000.png'),
  },
};

export function getClusterImageCount(pinCount: number): ClusterImageCount {
  return CLUSTER_IMAGE_COUNTS.findLast((count) => count <= pinCount) ?? CLUSTER_IMAGE_COUNTS[0];
}

export function getMarkerImage(
  marker: MapMarker,
  colorScheme: ColorSchemeName,
): ImageRequireSource {
  const images = MARKER_IMAGES[colorScheme];
  switch (marker.kind) {
    case 'pin':
      return images[marker.pinType];
    case 'cluster':
      return images[getClusterImageCount(marker.pinCount)];
    case 'stop':
      return images.stop;
  }
}
