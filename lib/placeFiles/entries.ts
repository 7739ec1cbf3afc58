import { uniq } from 'es-toolkit';

import type { Point } from '@/types/geo';
import type { PinType } from '@/types/pin';
import type { FileEntry, RejectedEntry, RejectionReason } from '@/types/placeFile';

import { parsePlaceLink } from '../links/placeLinks';
import { parseDegrees, parseFractionalPair, parsePoint } from '../parseCoordinates';
import type { Fields } from './fields';

const WKT_POINT_PATTERN = /^POINT\s*(?:Z\s*)?\(\s*(\S+)\s+([^\s)]+)/i;
const WKT_SHAPE_PATTERN = /^(MULTI)?(LINESTRING|POLYGON)/i;
const ISO_TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\d[T ]/;

const CATEGORY_PATTERNS: [PinType, RegExp][] = [
  ['hotel', /\b(hotel|hostel|motel|lodging|accommodation|guest ?house)s?\b/i],
  ['restaurant', /\b(restaurant|cafe|food|bar|pub)s?\b|\bcafé/i],
  ['car', /^car$|\b(parking|car park)\b/im],
  ['office', /^(office|work)\b/im],
];

function getName(fields: Fields): string {
  return (fields.name?.[0] ?? fields.label?.[0] ?? '').replace(/[\t\r\n]\s*/g, ' ');
}

function inferPinType({ category }: Fields): PinType {
  if (!category) return 'other';
  const text = category.join('\n').replaceAll('_', ' ');
  return CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'other';
}

/** Reads a WKT point, a map link or "LAT, LON". */
function parsePosition(text: string): Point | null {
  const [, lonText, latText] = WKT_POINT_PATTERN.exec(text) ?? [];
  if (lonText && latText) return parsePoint(latText, lonText);
  return parsePlaceLink(text)?.draft?.point ?? parseFractionalPair(text);
}

function findPoint({ lat = [], lon = [], position = [] }: Fields): Point | null {
  return (
    lat.map((latText, index) => parsePoint(latText, lon[index] ?? '')).find(Boolean) ??
    position.map(parsePosition).find(Boolean) ??
    null
  );
}

function getRejectionReason({ lat = [], lon = [], position = [] }: Fields): RejectionReason {
  if (position.some((text) => WKT_SHAPE_PATTERN.test(text))) return 'not_a_point';
  const isBlankOrZero = [...lat, ...lon].every((text) => parseDegrees(text, 'lon') === 0);
  return isBlankOrZero ? 'no_coordinates' : 'invalid_coordinates';
}

export function isRejectedEntry(entry: FileEntry): entry is RejectedEntry {
  return 'reason' in entry;
}

export function rejectEntry(fields: Fields, reason: RejectionReason): RejectedEntry {
  return { reason, name: getName(fields) };
}

export function buildEntry(fields: Fields): FileEntry {
  const point = findPoint(fields);
  if (!point) return rejectEntry(fields, getRejectionReason(fields));
  const name = getName(fields);
  const timestamp = fields.date?.find((text) => ISO_TIMESTAMP_PATTERN.test(text));
  return {
    lat: point.lat,
    lon: point.lon,
    name,
    type: inferPinType(fields),
    // Several apps repeat the name as the description, or the description as the comment.
    note: uniq(fields.note ?? [])
      .filter((text) => text !== name)
      .join('\n')
      .replace(/\r\n?/g, '\n'),
    address: fields.address?.[0] ?? '',
    createdAtMs: Date.parse(timestamp?.replace(' ', 'T') ?? '') || null,
  };
}

/** `position` is longitude first, as in KML and GeoJSON, and precedes coordinates in `fields`. */
export function buildEntryAt(fields: Fields, [lon, lat]: readonly unknown[]): FileEntry {
  return buildEntry({
    ...fields,
    lat: [String(lat), ...(fields.lat ?? [])],
    lon: [String(lon), ...(fields.lon ?? [])],
  });
}
