import { formatInteger } from '../text';
import { MAX_ENTRY_COUNT, MAX_FILE_BYTES, MAX_UNPACKED_BYTES, MEGABYTE } from './limits';

const USER_MESSAGES = {
  file_too_large: `That file is over ${MAX_FILE_BYTES / MEGABYTE} MB. Export fewer places at a time, or leave out tracks and photos.`,
  archive_too_large: `That file unpacks to over ${MAX_UNPACKED_BYTES / MEGABYTE} MB. Export fewer places at a time, or leave out tracks and photos.`,
  too_many_entries: `That file has over ${formatInteger(MAX_ENTRY_COUNT)} rows or places. Split it into smaller files.`,
  no_places: 'That file has no places in it. Pinward reads GPX, KML, KMZ, GeoJSON and CSV.',
  unsupported_archive:
    'That is a ZIP archive or a workbook. Unpack an archive and choose a file inside it, or save a workbook as CSV UTF-8.',
  not_utf8:
    "That file isn't UTF-8 text. If it comes from a spreadsheet, save it as CSV UTF-8 and try again.",
  no_coordinate_columns:
    'That file has no coordinate columns. Add a header row that names them Latitude and Longitude.',
  unbalanced_quote: 'A quotation mark in that file is unclosed or out of place.',
  invalid_json: "That file is incomplete or isn't valid JSON. Export or download it again.",
  damaged: 'That file is damaged or incomplete. Export or download it again.',
  newer_version: 'That file is from a newer version of Pinward. Update the app to import it.',
};

export class PlaceFileError extends Error {
  constructor(
    readonly code: keyof typeof USER_MESSAGES,
    readonly rowNumber?: number,
  ) {
    super(`Place file rejected with code ${code}`);
  }
}

export function enforceEntryLimit(entryCount: number): void {
  if (entryCount > MAX_ENTRY_COUNT) throw new PlaceFileError('too_many_entries');
}

/** The user's text for a file that could not be opened or parsed. */
export function describeReadError(error: unknown): string {
  if (!(error instanceof PlaceFileError)) {
    return "Couldn't open that file. If it is in cloud storage, download it first.";
  }
  const message = USER_MESSAGES[error.code];
  return error.rowNumber ? `${message} Check row ${error.rowNumber}.` : message;
}
