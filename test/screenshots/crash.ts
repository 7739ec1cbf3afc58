import { defineScene } from '../e2e/support/scenes';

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
