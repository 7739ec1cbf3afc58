import { type ComponentType, type ReactElement, useEffect } from 'react';
import { createStore } from 'zustand/vanilla';

import { encodeGeometry } from '@/lib/routes/geometry';
import { SELECTED_LINE_ID } from '@/lib/routes/mapLines';
import type { MapViewProps } from '@/types/map';

/** The drive or walk route that a map drew last. */
export const shownRouteStore = createStore<{ geometry: string | null }>(() => ({ geometry: null }));

export function recordShownRoute(
  MapView: ComponentType<MapViewProps>,
): ComponentType<MapViewProps> {
  return function RecordingMapView(props): ReactElement {
    const points = props.lines?.find(({ id }) => id === SELECTED_LINE_ID)?.points;
    useEffect(() => {
      if (points) shownRouteStore.setState({ geometry: encodeGeometry(points) });
    }, [points]);
    return <MapView {...props} />;
  };
}
