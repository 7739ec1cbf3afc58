import { format as formatDate } from 'date-fns/format';
import { escapeUTF8 } from 'entities/escape';

import { PIN_TYPE_LABELS } from '@/constants/labels';
import type { TextFile } from '@/types/file';
import type { Pin, PinType } from '@/types/pin';
import type { ExportFormat } from '@/types/placeFile';

import { hasCreationDate } from '../pins/creationDate';
import { sanitizeText } from '../text';
import { mapInTimeSlices } from '../timeSlicing';
import { EXPORT_VERSION, toPinFeature } from './pinFeature';

/** Garmin's symbol names, which most GPX readers know. */
const GPX_SYMBOLS: Record<PinType, string> = {
  hotel: 'Lodging',
  car: 'Parking Area',
  restaurant: 'Restaurant',
  office: 'Building',
  other: 'Waypoint',
};

/** GPX forbids the exponent that `String` uses below 1e-6. */
function formatDecimal(degrees: number): string {
  return Math.abs(degrees) < 1e-6 ? degrees.toFixed(9) : String(degrees);
}

function formatElement(name: string, text: string): string {
  return text === '' ? '' : `<${name}>${escapeUTF8(sanitizeText(text))}</${name}>`;
}

/** The GPX 1.1 schema fixes the order of the children. */
function formatWaypoint(pin: Pin): string {
  return [
    `<wpt lat="${formatDecimal(pin.lat)}" lon="${formatDecimal(pin.lon)}">`,
    hasCreationDate(pin) ? formatElement('time', pin.createdAt) : '',
    formatElement('name', pin.name),
    formatElement('desc', pin.note),
    formatElement('sym', GPX_SYMBOLS[pin.type]),
    formatElement('type', PIN_TYPE_LABELS[pin.type]),
    pin.address ? `<extensions>${formatElement('pinward:address', pin.address)}</extensions>` : '',
    '</wpt>',
  ].join('');
}

async function formatGpx(pins: readonly Pin[]): Promise<string> {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Pinward" xmlns="http://www.topografix.com/GPX/1/1" xmlns:pinward="urn:pinward:gpx:1">',
    ...(await mapInTimeSlices(pins, formatWaypoint)),
    '</gpx>\n',
  ].join('\n');
}

async function formatGeoJson(pins: readonly Pin[]): Promise<string> {
  const features = await mapInTimeSlices(pins, (pin) => JSON.stringify(toPinFeature(pin)));
  return `{"type":"FeatureCollection","pinwardVersion":${EXPORT_VERSION},"features":[\n${features.join(',\n')}\n]}\n`;
}

const WRITERS = {
  GPX: { extension: 'gpx', mimeType: 'application/gpx+xml', formatPins: formatGpx },
  GeoJSON: { extension: 'geojson', mimeType: 'application/geo+json', formatPins: formatGeoJson },
};

export async function buildExportFile(
  pins: readonly Pin[],
  format: ExportFormat,
  nowMs: number,
): Promise<TextFile> {
  const { extension, mimeType, formatPins } = WRITERS[format];
  // iOS refuses to create a file that exists, so the name includes the seconds.
  const name = `pinward-${formatDate(nowMs, 'yyyy-MM-dd-HHmmss')}.${extension}`;
  return { name, mimeType, text: await formatPins(pins) };
}
