import { readEntries } from '../../support/placeFiles';

const ZERO_POINT = { type: 'Point', coordinates: [0, 0] };

function readFeature(properties, geometry = { type: 'Point', coordinates: [11.5, 48.1] }) {
  return readEntries(
    JSON.stringify({
      type: 'FeatureCollection',
      features: [{ type: 'Feature', geometry, properties }],
    }),
  );
}

it('reads the longitude first', async () => {
  expect(await readFeature(null)).toMatchObject([{ name: '', lat: 48.1, lon: 11.5 }]);
});

it('reads each position of a MultiPoint', async () => {
  const entries = await readFeature(
    {},
    {
      type: 'MultiPoint',
      coordinates: [
        [1, 2],
        [3, 4],
      ],
    },
  );

  expect(entries).toMatchObject([{ lat: 2 }, { lat: 4 }]);
});

it.each([
  [{ type: 'LineString', coordinates: [] }, 'not_a_point'],
  [{ type: 'Point', coordinates: [385_000, 6_672_000] }, 'invalid_coordinates'],
  [{ type: 'Point', coordinates: [null, 48.1] }, 'invalid_coordinates'],
  [null, 'no_coordinates'],
])('rejects the geometry %j as %s', async (geometry, reason) => {
  expect(await readFeature({ name: 'Park' }, geometry)).toEqual([{ name: 'Park', reason }]);
});

describe('Google Takeout', () => {
  const timestamp = '2025-11-17T09:06:04Z';
  const expectedPlace = {
    name: 'Museum',
    address: 'Main Street 1',
    lat: 48.1,
    lon: 11.5,
    createdAtMs: Date.parse(timestamp),
  };

  it('reads the new format', async () => {
    const properties = { date: timestamp, location: { name: 'Museum', address: 'Main Street 1' } };

    expect(await readFeature(properties)).toMatchObject([expectedPlace]);
  });

  it('reads the old format', async () => {
    const properties = {
      'Google Maps URL': 'http://maps.google.com/?cid=123',
      Location: {
        Address: 'Main Street 1',
        'Geo Coordinates': { Latitude: '48.1', Longitude: '11.5' },
      },
      Published: timestamp,
      Title: 'Museum',
    };

    expect(await readFeature(properties, ZERO_POINT)).toMatchObject([expectedPlace]);
  });

  it('takes the position of a place at 0, 0 from its URL', async () => {
    const entries = await readFeature(
      { google_maps_url: 'http://maps.google.com/?q=48.1,11.5' },
      ZERO_POINT,
    );

    expect(entries).toMatchObject([{ lat: 48.1, lon: 11.5 }]);
  });

  it('rejects a place at 0, 0 whose URL has only an identifier', async () => {
    const entries = await readFeature(
      { google_maps_url: 'http://maps.google.com/?cid=123' },
      ZERO_POINT,
    );

    expect(entries).toMatchObject([{ reason: 'no_coordinates' }]);
  });

  it("does not use Takeout's notice as the note", async () => {
    const properties = { google_maps_url: '', Comment: 'No location information is available' };

    expect(await readFeature(properties)).toMatchObject([{ note: '' }]);
  });
});
