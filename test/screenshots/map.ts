import { MINUTE_MS, toTimestamp } from '@/lib/time';

import { test } from '../e2e/support/fixtures';
import { captureScene, defineScene } from '../e2e/support/scenes';

const PARKED_AT = toTimestamp(Date.now() - 42 * MINUTE_MS);

defineScene(
  'map',
  {
    fix: { lat: 60.16925, lon: 24.9465 },
    pins: [
      {
        name: 'Car – Fabianinkatu',
        type: 'car',
        lat: 60.16852,
        lon: 24.94961,
        createdAt: PARKED_AT,
      },
      { name: 'Our flat', slot: 'home', lat: 60.165, lon: 24.937 },
      { name: 'Studio', type: 'office', slot: 'work', lat: 60.178, lon: 24.9505 },
      { name: 'Station Hotel', type: 'hotel', lat: 60.1698, lon: 24.9437 },
      { name: 'Fish market', type: 'restaurant', lat: 60.1679, lon: 24.9444 },
      { name: 'Accountant', type: 'office', lat: 60.1702, lon: 24.9487 },
      { name: 'Cinema', lat: 60.171, lon: 24.9457 },
      { name: 'Pharmacy', lat: 60.171, lon: 24.9458 },
    ],
  },
  async ({ app }) => {
    await app.getByRole('button', { name: /^Home · / }).waitFor();
    await app.getByRole('button', { name: /^Work · / }).waitFor();
  },
);

test('map-location', async ({ openPhone }) => {
  const phone = await openPhone({ pins: 'sample' });
  for (const access of ['approximate', 'denied', 'disabled']) {
    await phone.selectOption('Permission', access);
    await captureScene(phone, `map-location-${access}`);
  }
});

test('map-clusters', async ({ openPhone }) => {
  const stationPoint = { lat: 60.1703, lon: 24.9415 };
  const phone = await openPhone({
    pins: [
      { name: 'Harbour Inn', type: 'hotel', note: 'Room 412', ...stationPoint },
      { name: 'Harbour Grill', type: 'restaurant', ...stationPoint },
      { name: 'Luggage lockers', note: 'Locker 58', ...stationPoint },
      { name: 'Studio', type: 'office', lat: 60.1688, lon: 24.9472 },
      { name: 'Noodle Bar', type: 'restaurant', lat: 60.16885, lon: 24.9473 },
      { name: 'Café Aurora', type: 'restaurant', lat: 60.1672, lon: 24.9442 },
    ],
  });
  await phone.app.getByRole('button', { name: 'Show all pins' }).click();
  await captureScene(phone, 'map-clusters');

  await phone.app.getByRole('button', { name: '3 pins' }).click();
  await phone.app.getByRole('heading', { name: '3 pins here' }).waitFor();
  await captureScene(phone, 'map-overlapping-pins');
});

defineScene('map-locating', { pins: 'sample', fix: null });
