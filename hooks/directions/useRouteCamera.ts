import { compact, uniq } from 'es-toolkit';
import { useMemo, useState } from 'react';

import { decodeGeometry } from '@/lib/routes/geometry';
import type { MapCamera } from '@/types/map';

import { useCoarsePosition } from '../location/useLocation';
import type { Directions } from './useDirections';

const POSITION_THRESHOLD_METERS = 100;

export type RouteCamera = {
  camera: MapCamera;
  isFixed: boolean;
  /** Keeps the camera through refreshes, until it is called with null. */
  setFixedCamera: (camera: MapCamera | null) => void;
};

/** A camera that fits the traveller, the destination and every route that the map draws. */
export function useRouteCamera({ destination, mode, selection }: Directions): RouteCamera {
  const position = useCoarsePosition(POSITION_THRESHOLD_METERS);
  const [fixedCamera, setFixedCamera] = useState<MapCamera | null>(null);

  const camera = useMemo((): MapCamera => {
    if (fixedCamera) return fixedCamera;
    const otherOptions = mode === 'transit' ? [] : (selection?.options ?? []);
    const options = uniq(compact([selection?.selected, ...otherOptions]));
    const routePoints = options.flatMap(({ geometry }) => decodeGeometry(geometry));
    return { kind: 'fit', points: compact([position, destination, ...routePoints]) };
  }, [destination, fixedCamera, mode, position, selection]);

  return { camera, isFixed: fixedCamera !== null, setFixedCamera };
}
