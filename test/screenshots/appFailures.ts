import { test } from '../e2e/support/fixtures';
import { captureScene, defineScene } from '../e2e/support/scenes';

defineScene('crash', { pins: 'sample' }, async ({ app }) => {
  await app.locator('body').evaluate(() => {
    // React logs each error that a boundary catches, and a logged error fails the scene.
    console.error = () => undefined;
    // The Pins tab formats its count while it renders.
    Object.assign(Number.prototype, { toLocaleString: null });
  });
  await app.getByRole('tab', { name: 'Pins' }).click();
  await app.getByRole('button', { name: 'Restart' }).waitFor();
});

defineScene('storage-error', { storageFailure: 'read' });

defineScene('damaged-data', { pins: 'sample', hasDamagedPins: true });

test('no-map', async ({ openPhone }) => {
  const phone = await openPhone({ pins: 'sample', hasMap: false });
  await captureScene(phone, 'no-map');

  await phone.app.getByRole('button', { name: /^Parked car/ }).click();
  await captureScene(phone, 'no-map-pin-detail');

  await phone.app.getByRole('button', { name: 'Go', exact: true }).click();
  await captureScene(phone, 'no-map-directions');
});
