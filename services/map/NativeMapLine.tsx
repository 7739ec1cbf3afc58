import { memo, type ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';

import type { MapLine } from '@/types/map';

import { toLatLng } from './regions';

type NativeMapLineProps = MapLine & { zIndex: number; onPress: (lineId: string) => void };

/** Android draws a dot and a gap in pixels. iOS rounds a short dash, which takes up one width. */
function getDotPattern(width: number): number[] {
  return Platform.OS === 'android'
    ? [1, PixelRatio.getPixelSizeForLayoutSize(width)]
    : [0.1, 2 * width];
}

export const NativeMapLine = memo(function NativeMapLine({
  id,
  points,
  color,
  width,
  isDotted,
  zIndex,
  onPress,
}: NativeMapLineProps): ReactElement {
  return (
    <Polyline
      coordinates={points.map(toLatLng)}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
      lineDashPattern={isDotted ? getDotPattern(width) : undefined}
      zIndex={zIndex}
      tappable
      onPress={() => onPress(id)}
    />
  );
});
