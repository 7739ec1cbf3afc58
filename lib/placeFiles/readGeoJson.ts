import { isPlainObject, omit } from 'es-toolkit';

import type { FileEntry, PlaceFile } from '@/types/placeFile';

import { mapInTimeSlices, type TaskOptions } from '../timeSlicing';
import { buildEntry, buildEntryAt, rejectEntry } from './entries';
import { enforceEntryLimit, PlaceFileError } from './errors';
import { addFieldValue, type Fields, findFieldName } from './fields';
import { EXPORT_VERSION, parsePinFeature } from './pinFeature';

type JsonObject = Record<string, unknown>;

function toObject(value: unknown): JsonObject {
  return isPlainObject(value) ? value : {};
}

function toArray(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new PlaceFileError('invalid_json');
  }
}

/** Google Takeout nests fields in `location`, or in `Location` and its `Geo Coordinates`. */
function readProperties(properties: JsonObject): Fields {
  const location = toObject(properties.location ?? properties.Location);
  // For a place without `location`, Takeout's `Comment` is its own notice and not the user's text.
  const hasTakeoutNotice = 'google_maps_url' in properties && !properties.location;
  const sources = [
    hasTakeoutNotice ? omit(properties, ['Comment']) : properties,
    location,
    toObject(location['Geo Coordinates']),
  ];
  const fields: Fields = {};
  for (const [key, value] of sources.flatMap(Object.entries)) {
    if (typeof value === 'string' || typeof value === 'number') {
      addFieldValue(fields, findFieldName(key), String(value));
    }
  }
  return fields;
}

function getPointPositions({ type, coordinates }: JsonObject): unknown[] {
  if (type === 'Point') return [coordinates];
  return type === 'MultiPoint' ? toArray(coordinates) : [];
}

function readFeature(feature: JsonObject): FileEntry[] {
  const fields = readProperties(toObject(feature.properties));
  if (!isPlainObject(feature.geometry)) return [buildEntry(fields)];
  const geometries = [feature.geometry, ...toArray(feature.geometry.geometries)];
  const positions = geometries.map(toObject).flatMap(getPointPositions);
  if (positions.length === 0) return [rejectEntry(fields, 'not_a_point')];
  enforceEntryLimit(positions.length);
  return positions.map((position) => buildEntryAt(fields, toArray(position)));
}

/** Reads a FeatureCollection or one Feature. Google Takeout's JSON files are FeatureCollections. */
export async function readGeoJson(text: string, options: TaskOptions): Promise<PlaceFile> {
  const root = toObject(parseJson(text));
  if (Number(root.pinwardVersion) > EXPORT_VERSION) throw new PlaceFileError('newer_version');
  const features = root.type === 'Feature' ? [root] : toArray(root.features);
  enforceEntryLimit(features.length);

  const entries: FileEntry[] = [];

  function addEntries(feature: unknown): void {
    const place = root.pinwardVersion === EXPORT_VERSION ? parsePinFeature(feature) : null;
    for (const entry of place ? [place] : readFeature(toObject(feature))) entries.push(entry);
    enforceEntryLimit(entries.length);
  }

  await mapInTimeSlices(features, addEntries, options);
  return { format: 'GeoJSON', entries };
}
