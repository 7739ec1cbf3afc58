import { captureScene, defineScene } from '../e2e/support/scenes';

const LONG_NAME = 'The Grand Continental Harbourside Hotel & Conference Centres';

defineScene('map-saved', { pins: 'sample' }, async (phone) => {
  const { app } = phone;
  await captureScene(phone, 'map');
  await app.getByRole('button', { name: 'Pin here' }).click();
  await app.getByRole('radio', { name: 'Car' }).click();
  await app.getByLabel('Note').fill('Level 3, bay 214');
  await app.getByLabel('Note').blur();
  await captureScene(phone, 'save-pin');
  await app.getByRole('button', { name: 'Save', exact: true }).click();
});

defineScene('pins-no-match', { pins: 'sample' }, async (phone) => {
  const { app } = phone;
  await app.getByRole('tab', { name: 'Pins' }).click();
  await captureScene(phone, 'pins-list');
  await app.getByRole('button', { name: /^Sort/ }).click();
  await captureScene(phone, 'pins-sort');
  await app.getByRole('radio', { name: 'Name' }).click();
  await app.getByRole('checkbox', { name: 'Restaurant' }).click();
  await app.getByRole('searchbox').fill('harbour');
});

defineScene('pin-edit', { pins: 'sample' }, async (phone) => {
  const { app } = phone;
  await app.getByRole('tab', { name: 'Pins' }).click();
  await app.getByRole('button', { name: /^Harbour Inn, Hotel/ }).click();
  await captureScene(phone, 'pin-detail');
  await app.getByRole('button', { name: 'Delete' }).click();
  await captureScene(phone, 'pin-delete');
  await app.getByRole('button', { name: 'Cancel' }).click();
  await app.getByRole('button', { name: 'Edit' }).click();
});

defineScene(
  'pin-detail-large-text',
  { pins: [{ name: LONG_NAME, type: 'hotel', slot: 'home' }], textSize: '200%' },
  async (phone) => {
    const { app } = phone;
    await captureScene(phone, 'map-large-text');
    await app.getByRole('tab', { name: 'Pins' }).click();
    await captureScene(phone, 'pins-large-text');
    await app.getByRole('button', { name: `${LONG_NAME}, Hotel` }).click();
  },
);

defineScene('pins-empty', { access: 'denied' }, async (phone) => {
  await captureScene(phone, 'map-denied');
  await phone.app.getByRole('tab', { name: 'Pins' }).click();
});

defineScene(
  'save-pin-no-fix',
  { fix: { lat: 60.1668, lon: 24.9403, timestampMs: Date.now() - 12 * 60_000 } },
  async ({ app }) => {
    await app.getByRole('button', { name: 'Pin here' }).click();
    await app.getByText('Use last known position').waitFor({ timeout: 15_000 });
  },
);
