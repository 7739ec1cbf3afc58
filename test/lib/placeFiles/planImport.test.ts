import { selectParkedCar } from '@/lib/parkedCar';
import { sortPinsByActivity } from '@/lib/pins/sort';
import { describePinOverflow } from '@/lib/placeFiles/importSummary';
import { HOUR_MS, toTimestamp } from '@/lib/time';

import { buildPin, NOW_MS } from '../../support/builders';
import { buildCsv, buildGpx, previewImport } from '../../support/placeFiles';

function buildDatedGpx(timestamp) {
  return buildGpx(`<wpt lat="1" lon="2"><time>${timestamp}</time><sym>Parking Area</sym></wpt>`);
}

it('gives a place without a name the default name', async () => {
  const { newPins } = await previewImport('lat,lon\n48.1,11.5');

  expect(newPins).toMatchObject([{ name: 'Other – 48.10000, 11.50000', address: null }]);
});

it('shortens long texts without splitting a character', async () => {
  const longText = '🚗'.repeat(400);

  const plan = await previewImport(
    `name,note,address,lat,lon\n${longText},${longText}!,${longText},1,2`,
  );

  expect(plan.newPins).toMatchObject([
    { name: '🚗'.repeat(60), note: '🚗'.repeat(280), address: '🚗'.repeat(300) },
  ]);
  expect(plan.shortenedNames).toHaveLength(1);
});

describe('duplicates', () => {
  it.each([
    ['PARK,48.123455,11.5', 1],
    ['Park,48.1236,11.5', 0],
    ['Kiosk,48.1234549,11.5', 0],
  ])('finds the row %s among the stored pins %i times', async (row, expectedCount) => {
    const storedPin = buildPin({ name: 'Park', lat: 48.1234549, lon: 11.5 });

    const plan = await previewImport(`name,lat,lon\n${row}`, [storedPin]);

    expect(plan.duplicateNames).toHaveLength(expectedCount);
  });

  it('skips a repeated row unless its note differs', async () => {
    const { newPins } = await previewImport(
      'name,lat,lon,note\nPark,1,2,A\nPark,1,2,A\nPark,1,2,B',
    );

    expect(newPins.map((pin) => pin.note)).toEqual(['A', 'B']);
  });
});

describe('recency', () => {
  it.each([
    ['an undated place', buildCsv(1)],
    ['a place that is newer than the stored pin', buildDatedGpx('2027-01-01T00:00:00Z')],
  ])('sorts %s after the stored pin', async (_description, text) => {
    const storedPin = buildPin({ createdAt: '2026-06-01T00:00:00.000Z' });

    const { newPins } = await previewImport(text, [storedPin]);

    expect(sortPinsByActivity([...newPins, storedPin])).toEqual([storedPin, ...newPins]);
  });

  it('keeps a date that displaces no recent pin', async () => {
    const { newPins } = await previewImport(buildDatedGpx('2020-05-01T12:00:00+02:00'), [
      buildPin(),
    ]);

    expect(newPins).toMatchObject([{ createdAt: '2020-05-01T10:00:00.000Z', lastUsedAt: null }]);
  });

  it('does not make an imported car park the parked car', async () => {
    const { newPins } = await previewImport(buildDatedGpx(toTimestamp(NOW_MS - HOUR_MS)));

    expect(newPins).toMatchObject([{ type: 'car' }]);
    expect(selectParkedCar(newPins, 0, NOW_MS)).toBeNull();
  });
});

it.each([
  [9997, null],
  [9999, expect.stringContaining('2 too many')],
])('checks 3 new pins against the pin limit with %i stored', async (storedPinCount, expected) => {
  expect(describePinOverflow(await previewImport(buildCsv(3)), storedPinCount)).toEqual(expected);
});
