import type { Point } from './geo';
import type { PinType } from './pin';
import type { ColorSchemeName } from './preferences';

export type MapMarker = { id: string; point: Point; label: string } & (
  | { kind: 'pin'; pinType: PinType; isDraggable?: boolean }
  | { kind: 'cluster'; pinCount: number }
  | { kind: 'stop' }
);

export type MapLine = {
  id: string;
  points: readonly Point[];
  color: string;
  width: number;
  isDotted?: boolean;
};

/**
 * `zoom` is the Web Mercator level at which the world is 256 * 2^zoom dp wide.
 * `sideInset` is the width in dp that stays free of markers on each side.
 */
export type MapCamera =
  | { kind: 'center'; center: Point; zoom: number }
  | { kind: 'fit'; points: readonly Point[]; sideInset?: number };

/** `west` is greater than `east` when the viewport crosses the antimeridian. */
export type MapViewport = {
  west: number;
  south: number;
  east: number;
  north: number;
  zoom: number;
};

/** Heights in dp that panels cover. The camera and the map's legal label avoid them. */
export type MapInsets = { top: number; bottom: number };

/** The map fills its parent. */
export type MapViewProps = {
  /** The map moves when this object's identity changes, and at no other time. */
  camera: MapCamera;
  insets: MapInsets;
  colorScheme: ColorSchemeName;
  markers: readonly MapMarker[];
  /** Drawn in array order, the last on top. */
  lines?: readonly MapLine[];
  showsUserLocation: boolean;
  /** A still picture without gestures. Read once, at mount. */
  isStatic?: boolean;
  /** Called when the map is ready and after each camera movement. */
  onViewportChange?: (viewport: MapViewport) => void;
  /** Called when a gesture moves the camera. */
  onUserGesture?: () => void;
  onPress?: (point: Point) => void;
  onLongPress?: (point: Point) => void;
  onMarkerPress?: (markerId: string) => void;
  onMarkerDragEnd?: (point: Point) => void;
  onLinePress?: (lineId: string) => void;
};
