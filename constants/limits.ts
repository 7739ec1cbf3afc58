/** Text limits count Unicode code points after trimming. The server applies the same limits. */
export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 280;

export const MAX_PIN_COUNT = 10_000;

export const API_TIMEOUT_MS = 10_000;
