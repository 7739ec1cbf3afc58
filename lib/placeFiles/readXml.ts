import type { FileEntry, PlaceFile } from '@/types/placeFile';

import type { TaskOptions } from '../timeSlicing';
import { buildEntry, buildEntryAt, rejectEntry } from './entries';
import { enforceEntryLimit } from './errors';
import { addFieldValue, type Fields, findFieldName } from './fields';
import { convertHtmlToText } from './htmlText';
import { streamXmlElements, type XmlElement } from './xmlElements';

const ENTRY_ELEMENTS = new Set(['Placemark', 'wpt', 'rte', 'trk']);
const KML_SHAPE_ELEMENTS = new Set(['LineString', 'LinearRing', 'Polygon', 'Track', 'Model']);

/** `osmand:address` is absent on purpose: it can hold a translated "No address" text. */
const NESTED_FIELD_ELEMENTS = new Set([
  'when',
  'mwm:featureTypes',
  'mwm:icon',
  'osmand:amenity_subtype',
  'osmand:icon',
  'pinward:address',
]);

function listDescendants(element: XmlElement, descendants: XmlElement[] = []): XmlElement[] {
  for (const child of element.children) {
    descendants.push(child);
    listDescendants(child, descendants);
  }
  return descendants;
}

function getChildText({ children }: XmlElement, childName: string): string {
  return children.find(({ name }) => name === childName)?.text ?? '';
}

function readFields(element: XmlElement): Fields {
  const fields: Fields = {};
  const addValue = (key: string, text: string): void =>
    addFieldValue(fields, findFieldName(key), text);

  for (const { name, text } of element.children) {
    addValue(name, name === 'description' ? convertHtmlToText(text) : text);
  }
  for (const descendant of listDescendants(element)) {
    const { qualifiedName, name, attributes, text } = descendant;
    if (NESTED_FIELD_ELEMENTS.has(qualifiedName)) addValue(name, text);
    if (name === 'SimpleData') addValue(attributes.name ?? '', text);
    if (name === 'Data') addValue(attributes.name ?? '', getChildText(descendant, 'value'));
  }
  return fields;
}

function readPlacemark(placemark: XmlElement): FileEntry[] {
  const fields = readFields(placemark);
  const descendants = listDescendants(placemark);
  const points = descendants.filter(({ name }) => name === 'Point');
  if (points.length > 0) {
    return points.map((point) => {
      const position = getChildText(point, 'coordinates').split(',');
      // Decimal commas give more than the three values longitude, latitude and altitude.
      return position.length > 3
        ? rejectEntry(fields, 'invalid_coordinates')
        : buildEntryAt(
            fields,
            position.map((text) => text.trim()),
          );
    });
  }
  const isShape = descendants.some(({ name }) => KML_SHAPE_ELEMENTS.has(name));
  return [isShape ? rejectEntry(fields, 'not_a_point') : buildEntry(fields)];
}

function readGpxElement(element: XmlElement): FileEntry {
  const { lon, lat } = element.attributes;
  const fields = readFields(element);
  return element.name === 'wpt'
    ? buildEntryAt(fields, [lon, lat])
    : rejectEntry(fields, 'not_a_point');
}

/** Reads GPX and KML. */
export async function readXml(
  textChunks: readonly string[],
  options: TaskOptions,
): Promise<PlaceFile> {
  const file: PlaceFile = { format: 'GPX', entries: [] };

  function addEntries(element: XmlElement): void {
    if (element.name === 'Placemark') {
      file.format = 'KML';
      readPlacemark(element).forEach((entry) => file.entries.push(entry));
    } else {
      file.entries.push(readGpxElement(element));
    }
    enforceEntryLimit(file.entries.length);
  }

  await streamXmlElements(textChunks, ENTRY_ELEMENTS, addEntries, options);
  return file;
}
