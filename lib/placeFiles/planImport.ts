import type { PinRecords } from '@/types/pin';
import type { ImportPlan, Place, PlaceFile } from '@/types/placeFile';

import { isLivePin } from '../pins/records';
import { mapInTimeSlices, type TaskOptions } from '../timeSlicing';
import { createPlaceIndex } from './createPlaceIndex';
import { isRejectedEntry } from './entries';
import { createImportedPin, fitPlace, getRecencyCutoffMs } from './importedPin';

type ImportContext = {
  records: PinRecords;
  createId: () => string;
  nowMs: number;
};

/** Classifies the entries of a file against the stored pins. Stores nothing. */
export async function planImport(
  { format, entries }: PlaceFile,
  { records, createId, nowMs }: ImportContext,
  options: TaskOptions = {},
): Promise<ImportPlan> {
  const plan: ImportPlan = {
    format,
    newPins: [],
    duplicateNames: [],
    shortenedNames: [],
    rejectedEntries: [],
  };
  const storedPins = [...records.values()].filter(isLivePin);
  const recencyCutoffMs = getRecencyCutoffMs(storedPins, nowMs);
  const storedPlaces = createPlaceIndex();
  const plannedPlaces = createPlaceIndex();
  const usedIds = new Set(records.keys());

  /** The id of a deleted pin is not reused, because its tombstone would win the next sync. */
  function allocateId({ metadata }: Place): string {
    const id = metadata && !usedIds.has(metadata.id) ? metadata.id : createId();
    usedIds.add(id);
    return id;
  }

  function isStored(place: Place): boolean {
    const record = place.metadata && records.get(place.metadata.id);
    return isLivePin(record) || storedPlaces.hasPlace(place.name, place);
  }

  function planPlace(rawPlace: Place): void {
    const { place, isShortened } = fitPlace(rawPlace);
    // Within one file, places that differ in note or id are distinct.
    const key = `${place.name}\0${place.note}\0${place.metadata?.id ?? ''}`;
    if (isStored(place) || plannedPlaces.hasPlace(key, place)) {
      plan.duplicateNames.push(place.name);
      return;
    }
    plannedPlaces.addPlace(key, place);
    plan.newPins.push(createImportedPin(allocateId(place), place, recencyCutoffMs, nowMs));
    if (isShortened) plan.shortenedNames.push(place.name);
  }

  await mapInTimeSlices(storedPins, (pin) => storedPlaces.addPlace(pin.name, pin));
  await mapInTimeSlices(
    entries,
    (entry) => (isRejectedEntry(entry) ? plan.rejectedEntries.push(entry) : planPlace(entry)),
    options,
  );
  return plan;
}
