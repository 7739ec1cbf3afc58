import type { Point } from '@/types/geo';

const LABEL_PATTERN =
  /^\s*((grand )?total[es]?|totaal|sum(a|ma|me)?|somm[ae]|gesamt(summe|ergebnis)?|yhteensä)[\s:]*$/i;

// A spreadsheet writes a sum as its cell displays it, often with two decimals.
const SUM_TOLERANCE_DEGREES = 0.01;

// The sum of one row is that row's position, which a real neighbor shares.
const MIN_SUMMED_ROW_COUNT = 2;

/**
 * Creates a predicate to call with each readable row, in file order. It matches a row that has a
 * label such as "Total" and whose coordinates are the sums of the earlier rows. Either condition
 * alone also matches real places, such as a fuel station named Total.
 */
export function createTotalsRowDetector(): (cells: readonly string[], point: Point) => boolean {
  const sums = { lat: 0, lon: 0 };
  let summedRowCount = 0;

  return (cells, { lat, lon }) => {
    const hasSums =
      summedRowCount >= MIN_SUMMED_ROW_COUNT &&
      Math.abs(lat - sums.lat) < SUM_TOLERANCE_DEGREES &&
      Math.abs(lon - sums.lon) < SUM_TOLERANCE_DEGREES;
    if (hasSums && cells.some((cell) => LABEL_PATTERN.test(cell))) return true;
    sums.lat += lat;
    sums.lon += lon;
    summedRowCount += 1;
    return false;
  };
}
