import type { Point } from '@/types/geo';
import type { MapsApp } from '@/types/preferences';
import type { TravelMode } from '@/types/travel';

import { formatDegrees } from '../format/coordinates';

type OperatingSystem = { osName: 'ios' | 'android'; osVersion: string };

const MODE_NAMES = { drive: 'driving', transit: 'transit', walk: 'walking' };
const MODE_FLAGS = { drive: 'd', transit: 'r', walk: 'w' };

/**
 * The URLs that hand a trip to a maps app, in the order to try them. The last one is HTTPS, which
 * a browser opens when no maps app does. None carries the origin or the destination's name.
 */
export function buildDirectionsUrls(
  destination: Point,
  mode: TravelMode,
  mapsApp: MapsApp,
  { osName, osVersion }: OperatingSystem,
): string[] {
  const coordinates = `${formatDegrees(destination.lat)},${formatDegrees(destination.lon)}`;
  const googleUrl =
    `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(coordinates)}` +
    `&travelmode=${MODE_NAMES[mode]}&dir_action=navigate`;

  if (osName === 'ios') {
    if (mapsApp === 'google') return [googleUrl];
    return supportsUnifiedMapUrls(osVersion)
      ? [
          `https://maps.apple.com/directions?destination=${coordinates}&mode=${MODE_NAMES[mode]}&start=0`,
        ]
      : [`https://maps.apple.com/?daddr=${coordinates}&dirflg=${MODE_FLAGS[mode]}`];
  }
  if (mapsApp === 'chooser') return [`geo:${coordinates}?q=${coordinates}`, googleUrl];
  // The navigation intent has no transit mode.
  if (mode === 'transit') return [googleUrl];
  return [`google.navigation:q=${coordinates}&mode=${MODE_FLAGS[mode]}`, googleUrl];
}

/** Apple Maps reads `/directions` URLs from iOS 18.4. */
function supportsUnifiedMapUrls(osVersion: string): boolean {
  const [major = 0, minor = 0] = osVersion.split('.').map(Number);
  return major > 18 || (major === 18 && minor >= 4);
}
