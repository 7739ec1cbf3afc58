import type { Pin, PinType } from '@/types/pin';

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

// Pins are immutable, so a key stays valid for as long as its pin object exists.
const searchKeys = new WeakMap<Pin, string>();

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
export function getSearchKey(pin: Pin): string {
  let searchKey = searchKeys.get(pin);
  if (searchKey === undefined) {
    searchKey = normalizeSearchText(`${pin.name}\0${pin.note}\0${pin.address ?? ''}`);
    searchKeys.set(pin, searchKey);
  }
  return searchKey;
}

/** An empty `types` matches every type. */
export type PinFilter = { query: string; types: readonly PinType[] };

export function filterPins(pins: readonly Pin[], { query, types }: PinFilter): readonly Pin[] {
  const searchText = normalizeSearchText(query).trim();
  const typeMatches = types.length > 0 ? pins.filter((pin) => types.includes(pin.type)) : pins;
  if (searchText === '') return typeMatches;
  return typeMatches.filter((pin) => getSearchKey(pin).includes(searchText));
}

/** Clears the types, and the query too unless it then matches a pin. */
export function clearFilter(pins: readonly Pin[], { query }: PinFilter): PinFilter {
  const hasMatch = filterPins(pins, { query, types: [] }).length > 0;
  return { query: hasMatch ? query : '', types: [] };
}
