export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

/** Always later than `previousUpdatedAt`, so an edit wins even when this clock is behind. */
export function getNextUpdatedAt(previousUpdatedAt: string | undefined, nowMs: number): string {
  const earliestMs = previousUpdatedAt ? Date.parse(previousUpdatedAt) + 1 : nowMs;
  return toTimestamp(Math.max(nowMs, earliestMs));
}

/** For a change that must lose to a concurrent edit or delete on another device. */
export function getEarliestUpdatedAt(previousUpdatedAt: string): string {
  return toTimestamp(Date.parse(previousUpdatedAt) + 1);
}
