const COMPASS_POINTS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
] as const;

/** Names the nearest of eight compass points. `degrees` is in [0, 360). */
export function formatCompassPoint(degrees: number): string {
  return COMPASS_POINTS[Math.round(degrees / 45)] ?? 'north';
}
