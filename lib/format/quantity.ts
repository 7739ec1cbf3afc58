const SPOKEN_UNITS = {
  m: { singular: 'metre', plural: 'metres' },
  km: { singular: 'kilometre', plural: 'kilometres' },
  ft: { singular: 'foot', plural: 'feet' },
  mi: { singular: 'mile', plural: 'miles' },
  min: { singular: 'minute', plural: 'minutes' },
  h: { singular: 'hour', plural: 'hours' },
};

const QUANTITY_PATTERN = /([\d.]+) (km|min|mi|m|ft|h)\b/g;

type Unit = keyof typeof SPOKEN_UNITS;

/** A formatted number and its unit, kept apart so that a readout can style each. */
export type Quantity = { value: string; unit: Unit };

export function joinQuantities(quantities: readonly Quantity[]): string {
  return quantities.map(({ value, unit }) => `${value} ${unit}`).join(' ');
}

/** Puts a no-break space between each number and its unit. */
export function preventUnitBreaks(text: string): string {
  return text.replace(QUANTITY_PATTERN, '$1\u00a0$2');
}

/** Spells out units for screen readers: "1 h 5 min" becomes "1 hour 5 minutes". */
export function expandUnits(text: string): string {
  return text.replace(QUANTITY_PATTERN, (_match, value: string, unit: Unit) => {
    const { singular, plural } = SPOKEN_UNITS[unit];
    return `${value} ${value === '1' ? singular : plural}`;
  });
}
