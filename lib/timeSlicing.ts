import { delay } from 'es-toolkit';

const TIME_SLICE_MS = 12;

export type TaskOptions = {
  signal?: AbortSignal;
  /** `fraction` is in [0, 1]. */
  onProgress?: (fraction: number) => void;
};

/** The options of a subtask that covers the progress from `start` to `end`. */
export function scaleProgress(
  { signal, onProgress }: TaskOptions,
  start: number,
  end: number,
): TaskOptions {
  return { signal, onProgress: (fraction) => onProgress?.(start + fraction * (end - start)) };
}

/** As `items.map`, but yields to the event loop after each time slice. Rejects when aborted. */
export async function mapInTimeSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
  { signal, onProgress }: TaskOptions = {},
): Promise<Result[]> {
  const results: Result[] = [];
  let deadlineMs = Date.now() + TIME_SLICE_MS;
  for (const item of items) {
    results.push(mapItem(item, results.length));
    if (Date.now() >= deadlineMs) {
      onProgress?.(results.length / items.length);
      await delay(0, { signal });
      deadlineMs = Date.now() + TIME_SLICE_MS;
    }
  }
  return results;
}
