import { PIN_TYPE_LABELS } from '@/constants/labels';
import type { Pin, PinEdit } from '@/types/pin';

import { formatCoordinates } from '../format/coordinates';
import { isSamePoint } from '../geo';

type EditDifference = { label: string; value: string };

/** The values of `lostEdit` that differ from those of `winner`. */
export function listEditDifferences(winner: PinEdit, lostEdit: PinEdit): EditDifference[] {
  const { name, type, note } = lostEdit;
  const differences: EditDifference[] = [];
  if (name !== winner.name) differences.push({ label: 'Name', value: name });
  if (type !== winner.type) differences.push({ label: 'Type', value: PIN_TYPE_LABELS[type] });
  if (note !== winner.note) differences.push({ label: 'Note', value: note || 'No note' });
  if (!isSamePoint(lostEdit, winner))
    differences.push({ label: 'Position', value: formatCoordinates(lostEdit) });
  return differences;
}

export function discardLostEdit(pin: Pin): Pin {
  return { ...pin, lostEdit: null, syncState: pin.syncState === 'local' ? 'local' : 'synced' };
}
