import { sumBy } from 'es-toolkit';
import { Unzip, type UnzipFile, type UnzipFileInfo, UnzipInflate, unzipSync } from 'fflate';

import { mapInTimeSlices, type TaskOptions } from '../timeSlicing';
import { splitBytes } from './byteChunks';
import { PlaceFileError } from './errors';
import { MAX_UNPACKED_BYTES } from './limits';

// KML inflates to about 20 times its size, and inflating one chunk should fit a time slice.
const COMPRESSED_CHUNK_BYTES = 2048;

export function isZipArchive(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, 4)) === 'PK\x03\x04';
}

/** macOS adds a binary metadata file of the same name under `__MACOSX/`. */
function isKmlDocument({ name }: { name: string }): boolean {
  return /\.kml$/i.test(name) && !name.startsWith('__MACOSX/');
}

function rethrowAsDamaged(readArchive: () => void): void {
  try {
    readArchive();
  } catch {
    throw new PlaceFileError('damaged');
  }
}

/** Reads the central directory and inflates nothing. */
function listFiles(archive: Uint8Array): UnzipFileInfo[] {
  const files: UnzipFileInfo[] = [];
  function recordFile(file: UnzipFileInfo): boolean {
    files.push(file);
    return false;
  }
  rethrowAsDamaged(() => unzipSync(archive, { filter: recordFile }));
  return files;
}

/** Resolves with the byte chunks of each KML document in `archive`. */
export async function unpackKmz(
  archive: Uint8Array,
  options: TaskOptions,
): Promise<Uint8Array[][]> {
  const files = listFiles(archive);
  if (!files.some(isKmlDocument)) throw new PlaceFileError('unsupported_archive');
  if (sumBy(files, (file) => file.originalSize) > MAX_UNPACKED_BYTES)
    throw new PlaceFileError('archive_too_large');

  const documents: Uint8Array[][] = [];
  let remainingBytes = sumBy(files.filter(isKmlDocument), (file) => file.originalSize);

  function inflateDocument(file: UnzipFile): void {
    if (!isKmlDocument(file)) return;
    const chunks: Uint8Array[] = [];
    documents.push(chunks);
    file.ondata = (error, bytes) => {
      if (error) throw error;
      remainingBytes -= bytes.length;
      // An understated size must not get an archive past MAX_UNPACKED_BYTES.
      if (remainingBytes < 0) throw new PlaceFileError('damaged');
      chunks.push(...splitBytes(bytes));
    };
    file.start();
  }

  const unzip = new Unzip(inflateDocument);
  unzip.register(UnzipInflate);
  const chunks = splitBytes(archive, COMPRESSED_CHUNK_BYTES);
  await mapInTimeSlices(
    chunks,
    (chunk, index) => rethrowAsDamaged(() => unzip.push(chunk, index === chunks.length - 1)),
    options,
  );
  if (remainingBytes > 0) throw new PlaceFileError('damaged');
  return documents;
}
