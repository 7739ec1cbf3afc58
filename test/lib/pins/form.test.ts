import { buildPinEdit, diffPinEdits, isPinFormValid, updateDefaultName } from '@/lib/pins/form';

import { buildPin } from '../../support/builders';

const BLANK_VALUES = { type: 'car', name: '  ', note: '' } as const;
const POINT = { lat: 60.168521, lon: 24.949609 };

it.each([
  ['60 emoji as the name', { name: ` ${'🚗'.repeat(60)} ` }, true],
  ['61 characters as the name', { name: 'a'.repeat(61) }, false],
  ['280 characters as the note', { note: 'a'.repeat(280) }, true],
  ['281 characters as the note', { note: 'a'.repeat(281) }, false],
])('validates %s', (_description, overrides, expected) => {
  expect(isPinFormValid({ ...BLANK_VALUES, ...overrides })).toBe(expected);
});

it.each([
  ['Fabianinkatu', 'Car – Fabianinkatu'],
  [null, 'Car – 60.16852, 24.94961'],
  ['a'.repeat(80), `Car – ${'a'.repeat(54)}`],
])('builds the default name for the street %j', (street, expected) => {
  expect(buildPinEdit(BLANK_VALUES, POINT, street).name).toBe(expected);
});

it('reports only the changed fields of an edit', () => {
  const pin = buildPin();

  expect(diffPinEdits(pin, { ...pin, note: 'Room 412' })).toEqual({ note: 'Room 412' });
});

describe('updateDefaultName', () => {
  it.each([
    ['Hotel – Kaivokatu', 'Car – Kaivokatu'],
    ['Hotel – 60.16680, 24.94030', 'Car – 60.16680, 24.94030'],
    ['Hotel – for the wedding', 'Hotel – for the wedding'],
    ['Kaivokatu', 'Kaivokatu'],
  ])('turns %j into %j for a new type', (name, expected) => {
    const pin = buildPin({ name });

    expect(updateDefaultName(pin, 'car', pin, null)).toBe(expected);
  });

  it('names the street of a new position', () => {
    const pin = buildPin({ name: 'Hotel – Kaivokatu' });

    expect(updateDefaultName(pin, 'hotel', POINT, 'Bulevardi')).toBe('Hotel – Bulevardi');
  });
});
