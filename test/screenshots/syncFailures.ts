import { MINUTE_MS } from '@/lib/time';

import { test } from '../e2e/support/fixtures';
import { captureScene, defineScene } from '../e2e/support/scenes';
import { openDevices, pressButton, readCode } from '../e2e/support/sync';

const SYNC_URL = '**/sync';

defineScene('add-device-expired', {}, async (phone) => {
  await openDevices(phone);
  await pressButton(phone, 'Add a device');
  await readCode(phone);
  await phone.page.clock.setSystemTime(Date.now() + 6 * MINUTE_MS);
  await phone.app.getByText('This code has expired').waitFor();
});

test('devices-failures', async ({ openPhone }) => {
  const phone = await openPhone({ pins: 'sample' });
  const { app, page } = phone;
  await openDevices(phone);
  await app.getByText('Up to date').waitFor();

  await page.route(SYNC_URL, async (route) => {
    const response = await route.fetch();
    const rejectedPins = [
      { id: 'extra', code: 'pin_limit_exceeded', message: 'The collection is full' },
    ];
    await route.fulfill({ response, json: { ...(await response.json()), rejectedPins } });
  });
  await pressButton(phone, 'Sync now');
  await app.getByText('Too many pins to sync').waitFor();
  await captureScene(phone, 'devices-full');

  await page.route(SYNC_URL, (route) =>
    route.fulfill({ status: 429, json: { code: 'rate_limited', message: 'Too many requests' } }),
  );
  await pressButton(phone, 'Sync now');
  await app.getByText("Couldn't sync").waitFor();
  await captureScene(phone, 'devices-failed');
});

defineScene('devices-revoked', { pins: 'sample' }, async (phone) => {
  await openDevices(phone);
  await phone.app.getByText('Up to date').waitFor();
  await phone.page.route(SYNC_URL, (route) =>
    route.fulfill({ status: 401, json: { code: 'unauthorized', message: 'Unknown token' } }),
  );
  await pressButton(phone, 'Sync now');
  const toast = phone.app.getByText('Sync is off on this device');
  await toast.waitFor();
  await toast.waitFor({ state: 'hidden' });
});
