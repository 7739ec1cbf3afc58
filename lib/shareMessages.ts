import type { Point } from '@/types/geo';
import type { Pin } from '@/types/pin';

import { formatDegrees } from './format/coordinates';

/** Opens on every platform without a key. Some messengers end a link at a literal comma. */
export function buildMapLink({ lat, lon }: Point): string {
  return `https://www.google.com/maps/search/?api=1&query=${formatDegrees(lat)}%2C${formatDegrees(lon)}`;
}

/** Never includes the note, which may hold a door code or a room number. */
export function buildPlaceMessage(pin: Pin): string {
  const label = pin.address === null ? pin.name : `${pin.name}, ${pin.address}`;
  return `${label} ${buildMapLink(pin)}`;
}

export function buildMeetMeMessage(label: string, point: Point): string {
  return `Meet me here: ${label} ${buildMapLink(point)}`;
}
