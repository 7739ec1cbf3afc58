import type { Point } from '@/types/geo';

import { parseCoordinatePair, parsePoint } from '../parseCoordinates';

export type LinkParts = { path: string; parameters: URLSearchParams; fragment: string };

/** Unvalidated text, as the link gives it. */
export type LinkContent = { point: Point | null; name?: string | null; type?: string | null };

/** Unlike `decodeURIComponent`, reads "+" as a space and does not throw on a stray "%". */
function decodePath(path: string): string {
  return new URLSearchParams(`path=${path.replaceAll('&', '%26')}`).get('path') ?? '';
}

/** `pattern` captures the latitude and the longitude. */
function matchPoint(text: string, pattern: RegExp): Point | null {
  const [, latText, lonText] = pattern.exec(text) ?? [];
  return latText && lonText ? parsePoint(latText, lonText) : null;
}

/** Reads "LAT,LON", "loc:LAT,LON", "LAT,LON(Name)" and "Name@LAT,LON". */
function readQuery(query: string): LinkContent {
  const [, position = query, suffixName] = /^([^(]+)\((.*)\)$/.exec(query) ?? [];
  const [, prefixName, pairText = ''] = /^(?:loc:|(.*)@)?(.*)$/.exec(position) ?? [];
  return { point: parseCoordinatePair(pairText), name: suffixName ?? prefixName };
}

/** The content of the first of `keys` whose value has coordinates. */
function readParameters(parameters: URLSearchParams, keys: string[]): LinkContent | undefined {
  return keys.flatMap((key) => parameters.getAll(key).map(readQuery)).find(({ point }) => point);
}

export function readPinwardLink({ parameters }: LinkParts): LinkContent {
  return {
    point: parsePoint(parameters.get('lat') ?? '', parameters.get('lon') ?? ''),
    name: parameters.get('name'),
    type: parameters.get('type'),
  };
}

/** RFC 5870, with Android's `q` parameter and label. */
export function readGeoLink({ path, parameters }: LinkParts): LinkContent {
  if (/;crs=(?!wgs84)/i.test(path)) return { point: null };
  const decodedPath = decodePath(path);
  return (
    readParameters(parameters, ['q']) ?? {
      point: matchPoint(decodedPath, /^([^,]+),([^,;(]+)(?:,[^,;(]+)?(?:[;(]|$)/),
      name: /\((.*)\)$/.exec(decodedPath)?.[1] ?? parameters.get('q'),
    }
  );
}

export function readAppleLink({ parameters }: LinkParts): LinkContent {
  const isSearch = parameters.has('query');
  const keys = ['coordinate', 'destination', 'daddr', 'q', 'll', isSearch ? 'query' : 'center'];
  return {
    point: readParameters(parameters, keys)?.point ?? null,
    name: parameters.get('name') ?? parameters.get('q'),
  };
}

export function readGoogleLink({ path, parameters }: LinkParts): LinkContent {
  const content = readParameters(parameters, [
    'destination',
    'daddr',
    'query',
    'q',
    'll',
    'center',
  ]);
  if (content) return content;

  const [, action, operands = ''] =
    /\/(place|search|dir)\/(.*?)(?:\/@|\/data=|\/?$)/.exec(path) ?? [];
  // The last operand of a route is its destination.
  const query = decodePath(operands.split('/').at(action === 'dir' ? -1 : 0) ?? '');
  const markerPoint = matchPoint(path, /^.*!3d(-?[\d.]+)!4d(-?[\d.]+)/);
  // The map of a search or a route is not centred on one place.
  const isCentered = action === undefined || action === 'place';
  const centerPoint = isCentered ? matchPoint(path, /\/@(-?[\d.]+),(-?[\d.]+)/) : null;
  return { point: markerPoint ?? parseCoordinatePair(query) ?? centerPoint, name: query };
}

export function readOpenStreetMapLink({ path, parameters, fragment }: LinkParts): LinkContent {
  if (path === '/directions') {
    return readQuery(parameters.get('route')?.split(';')[1] ?? parameters.get('to') ?? '');
  }
  return {
    point:
      parsePoint(parameters.get('mlat') ?? '', parameters.get('mlon') ?? '') ??
      readParameters(parameters, ['query'])?.point ??
      matchPoint(fragment, /map=[\d.]+\/(-?[\d.]+)\/(-?[\d.]+)/),
  };
}
