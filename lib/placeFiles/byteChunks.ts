import { range } from 'es-toolkit';

import { mapInTimeSlices, type TaskOptions } from '../timeSlicing';
import { PlaceFileError } from './errors';

// Small enough that decoding or parsing one chunk fits a time slice.
const TEXT_CHUNK_BYTES = 8192;

export function splitBytes(bytes: Uint8Array, chunkBytes = TEXT_CHUNK_BYTES): Uint8Array[] {
  return range(0, bytes.length, chunkBytes).map((start) =>
    bytes.subarray(start, start + chunkBytes),
  );
}

/** Drops a byte order mark. Rejects other encodings, which would otherwise corrupt the names. */
export function decodeUtf8(chunks: readonly Uint8Array[], options: TaskOptions): Promise<string[]> {
  const decoder = new TextDecoder('utf-8', { fatal: true });

  function decodeChunk(chunk: Uint8Array, index: number): string {
    try {
      return decoder.decode(chunk, { stream: index < chunks.length - 1 });
    } catch {
      throw new PlaceFileError('not_utf8');
    }
  }

  return mapInTimeSlices(chunks, decodeChunk, options);
}
