import Supercluster from 'supercluster';

import type { MapCamera, MapMarker, MapViewport } from '@/types/map';
import type { Pin } from '@/types/pin';

import { toPoint } from '../geo';
import { formatCount } from '../text';

export const MAX_MARKER_COUNT = 150;

// Pins that still overlap at this zoom are listed for the user to choose from.
const MAX_CLUSTER_ZOOM = 19;
const CLUSTER_ID_PREFIX = 'cluster-';

export type ClusterIndex = Supercluster<{ pin: Pin }>;

export function buildClusterIndex(pins: readonly Pin[]): ClusterIndex {
  const index: ClusterIndex = new Supercluster({
    extent: 256,
    radius: 40,
    maxZoom: MAX_CLUSTER_ZOOM,
  });
  return index.load(
    pins.map((pin) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [pin.lon, pin.lat] },
      properties: { pin },
    })),
  );
}

export function toPinMarker(pin: Pick<Pin, 'id' | 'name' | 'type' | 'lat' | 'lon'>): MapMarker {
  return { kind: 'pin', id: pin.id, point: toPoint(pin), label: pin.name, pinType: pin.type };
}

/** The markers inside `viewport`, clustered more coarsely until they fit MAX_MARKER_COUNT. */
export function selectVisibleMarkers(index: ClusterIndex, viewport: MapViewport): MapMarker[] {
  const { west, south, east, north } = viewport;
  let zoom = Math.min(Math.round(viewport.zoom), MAX_CLUSTER_ZOOM);
  let features = index.getClusters([west, south, east, north], zoom);
  while (features.length > MAX_MARKER_COUNT && zoom > 0) {
    zoom -= 1;
    features = index.getClusters([west, south, east, north], zoom);
  }
  return features.map(({ properties, geometry }) => {
    if (!('cluster' in properties)) return toPinMarker(properties.pin);
    const [lon = 0, lat = 0] = geometry.coordinates;
    return {
      kind: 'cluster',
      id: `${CLUSTER_ID_PREFIX}${properties.cluster_id}`,
      point: { lat, lon },
      label: formatCount(properties.point_count, 'pin'),
      pinCount: properties.point_count,
    };
  });
}

type MarkerTarget =
  | { kind: 'pin'; pinId: string }
  | { kind: 'camera'; camera: MapCamera }
  | { kind: 'overlappingPins'; pins: Pin[] };

/** What pressing a marker leads to. */
export function resolveMarkerTarget(index: ClusterIndex, marker: MapMarker): MarkerTarget {
  if (marker.kind !== 'cluster') return { kind: 'pin', pinId: marker.id };
  const clusterId = Number(marker.id.slice(CLUSTER_ID_PREFIX.length));
  const zoom = index.getClusterExpansionZoom(clusterId);
  if (zoom <= MAX_CLUSTER_ZOOM) {
    return { kind: 'camera', camera: { kind: 'center', center: marker.point, zoom } };
  }
  const pins = index.getLeaves(clusterId, Infinity).map(({ properties }) => properties.pin);
  return { kind: 'overlappingPins', pins };
}
