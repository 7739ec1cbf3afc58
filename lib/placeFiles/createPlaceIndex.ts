import type { Point } from '@/types/geo';

// A cell is about 1 m high. Matching adjacent cells tolerates coordinates that another app rounded.
const CELLS_PER_DEGREE = 100_000;
const CELLS_PER_ROW = 400 * CELLS_PER_DEGREE;
const NEIGHBOR_OFFSETS = [0, -CELLS_PER_ROW, CELLS_PER_ROW].flatMap((offset) => [
  offset,
  offset - 1,
  offset + 1,
]);

type PlaceIndex = {
  addPlace(key: string, point: Point): void;
  /** Whether a place with the same key was added within about a metre of `point`. */
  hasPlace(key: string, point: Point): boolean;
};

function getCellId({ lat, lon }: Point): number {
  return Math.round(lat * CELLS_PER_DEGREE) * CELLS_PER_ROW + Math.round(lon * CELLS_PER_DEGREE);
}

/** Keys are compared without letter case. Both operations take constant time. */
export function createPlaceIndex(): PlaceIndex {
  const cellIdsByKey = new Map<string, Set<number>>();
  return {
    addPlace(key, point) {
      const foldedKey = key.toLowerCase();
      const cellIds = cellIdsByKey.get(foldedKey) ?? new Set();
      cellIdsByKey.set(foldedKey, cellIds.add(getCellId(point)));
    },
    hasPlace(key, point) {
      const cellIds = cellIdsByKey.get(key.toLowerCase());
      const cellId = getCellId(point);
      return (
        cellIds !== undefined && NEIGHBOR_OFFSETS.some((offset) => cellIds.has(cellId + offset))
      );
    },
  };
}
