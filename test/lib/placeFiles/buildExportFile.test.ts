import { pick } from 'es-toolkit';
import fc from 'fast-check';

import { createTombstone } from '@/lib/pins/records';
import { buildExportFile } from '@/lib/placeFiles/buildExportFile';
import { sanitizeText } from '@/lib/text';
import { PIN_TYPES } from '@/types/pin';

import { buildPin, NOW_MS } from '../../support/builders';
import { previewImport } from '../../support/placeFiles';

const PINS = PIN_TYPES.map((type, index) =>
  buildPin({
    type,
    name: `<b>Joe's</b> & "Co" 🚗 ${index}`,
    note: 'a < b &amp; ]]> <br>\n北京 👨‍👩‍👧',
    lat: 60.123454999 + index,
    lastUsedAt: '2027-01-08T10:00:00.000Z',
    lastTravelMode: 'transit',
  }),
);

async function reimportPins(pins, format, storedRecords = []) {
  return previewImport((await buildExportFile(pins, format, NOW_MS)).text, storedRecords);
}

describe.each([
  ['GeoJSON', 'geojson'],
  ['GPX', 'gpx'],
])('%s', (format, extension) => {
  it('preserves markup characters, quotes, emoji, types and positions', async () => {
    const { newPins } = await reimportPins(PINS, format);

    expect(newPins).toMatchObject(
      PINS.map((pin) => pick(pin, ['name', 'note', 'type', 'lat', 'lon', 'address', 'createdAt'])),
    );
  });

  it('adds no duplicates to the pins that were exported', async () => {
    expect((await reimportPins(PINS, format, PINS)).newPins).toEqual([]);
  });

  it('names the file after the local time', async () => {
    expect((await buildExportFile(PINS, format, NOW_MS)).name).toBe(
      `pinward-2027-01-09-094100.${extension}`,
    );
  });
});

it('writes GPX coordinates without an exponent', async () => {
  const { text } = await buildExportFile([buildPin({ lon: 5e-7 })], 'GPX', NOW_MS);

  expect(text).toContain('lon="0.000000500"');
});

describe('GeoJSON as a backup', () => {
  // 2 ms before the `updatedAt` of `buildPin`.
  const toRestoredPin = (pin) => ({ ...pin, updatedAt: '2027-01-06T09:59:59.998Z' });

  it('restores every field of any pin', async () => {
    const text = fc.string({ unit: 'binary', maxLength: 60 }).map(sanitizeText);
    // JSON has no negative zero.
    const buildDegrees = (max) =>
      fc.double({ min: -max, max, noNaN: true }).map((value) => value + 0);
    const fields = fc.record({
      name: text.filter(Boolean),
      note: text,
      lat: buildDegrees(90),
      lon: buildDegrees(180),
    });

    await fc.assert(
      fc.asyncProperty(fields, async (overrides) => {
        const pins = [{ ...PINS[0], ...overrides }];

        expect((await reimportPins(pins, 'GeoJSON')).newPins).toEqual(pins.map(toRestoredPin));
      }),
    );
  });

  it('restores two pins with equal name and position', async () => {
    const pins = [buildPin(), buildPin()];

    expect((await reimportPins(pins, 'GeoJSON')).newPins).toEqual(pins.map(toRestoredPin));
  });

  it('skips a pin that was renamed after the export', async () => {
    const pin = buildPin();

    expect((await reimportPins([pin], 'GeoJSON', [{ ...pin, name: 'Renamed' }])).newPins).toEqual(
      [],
    );
  });

  it('recognizes an id that another program wrote in upper case', async () => {
    const pin = buildPin();

    const { newPins } = await reimportPins([{ ...pin, id: pin.id.toUpperCase() }], 'GeoJSON');

    expect(newPins).toMatchObject([{ id: pin.id }]);
  });

  it('restores a deleted pin under a new id', async () => {
    const pin = buildPin();

    const { newPins } = await reimportPins([pin], 'GeoJSON', [createTombstone(pin, NOW_MS)]);

    expect(newPins).toEqual([{ ...toRestoredPin(pin), id: expect.not.stringMatching(pin.id) }]);
  });
});
