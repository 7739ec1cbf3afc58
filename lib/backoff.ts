import { MINUTE_MS, SECOND_MS } from './time';

const INITIAL_BACKOFF_MS = 2 * SECOND_MS;
const MAX_BACKOFF_MS = 5 * MINUTE_MS;

/** Doubles with each failure. `jitter`, from 0 to 1, shortens the delay by up to a quarter. */
export function getBackoffMs(failureCount: number, jitter: number): number {
  const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return backoffMs * (1 - jitter / 4);
}
