import { delay } from 'es-toolkit';
import Papa from 'papaparse';

import type { TaskOptions } from '../timeSlicing';
import { PlaceFileError } from './errors';
import { MAX_ENTRY_COUNT } from './limits';

// Small enough that parsing one chunk fits a frame.
const CHUNK_LENGTH = 131_072;

/** Yields to the event loop between chunks. `text` must use "\n" for line breaks. */
export function parseCsvRows(
  text: string,
  delimiter: string,
  { signal, onProgress }: TaskOptions,
): Promise<string[][]> {
  return new Promise((resolve, reject) => {
    let rows: string[][] = [];

    function handleChunk(
      { data, errors, meta }: Papa.ParseResult<string[]>,
      parser: Papa.Parser,
    ): void {
      // An error in the incomplete row at the end of a chunk is reported again if it is real.
      const errorIndex = errors.map(({ row = 0 }) => row).find((row) => row < data.length);
      if (errorIndex !== undefined) {
        // After a stray quote, the parser merges the following rows into one cell.
        reject(new PlaceFileError('unbalanced_quote', rows.length + errorIndex + 1));
        return parser.abort();
      }
      rows = rows.concat(data);
      if (rows.length > MAX_ENTRY_COUNT) {
        reject(new PlaceFileError('too_many_entries'));
        return parser.abort();
      }
      onProgress?.(meta.cursor / text.length);
      parser.pause();
      delay(0, { signal })
        .then(() => parser.resume())
        .catch(reject);
    }

    const config = {
      delimiter,
      newline: '\n' as const,
      chunkSize: CHUNK_LENGTH,
      chunk: handleChunk,
      complete: () => resolve(rows),
    };
    Papa.parse<string[]>(text, config);
  });
}
