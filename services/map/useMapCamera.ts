import { useEffect, useEffectEvent, useRef } from 'react';

import type { MapCamera, MapViewProps } from '@/types/map';

import { getCameraBounds, type MapBounds, type MapSize } from './cameraBounds';

export const CAMERA_ANIMATION_MS = 350;

/**
 * Moves the map to each new `camera`, and keeps it there through layout changes until the user
 * moves the map. `size` is null until the map accepts commands. Returns the gesture handler.
 */
export function useMapCamera(
  { camera, insets: { top, bottom }, onUserGesture }: MapViewProps,
  size: MapSize | null,
  fitBounds: (bounds: MapBounds, isAnimated: boolean) => void,
): () => void {
  const appliedCameraRef = useRef<MapCamera | null>(null);
  const hasUserMovedRef = useRef(false);
  const applyBounds = useEffectEvent(fitBounds);

  useEffect(() => {
    const isNewCamera = camera !== appliedCameraRef.current;
    if (size === null || (hasUserMovedRef.current && !isNewCamera)) return;
    applyBounds(
      getCameraBounds(camera, size, { top, bottom }),
      isNewCamera && appliedCameraRef.current !== null,
    );
    appliedCameraRef.current = camera;
    hasUserMovedRef.current = false;
  }, [camera, size, top, bottom]);

  return () => {
    // A drag emits an event per frame; the first one after each camera change is enough.
    if (hasUserMovedRef.current) return;
    hasUserMovedRef.current = true;
    onUserGesture?.();
  };
}
