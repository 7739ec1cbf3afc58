import { upperFirst } from 'es-toolkit';

import type { Pin } from '@/types/pin';

import { formatCoordinates } from '../format/coordinates';
import { formatAge } from '../format/date';
import { formatCount, formatInteger } from '../text';

export function formatPinLocation(pin: Pin): string {
  return pin.address ?? formatCoordinates(pin);
}

/** A parked car is found by its note, such as the level and bay; other pins by their address. */
export function formatPinSubtitle(pin: Pin): string {
  return pin.type === 'car' && pin.note ? pin.note : formatPinLocation(pin);
}

export function formatLastUsed({ lastUsedAt }: Pin, nowMs: number): string {
  return lastUsedAt ? upperFirst(formatAge(Date.parse(lastUsedAt), nowMs)) : 'Not used yet';
}

/** "9 saved places", or "2 of 9 saved places" while filtered. */
export function formatListCount(visibleCount: number, totalCount: number): string {
  const totalText = formatCount(totalCount, 'saved place');
  return visibleCount === totalCount ? totalText : `${formatInteger(visibleCount)} of ${totalText}`;
}
