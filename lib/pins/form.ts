import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/constants/limits';
import type { Point } from '@/types/geo';
import type { Pin, PinEdit, PinType } from '@/types/pin';

import { formatCoordinates } from '../format/coordinates';
import { isSamePoint, toPoint } from '../geo';
import { getTextLength, sanitizeText } from '../text';
import { buildDefaultName } from './records';

/** The text as typed, before trimming. */
export type PinFormValues = Pick<PinEdit, 'type' | 'name' | 'note'>;

export function isPinFormValid({ name, note }: PinFormValues): boolean {
  return getTextLength(name) <= MAX_NAME_LENGTH && getTextLength(note) <= MAX_NOTE_LENGTH;
}

/** A blank name becomes the default name. */
export function buildPinEdit(values: PinFormValues, point: Point, street: string | null): PinEdit {
  return {
    ...toPoint(point),
    type: values.type,
    name: sanitizeText(values.name) || buildDefaultName(values.type, point, street),
    note: sanitizeText(values.note),
  };
}

/** A default name follows a new `type` or `point`. A name that the user chose stays. */
export function updateDefaultName(
  pin: Pin,
  type: PinType,
  point: Point,
  street: string | null,
): string {
  const location = pin.name.replace(/^\w+ – /, '');
  const isOwnLocation = location === formatCoordinates(pin) || pin.address?.includes(location);
  if (!isOwnLocation || pin.name !== buildDefaultName(pin.type, pin, location)) return pin.name;
  return buildDefaultName(type, point, isSamePoint(pin, point) ? location : street);
}

/** Only changed fields are saved, so that an edit synced in while the form was open survives. */
export function diffPinEdits(original: PinEdit, edited: PinEdit): Partial<PinEdit> {
  return {
    ...(edited.name !== original.name && { name: edited.name }),
    ...(edited.type !== original.type && { type: edited.type }),
    ...(edited.note !== original.note && { note: edited.note }),
    ...(!isSamePoint(original, edited) && toPoint(edited)),
  };
}
