import Supercluster from 'supercluster';

import type { MapCamera, MapMarker, MapViewport } from '@/types/map';
import type { Pin } from '@/types/pin';

import { formatCoordinates } from '../format/coordinates';
import { getDistanceMeters, toPoint } from '../geo';
import { buildCenterCamera, getDegreesPerDp, TILE_SIZE_DP } from '../mapCamera';
import { formatCount } from '../text';

export const MAX_MARKER_COUNT = 150;

// Pins that still overlap at this zoom are listed for the user to choose from.
const MAX_CLUSTER_ZOOM = 19;
const CLUSTER_RADIUS_DP = 40;
const EQUATOR_LENGTH_METERS = 40_075_017;

/** A marker and the pins that it represents. */
type PinGroup = { marker: MapMarker; getPins: () => Pin[] };

type MarkerTarget =
  | { kind: 'pin'; pinId: string }
  | { kind: 'camera'; camera: MapCamera }
  | { kind: 'overlappingPins'; pins: Pin[] };

export function toPinMarker(pin: Pick<Pin, 'id' | 'name' | 'type' | 'lat' | 'lon'>): MapMarker {
  return { kind: 'pin', id: pin.id, point: toPoint(pin), label: pin.name, pinType: pin.type };
}

/** Includes a margin of one cluster diameter, so that a cluster at the edge counts all its pins. */
function selectPinsInViewport(pins: readonly Pin[], viewport: MapViewport): Pin[] {
  const { west, south, east, north, zoom } = viewport;
  const marginDegrees = 2 * CLUSTER_RADIUS_DP * getDegreesPerDp(zoom);
  const widthDegrees = east - west + (east < west ? 360 : 0) + 2 * marginDegrees;
  return pins.filter(
    ({ lat, lon }) =>
      lat >= south - marginDegrees &&
      lat <= north + marginDegrees &&
      (lon - west + marginDegrees + 720) % 360 <= widthDegrees,
  );
}

/** Indexes one zoom level only. Indexing all levels costs about ten times as much per pin change. */
function groupPins(pins: readonly Pin[], zoom: number): PinGroup[] {
  const index = new Supercluster<{ pin: Pin }>({
    extent: TILE_SIZE_DP,
    radius: CLUSTER_RADIUS_DP,
    minZoom: zoom,
    maxZoom: zoom,
  }).load(
    pins.map((pin) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [pin.lon, pin.lat] },
      properties: { pin },
    })),
  );
  return index.getClusters([-180, -90, 180, 90], zoom).map(({ properties, geometry }) => {
    if (!('cluster' in properties)) {
      return { marker: toPinMarker(properties.pin), getPins: () => [properties.pin] };
    }
    const [lon = 0, lat = 0] = geometry.coordinates;
    const { cluster_id: clusterId, point_count: pinCount } = properties;
    return {
      marker: {
        kind: 'cluster',
        // Unlike clusterId, the position stays the same while the map pans.
        id: `cluster ${formatCoordinates({ lat, lon })}`,
        point: { lat, lon },
        label: formatCount(pinCount, 'pin'),
        pinCount,
      },
      getPins: () => index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.pin),
    };
  });
}

/** Clusters the pins inside `viewport`, more coarsely until they fit MAX_MARKER_COUNT. */
export function groupVisiblePins(pins: readonly Pin[], viewport: MapViewport): PinGroup[] {
  const visiblePins = selectPinsInViewport(pins, viewport);
  let zoom = Math.max(0, Math.min(Math.round(viewport.zoom), MAX_CLUSTER_ZOOM));
  let groups = groupPins(visiblePins, zoom);
  while (groups.length > MAX_MARKER_COUNT && zoom > 0) {
    zoom -= 1;
    groups = groupPins(visiblePins, zoom);
  }
  return groups;
}

/** The zoom at which the farthest pin is a cluster diameter from `marker`, so the cluster splits. */
function getSplitZoom({ point }: MapMarker, pins: readonly Pin[]): number {
  const spreadMeters = pins.reduce((max, pin) => Math.max(max, getDistanceMeters(point, pin)), 0);
  const parallelLengthMeters = EQUATOR_LENGTH_METERS * Math.cos((point.lat * Math.PI) / 180);
  const spreadDpAtZoom0 = (TILE_SIZE_DP * spreadMeters) / parallelLengthMeters;
  return Math.ceil(Math.log2((2 * CLUSTER_RADIUS_DP) / spreadDpAtZoom0));
}

/** What pressing the marker of a group leads to. */
export function resolveGroupTarget(
  { marker, getPins }: PinGroup,
  currentZoom: number,
): MarkerTarget {
  if (marker.kind !== 'cluster') return { kind: 'pin', pinId: marker.id };
  const pins = getPins();
  const zoom = Math.max(getSplitZoom(marker, pins), Math.round(currentZoom) + 1);
  if (zoom > MAX_CLUSTER_ZOOM && groupPins(pins, MAX_CLUSTER_ZOOM).length === 1) {
    return { kind: 'overlappingPins', pins };
  }
  return {
    kind: 'camera',
    camera: buildCenterCamera(marker.point, Math.min(zoom, MAX_CLUSTER_ZOOM)),
  };
}
