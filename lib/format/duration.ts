import { joinQuantities, type Quantity } from './quantity';

/** Rounds to whole minutes, and never to less than one. */
export function getDurationQuantities(durationSeconds: number): Quantity[] {
  const totalMinutes = Math.max(1, Math.round(durationSeconds / 60));
  const quantities: Quantity[] = [
    { value: String(Math.floor(totalMinutes / 60)), unit: 'h' },
    { value: String(totalMinutes % 60), unit: 'min' },
  ];
  return quantities.filter(({ value }) => value !== '0');
}

export function formatDuration(durationSeconds: number): string {
  return joinQuantities(getDurationQuantities(durationSeconds));
}
