import { buildSamplePins } from '@/dev/samples/samplePins';

import { test } from '../e2e/support/fixtures';
import { captureScene, defineScene } from '../e2e/support/scenes';

test('map-location', async ({ openPhone }) => {
  const phone = await openPhone({
    fix: { lat: 60.16925, lon: 24.9465 },
    pins: [
      ...buildSamplePins(Date.now()),
      { name: 'Station Hotel', type: 'hotel', lat: 60.1701, lon: 24.9437 },
      { name: 'Fish market', type: 'restaurant', lat: 60.1679, lon: 24.9444 },
      { name: 'Accountant', type: 'office', lat: 60.1702, lon: 24.9487 },
      { name: 'Cinema', lat: 60.171, lon: 24.9462 },
      { name: 'Pharmacy', lat: 60.171, lon: 24.9463 },
    ],
  });
  await phone.app.getByRole('button', { name: /^Home · / }).waitFor();
  await phone.app.getByRole('button', { name: /^Work · / }).waitFor();
  await captureScene(phone, 'map');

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
