import type { Pin } from '@/types/pin';

/** The `createdAt` of an imported pin without a date. It sorts after every recent pin. */
export const UNKNOWN_CREATION_MS = 0;

export function hasCreationDate(pin: Pin): boolean {
  return Date.parse(pin.createdAt) !== UNKNOWN_CREATION_MS;
}
