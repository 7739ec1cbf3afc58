import { strToU8, zipSync } from 'fflate';

import {
  MAX_ENTRY_COUNT,
  MAX_FILE_BYTES,
  MAX_UNPACKED_BYTES,
  MAX_XML_DEPTH,
} from '@/lib/placeFiles/limits';
import { readPlaceFile } from '@/lib/placeFiles/readPlaceFile';

import { buildCsv, buildKml, KML_POINT, readEntries } from '../../support/placeFiles';

const KML_BYTES = strToU8(buildKml(KML_POINT));

/** Overwrites the uncompressed size in the central directory. */
function buildKmzDeclaring(sizeBytes) {
  const archive = Buffer.from(zipSync({ 'doc.kml': KML_BYTES }, { level: 0 }));
  archive.writeUInt32LE(sizeBytes, archive.indexOf('PK\x01\x02') + 24);
  return new Uint8Array(archive);
}

it('reads every KML document of a KMZ archive and no other file', async () => {
  const binaryBytes = new Uint8Array([0xff, 0xd8]);
  const archive = zipSync({
    'doc.kml': strToU8(buildKml()),
    'files/a.kml': KML_BYTES,
    'files/B.KML': [KML_BYTES, { level: 0 }],
    'files/photo.jpg': binaryBytes,
    '__MACOSX/files/._a.kml': binaryBytes,
  });

  expect(await readEntries(archive)).toMatchObject([{ lat: 48.1 }, { lat: 48.1 }]);
});

it('refuses a file over the size limit without reading it', async () => {
  const file = { sizeBytes: MAX_FILE_BYTES + 1, readBytes: jest.fn() };

  await expect(readPlaceFile(file)).rejects.toMatchObject({ code: 'file_too_large' });
  expect(file.readBytes).not.toHaveBeenCalled();
});

it('refuses a file over the size limit whose provider reports no size', async () => {
  const file = { sizeBytes: 0, readBytes: async () => new Uint8Array(MAX_FILE_BYTES + 1) };

  await expect(readPlaceFile(file)).rejects.toMatchObject({ code: 'file_too_large' });
});

it.each([
  ['an empty file', 'no_places', ''],
  ['unrelated JSON', 'no_places', '{"version": 1}'],
  ['unrelated XML', 'no_places', '<svg><path/></svg>'],
  ['truncated JSON', 'invalid_json', '{"features": ['],
  ['truncated XML', 'damaged', buildKml(KML_POINT, KML_POINT).slice(0, -60)],
  [
    'deeply nested XML',
    'damaged',
    '<a>'.repeat(MAX_XML_DEPTH + 1) + '</a>'.repeat(MAX_XML_DEPTH + 1),
  ],
  ['Latin-1 text', 'not_utf8', Buffer.from('name,lat,lon\nCafé,1,2', 'latin1')],
  ['a later export version', 'newer_version', '{"pinwardVersion": 2, "features": []}'],
  ['too many rows', 'too_many_entries', buildCsv(MAX_ENTRY_COUNT + 1)],
  ['a workbook', 'unsupported_archive', zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') })],
  ['a truncated archive', 'damaged', zipSync({ 'doc.kml': KML_BYTES }).slice(0, 80)],
  [
    'an archive over the unpacked limit',
    'archive_too_large',
    buildKmzDeclaring(MAX_UNPACKED_BYTES + 1),
  ],
  ['an archive that understates its size', 'damaged', buildKmzDeclaring(10)],
])('refuses %s as %s', async (_description, code, content) => {
  await expect(readEntries(content)).rejects.toMatchObject({ code });
});
