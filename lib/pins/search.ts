import type { Pin, PinType } from '@/types/pin';

import { memoizeByIdentity } from '../memoizeByIdentity';

// Lowercase characters that NFKD leaves undecomposed.
const FOLDED_CHARACTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};
const FOLDED_PATTERN = new RegExp(`[${Object.keys(FOLDED_CHARACTERS).join('')}]`, 'g');

/** Removes only U+0300 to U+036F: other marks distinguish words, as in バス and パス. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(FOLDED_PATTERN, (character) => FOLDED_CHARACTERS[character] ?? character)
    .replace(/\s+/g, ' ')
    .normalize('NFC');
}

/** NUL separates the fields, so that no query matches across two of them. */
export const getSearchKey = memoizeByIdentity((pin: Pin) =>
  normalizeSearchText(`${pin.name}\0${pin.note}\0${pin.address ?? ''}`),
);

// A lookup per pin would take twice as long as the search itself.
const getSearchKeys = memoizeByIdentity((pins: readonly Pin[]) => pins.map(getSearchKey));

function filterPinsByText(pins: readonly Pin[], searchText: string): Pin[] {
  const searchKeys = getSearchKeys(pins);
  return pins.filter((_, index) => searchKeys[index]?.includes(searchText));
}

/** An empty `types` matches every type. */
export type PinFilter = { query: string; types: readonly PinType[] };

export function filterPins(pins: readonly Pin[], { query, types }: PinFilter): readonly Pin[] {
  const searchText = normalizeSearchText(query).trim();
  const matches = searchText === '' ? pins : filterPinsByText(pins, searchText);
  return types.length > 0 ? matches.filter((pin) => types.includes(pin.type)) : matches;
}

/** Clears the types, and the query too unless it then matches a pin. */
export function clearFilter(pins: readonly Pin[], { query }: PinFilter): PinFilter {
  const hasMatch = filterPins(pins, { query, types: [] }).length > 0;
  return { query: hasMatch ? query : '', types: [] };
}
