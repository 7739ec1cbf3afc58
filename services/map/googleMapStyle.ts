import type { MapStyleElement } from 'react-native-maps';

import { MAP_COLORS } from '@/constants/mapColors';
import type { ColorSchemeName } from '@/types/preferences';

function createGoogleMapStyle(colorScheme: ColorSchemeName): MapStyleElement[] {
  const colors = MAP_COLORS[colorScheme];
  const colorsByFeatureType = {
    all: colors.land,
    'landscape.man_made': colors.building,
    'poi.park': colors.park,
    road: colors.minorRoad,
    'road.arterial': colors.majorRoad,
    'road.highway': colors.majorRoad,
    'transit.line': colors.rail,
    water: colors.water,
  };
  return [
    ...Object.entries(colorsByFeatureType).map(([featureType, color]) => ({
      featureType,
      elementType: 'geometry',
      stylers: [{ color }],
    })),
    // Built-up land and buildings are one feature type; only the stroke separates them.
    {
      featureType: 'landscape.man_made',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.rail }],
    },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.land }] },
    // Google's place icons would be mistaken for the user's pins.
    { featureType: 'poi', elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  ];
}

export const GOOGLE_MAP_STYLES: Record<ColorSchemeName, MapStyleElement[]> = {
  light: createGoogleMapStyle('light'),
  dark: createGoogleMapStyle('dark'),
};
