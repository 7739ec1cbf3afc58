import type { PickedFile } from '@/types/file';
import type { FileEntry, PlaceFile } from '@/types/placeFile';

import { scaleProgress, type TaskOptions } from '../timeSlicing';
import { decodeUtf8, splitBytes } from './byteChunks';
import { enforceEntryLimit, PlaceFileError } from './errors';
import { MAX_FILE_BYTES } from './limits';
import { readCsv } from './readCsv';
import { readGeoJson } from './readGeoJson';
import { readXml } from './readXml';
import { isZipArchive, unpackKmz } from './unpackKmz';

function enforceSizeLimit(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) throw new PlaceFileError('file_too_large');
}

async function readDocument(byteChunks: Uint8Array[], options: TaskOptions): Promise<PlaceFile> {
  const textChunks = await decodeUtf8(byteChunks, scaleProgress(options, 0, 0.25));
  const parseOptions = scaleProgress(options, 0.25, 1);
  const firstChunk = textChunks[0] ?? '';
  if (/^\s*</.test(firstChunk)) return readXml(textChunks, parseOptions);
  const readText = /^\s*(\[\s*)?\{/.test(firstChunk) ? readGeoJson : readCsv;
  return readText(textChunks.join(''), parseOptions);
}

async function readKmz(archive: Uint8Array, options: TaskOptions): Promise<PlaceFile> {
  const documents = await unpackKmz(archive, scaleProgress(options, 0, 0.2));
  const parseOptions = scaleProgress(options, 0.2, 1);
  let entries: FileEntry[] = [];
  for (const [index, byteChunks] of documents.entries()) {
    const documentOptions = scaleProgress(
      parseOptions,
      index / documents.length,
      (index + 1) / documents.length,
    );
    entries = entries.concat((await readDocument(byteChunks, documentOptions)).entries);
    enforceEntryLimit(entries.length);
  }
  return { format: 'KMZ', entries };
}

/** Selects the format by content. Rejects with `PlaceFileError` for a file that it cannot use. */
export async function readPlaceFile(
  file: PickedFile,
  options: TaskOptions = {},
): Promise<PlaceFile> {
  enforceSizeLimit(file.sizeBytes);
  const bytes = await file.readBytes();
  enforceSizeLimit(bytes.length);
  const placeFile = isZipArchive(bytes)
    ? await readKmz(bytes, options)
    : await readDocument(splitBytes(bytes), options);
  if (placeFile.entries.length === 0) throw new PlaceFileError('no_places');
  enforceEntryLimit(placeFile.entries.length);
  return placeFile;
}
