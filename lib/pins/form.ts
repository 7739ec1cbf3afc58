import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/constants/limits';
import type { Point } from '@/types/geo';
import type { PinEdit } from '@/types/pin';

import { isSamePoint, toPoint } from '../geo';
import { countCodePoints, sanitizeText } from '../text';
import { buildDefaultName } from './records';

/** The text as typed, before trimming. */
export type PinFormValues = Pick<PinEdit, 'type' | 'name' | 'note'>;

export function isPinFormValid({ name, note }: PinFormValues): boolean {
  return (
    countCodePoints(sanitizeText(name)) <= MAX_NAME_LENGTH &&
    countCodePoints(sanitizeText(note)) <= MAX_NOTE_LENGTH
  );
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

/** Only changed fields are saved, so that an edit synced in while the form was open survives. */
export function diffPinEdits(original: PinEdit, edited: PinEdit): Partial<PinEdit> {
  return {
    ...(edited.name !== original.name && { name: edited.name }),
    ...(edited.type !== original.type && { type: edited.type }),
    ...(edited.note !== original.note && { note: edited.note }),
    ...(!isSamePoint(original, edited) && toPoint(edited)),
  };
}
