import type { Point } from '@/types/geo';

const AXES = {
  lat: { maxDegrees: 90, positiveHemisphere: 'N', negativeHemisphere: 'S' },
  lon: { maxDegrees: 180, positiveHemisphere: 'E', negativeHemisphere: 'W' },
};

// Bounds the backtracking of the patterns below.
const MAX_TEXT_LENGTH = 100;

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const SIGNED_ANGLE_PATTERN = /^([NSEW+-]?)\s*(.*?)\s*([NSEW]?)$/;
const SEXAGESIMAL_PATTERN =
  /^([\d.]+)(?:\s*[°º](?:\s*([\d.]+)\s*['′’]?(?:\s*([\d.]+)\s*(?:["″”]|''))?)?)?$/;

/** Each captures the latitude and the longitude. A bare comma is last: it may be a decimal comma. */
const PAIR_PATTERNS = [
  /^(.+[NS])[\s,;]*(.+[EW])$/i,
  /^([NS].+?)[\s,;]*([EW].+)$/i,
  /^(\S+)\s*(?:;|,\s)\s*(\S+)$/,
  /^(\S+)\s+([^\s,]\S*)$/,
  /^([^,]+),([^,]+)$/,
];

/** Converts only fullwidth forms: NFKC of the whole text would also rewrite º and ″. */
function normalizeWidth(text: string): string {
  return text.replace(/[\uFF01-\uFF5E]+/g, (match) => match.normalize('NFKC'));
}

/** Returns NaN unless `text` is unsigned degrees with optional minutes and seconds. */
function parseSexagesimal(text: string): number {
  const [, degrees, minutes = 0, seconds = 0] = SEXAGESIMAL_PATTERN.exec(text) ?? [];
  if (Number(minutes) >= 60 || Number(seconds) > 60) return NaN;
  return Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
}

/** Returns NaN for any text that is not one angle on `axis`. */
function parseAngle(text: string, axis: keyof Point): number {
  const normalizedText = normalizeWidth(text).trim().replace(',', '.').replace(/^[−–]/, '-');
  if (DECIMAL_PATTERN.test(normalizedText)) return Number(normalizedText);

  const [, prefix = '', magnitude = '', suffix = ''] =
    SIGNED_ANGLE_PATTERN.exec(normalizedText.toUpperCase()) ?? [];
  const sign = prefix + suffix;
  if (['', '+', AXES[axis].positiveHemisphere].includes(sign)) return parseSexagesimal(magnitude);
  return ['-', AXES[axis].negativeHemisphere].includes(sign) ? -parseSexagesimal(magnitude) : NaN;
}

/** Reads "60.17", "60,17", "33.9 S" or "60°10'12"N". Null when invalid or out of range. */
export function parseDegrees(text: string, axis: keyof Point): number | null {
  const degrees = text.length <= MAX_TEXT_LENGTH ? parseAngle(text, axis) : NaN;
  return Math.abs(degrees) <= AXES[axis].maxDegrees ? degrees : null;
}

/** Also null for 0, 0, which links and files use to mean "no position". */
export function parsePoint(latText: string, lonText: string): Point | null {
  const lat = parseDegrees(latText, 'lat');
  const lon = parseDegrees(lonText, 'lon');
  return lat === null || lon === null || (lat === 0 && lon === 0) ? null : { lat, lon };
}

/** The whole text must be a latitude and a longitude, so numbers in an address never match. */
export function parseCoordinatePair(text: string): Point | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const pairText = normalizeWidth(text)
    .trim()
    .replace(/^\((.*)\)$/, '$1');
  for (const pattern of PAIR_PATTERNS) {
    const [, latText, lonText] = pattern.exec(pairText) ?? [];
    if (latText && lonText) return parsePoint(latText, lonText);
  }
  return null;
}

/** For free text, where two integers such as "12, 34" are more likely house or room numbers. */
export function parseFractionalPair(text: string): Point | null {
  const point = parseCoordinatePair(text);
  return point && /\d[.°º]|\d,\d.*\d,\d/.test(normalizeWidth(text)) ? point : null;
}
