import { compact, maxBy } from 'es-toolkit';
import Papa from 'papaparse';

import type { FileEntry, PlaceFile } from '@/types/placeFile';

import { mapInTimeSlices, scaleProgress, type TaskOptions } from '../timeSlicing';
import { parseCsvRows } from './csvRows';
import { buildEntry, isRejectedEntry, rejectEntry } from './entries';
import { PlaceFileError } from './errors';
import { addFieldValue, type FieldName, type Fields, findFieldName } from './fields';
import { createTotalsRowDetector } from './totalsRow';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_LENGTH = 16_384;

type Header = { delimiter: string; rowIndex: number; columns: (FieldName | undefined)[] };

function hasCoordinateColumns({ columns }: Header): boolean {
  return (columns.includes('lat') && columns.includes('lon')) || columns.includes('position');
}

/** Date columns are ignored: spreadsheets rewrite them in ambiguous forms such as 01/02/2026. */
function findColumnField(cell: string): FieldName | undefined {
  const fieldName = findFieldName(cell);
  return fieldName === 'date' ? undefined : fieldName;
}

/** Papa Parse's own delimiter detection is misled by title rows and decimal commas. */
function findHeader(text: string): Header {
  const sample = text.slice(0, HEADER_SEARCH_LENGTH);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(sample, {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
    }).data.map((cells, rowIndex) => ({
      delimiter,
      rowIndex,
      columns: cells.map(findColumnField),
    })),
  );
  const header = maxBy(
    candidates.filter(hasCoordinateColumns),
    ({ columns }) => compact(columns).length,
  );
  if (header) return header;
  const isTable = candidates.some(({ columns }) => columns.length > 1);
  throw new PlaceFileError(isTable ? 'no_coordinate_columns' : 'no_places');
}

function readRow(cells: string[], { columns }: Header): FileEntry {
  const fields: Fields = {};
  cells.forEach((cell, index) => addFieldValue(fields, columns[index], cell));
  // An unquoted delimiter shifts the cells: "60,17,24,94" would be read as latitude 60, longitude 17.
  const isShifted =
    cells.length > columns.length &&
    (!isBlankRow(cells.slice(columns.length)) || /^-?\d+$/.test(fields.lat?.[0] ?? ''));
  return isShifted ? rejectEntry(fields, 'extra_columns') : buildEntry(fields);
}

function isBlankRow(cells: string[]): boolean {
  return cells.every((cell) => cell.trim() === '');
}

export async function readCsv(rawText: string, options: TaskOptions): Promise<PlaceFile> {
  const text = rawText.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  const rows = await parseCsvRows(text, header.delimiter, scaleProgress(options, 0, 0.3));
  const isTotalsRow = createTotalsRowDetector();

  const entries = await mapInTimeSlices(
    rows,
    (cells, rowIndex): FileEntry | null => {
      if (rowIndex <= header.rowIndex || isBlankRow(cells)) return null;
      const entry = readRow(cells, header);
      const rowNumber = rowIndex + 1;
      if (isRejectedEntry(entry)) return { ...entry, rowNumber };
      if (isTotalsRow(cells, entry)) return { reason: 'totals_row', name: entry.name, rowNumber };
      return entry;
    },
    scaleProgress(options, 0.3, 1),
  );
  return { format: 'CSV', entries: compact(entries) };
}
