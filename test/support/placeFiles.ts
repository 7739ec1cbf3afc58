import { createPickedFile } from '@/dev/fakes/createFakeFilesService';
import { planImport } from '@/lib/placeFiles/planImport';
import { readPlaceFile } from '@/lib/placeFiles/readPlaceFile';
import type { PinRecord } from '@/types/pin';

import { NOW_MS } from './builders';

export async function readEntries(content: string | Uint8Array) {
  return (await readPlaceFile(createPickedFile(content))).entries;
}

export async function previewImport(content: string | Uint8Array, storedRecords: PinRecord[] = []) {
  return planImport(await readPlaceFile(createPickedFile(content)), {
    records: new Map(storedRecords.map((record) => [record.id, record])),
    createId: () => crypto.randomUUID(),
    nowMs: NOW_MS,
  });
}

export function buildCsv(rowCount: number) {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `Place ${index},48.1,${11 + index / 1024}`,
  );
  return ['name,lat,lon', ...rows].join('\n');
}

export function buildGpx(content: string) {
  return `<?xml version="1.0"?><gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${content}</gpx>`;
}

export const KML_POINT = '<Point><coordinates>\n  11.5,48.1,0\n</coordinates></Point>';

export function buildKml(...placemarkContents: string[]) {
  const placemarks = placemarkContents.map((content) => `<Placemark>${content}</Placemark>`);
  return `<kml><Document><name>Trip</name><Folder>${placemarks.join('')}</Folder></Document></kml>`;
}
