export const MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTES = 20 * MEGABYTE;
export const MAX_UNPACKED_BYTES = 100 * MEGABYTE;

/** Rows, features, waypoints or placemarks in one file, importable or not. */
export const MAX_ENTRY_COUNT = 50_000;

export const MAX_XML_DEPTH = 256;

/** In code points. The sync API rejects a pin with a longer address. */
export const MAX_ADDRESS_LENGTH = 300;
