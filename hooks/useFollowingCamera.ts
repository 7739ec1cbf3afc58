import { useMemo, useState } from 'react';

import { buildCenterCamera, buildOverviewCamera, NEIGHBORHOOD_ZOOM } from '@/lib/mapCamera';
import type { MapCamera } from '@/types/map';

import { useCoarsePosition } from './location/useLocation';
import { useStores } from './useStores';

const FOLLOW_DISTANCE_METERS = 20;

type FollowingCamera = {
  camera: MapCamera;
  isFollowing: boolean;
  /** Stops following the user until it is called with null. */
  setFixedCamera: (camera: MapCamera | null) => void;
};

/** A camera that follows the user, and shows the saved pins until there is a fix. */
export function useFollowingCamera(): FollowingCamera {
  const { pins } = useStores();
  const position = useCoarsePosition(FOLLOW_DISTANCE_METERS);
  const [fixedCamera, setFixedCamera] = useState<MapCamera | null>(null);
  const camera = useMemo(() => {
    if (fixedCamera) return fixedCamera;
    return position
      ? buildCenterCamera(position, NEIGHBORHOOD_ZOOM)
      : buildOverviewCamera(pins.getState().pins);
  }, [fixedCamera, pins, position]);
  return { camera, isFollowing: fixedCamera === null && position !== null, setFixedCamera };
}
