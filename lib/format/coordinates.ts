import type { Point } from '@/types/geo';

/** Five decimals with a decimal point in every locale, and no negative zero. */
export function formatDegrees(degrees: number): string {
  const text = degrees.toFixed(5);
  return text === '-0.00000' ? '0.00000' : text;
}

export function formatCoordinates({ lat, lon }: Point): string {
  return `${formatDegrees(lat)}, ${formatDegrees(lon)}`;
}
