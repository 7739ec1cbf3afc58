import { MAX_NAME_LENGTH } from '@/constants/limits';
import type { Point } from '@/types/geo';
import { type Pin, PIN_TYPES, type PinDraft } from '@/types/pin';

import { formatDegrees } from '../format/coordinates';
import { parseCoordinatePair } from '../parseCoordinates';
import { sanitizeText, truncateCodePoints } from '../text';
import {
  type LinkParts,
  readAppleLink,
  readGeoLink,
  readGoogleLink,
  readOpenStreetMapLink,
  readPinwardLink,
} from './linkReaders';

/** `draft` is null for a map link without coordinates, such as a short link or an address. */
export type PlaceLink = { draft: (PinDraft & { point: Point }) | null };

export const MISSING_COORDINATES_TEXT = {
  title: 'That link has no coordinates',
  message:
    'Find the place in your maps app, copy its coordinates and paste them into the Pins search.',
};

export const MAX_LINK_LENGTH = 4096;

/** Each pattern matches the start of a URL, up to the path that its reader gets. */
const LINK_FORMATS = [
  { pattern: /^pinward:\/\/place(?=[/?#]|$)/i, readLink: readPinwardLink },
  { pattern: /^geo:\/*/i, readLink: readGeoLink },
  { pattern: /^(https?:\/\/)?maps\.apple(\.com)?(?=[/?])/i, readLink: readAppleLink },
  {
    pattern: /^(https?:\/\/)?maps\.google(\.com?)?(\.[a-z]{2})?(?=[/?])/i,
    readLink: readGoogleLink,
  },
  {
    pattern: /^(https?:\/\/)?(www\.)?google(\.com?)?(\.[a-z]{2})?\/maps/i,
    readLink: readGoogleLink,
  },
  { pattern: /^(https?:\/\/)?(maps\.app\.goo\.gl|goo\.gl\/maps)(?=\/)/i, readLink: readGoogleLink },
  {
    pattern: /^(https?:\/\/)?(www\.)?(openstreetmap|osm)\.org(?=[/?#])/i,
    readLink: readOpenStreetMapLink,
  },
];

function splitRelativeUrl(relativeUrl: string): LinkParts {
  const [, path = '', query = '', fragment = ''] =
    /^([^?#]*)\??([^#]*)#?(.*)/.exec(relativeUrl) ?? [];
  return { path, parameters: new URLSearchParams(query), fragment };
}

/** Undefined for a blank label and for coordinates, so that the pin gets the default name. */
export function toDraftName(label: string): string | undefined {
  const name = truncateCodePoints(sanitizeText(label).replace(/\s+/g, ' '), MAX_NAME_LENGTH).trim();
  return name === '' || parseCoordinatePair(name) ? undefined : name;
}

/** Null when `url` is not a link to a place. Makes no request, so short links are not resolved. */
export function parsePlaceLink(url: string): PlaceLink | null {
  const format = LINK_FORMATS.find(({ pattern }) => pattern.test(url));
  if (!format) return null;
  if (url.length > MAX_LINK_LENGTH) return { draft: null };
  const { point, name, type } = format.readLink(splitRelativeUrl(url.replace(format.pattern, '')));
  return {
    draft: point && {
      point,
      name: toDraftName(name ?? ''),
      type: PIN_TYPES.find((pinType) => pinType === type),
    },
  };
}

/** Never includes the note, which may hold a door code or a room number. */
export function buildPlaceLink({ lat, lon, name, type }: Pin): string {
  const parameters = new URLSearchParams({
    lat: formatDegrees(lat),
    lon: formatDegrees(lon),
    name,
    type,
  });
  return `pinward://place?${parameters}`;
}
