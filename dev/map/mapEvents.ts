import type { LngLat, Map as GlMap, MapMouseEvent } from 'maplibre-gl';

import type { MapSize } from '@/services/map/cameraBounds';
import { toViewport } from '@/services/map/regions';
import type { Point } from '@/types/geo';
import type { MapViewport, MapViewProps } from '@/types/map';

const LONG_PRESS_MS = 500;
const LINE_HIT_SLOP = 10;

export function toPoint(position: LngLat): Point {
  const { lat, lng } = position.wrap();
  return { lat, lon: lng };
}

function getViewport(map: GlMap, size: MapSize): MapViewport {
  const { lat, lon } = toPoint(map.getCenter());
  const bounds = map.getBounds();
  const { top = 0, bottom = 0 } = map.getPadding();
  const region = {
    latitude: lat,
    longitude: lon,
    latitudeDelta: bounds.getNorth() - bounds.getSouth(),
    longitudeDelta: bounds.getEast() - bounds.getWest(),
  };
  return toViewport(region, size, { top, bottom });
}

function findLineId({ target: map, point: { x, y } }: MapMouseEvent): string | undefined {
  const features = map.queryRenderedFeatures([
    [x - LINE_HIT_SLOP, y - LINE_HIT_SLOP],
    [x + LINE_HIT_SLOP, y + LINE_HIT_SLOP],
  ]);
  return features.find(({ source }) => source === 'lines')?.properties.lineId;
}

/** Translates MapLibre's events to the callbacks that `getProps` returns at the time. */
export function addMapListeners(
  map: GlMap,
  getProps: () => MapViewProps & { size: MapSize },
): void {
  let longPressTimer: number | undefined;
  let isLongPress = false;
  const cancelLongPress = (): void => window.clearTimeout(longPressTimer);
  const isOnCanvas = (event: MapMouseEvent): boolean =>
    event.originalEvent.target === map.getCanvas();

  map.on('mousedown', (event) => {
    isLongPress = false;
    if (!isOnCanvas(event) || event.originalEvent.button !== 0) return;
    longPressTimer = window.setTimeout(() => {
      isLongPress = true;
      getProps().onLongPress?.(toPoint(event.lngLat));
    }, LONG_PRESS_MS);
  });
  map.on('mouseup', cancelLongPress);
  map.on('dragstart', cancelLongPress);
  map.on('remove', cancelLongPress);

  map.on('click', (event) => {
    if (isLongPress || !isOnCanvas(event)) return;
    const lineId = findLineId(event);
    if (lineId === undefined) getProps().onPress?.(toPoint(event.lngLat));
    else getProps().onLinePress?.(lineId);
  });
  map.on('movestart', (event) => event.originalEvent && getProps().onUserGesture?.());
  map.on('moveend', () => getProps().onViewportChange?.(getViewport(map, getProps().size)));

  // Screenshots wait for this attribute.
  map.on('render', () => map.getContainer().setAttribute('data-idle', 'false'));
  map.on('idle', () => map.getContainer().setAttribute('data-idle', 'true'));
}
